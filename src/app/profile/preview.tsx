import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileGate } from '@/components/profile/ProfileGate';
import { getProfileSectionHref } from '@/components/profile/profileSections';
import { PublicProfileView } from '@/components/profile/PublicProfileView';
import { Button, Notice, ScrollScreen, StackHeader } from '@/components/ui';

export default function ProfilePreviewScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const title = t('preview.title');

  return (
    <ProfileGate title={title} shape="publicProfile">
      {(profile) => (
        <ScrollScreen
          header={<StackHeader title={title} />}
          footer={
            <Button
              label={t('preview.change')}
              onPress={() => router.navigate(getProfileSectionHref('visibility'))}
            />
          }
        >
          <Notice icon="visibility" message={t('preview.notice')} />
          <PublicProfileView profile={profile.preview} />
        </ScrollScreen>
      )}
    </ProfileGate>
  );
}
