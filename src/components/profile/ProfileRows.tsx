import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { Divider, ListRow } from '@/components/ui';

import { CompletionRow } from './CompletionRow';
import { countPublicFields, VISIBILITY_FIELDS } from './visibility';

export function ProfileRows({ profile }: { profile: MyProfile }): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <>
      <ListRow
        icon="visibility"
        title={t('preview.title')}
        subtitle={t('preview.publicCount', {
          count: countPublicFields(profile.visibility),
          total: VISIBILITY_FIELDS.length,
        })}
        onPress={() => router.navigate('/profile/preview')}
      />
      <Divider />
      <CompletionRow
        profile={profile}
        icon="edit"
        title={t('edit.title')}
        onPress={() => router.navigate('/profile')}
      />
      <Divider />
    </>
  );
}
