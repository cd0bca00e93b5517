import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSubmissionCounts } from '@/hooks/submissions/useSubmissionCounts';

export function AccountRows(): ReactElement {
  const { t } = useTranslation('profile');
  const { data: user } = useCurrentUser();
  const pendingCount = useSubmissionCounts().data?.pending ?? 0;

  return (
    <>
      <ListRow
        icon="outbox"
        title={t('myId.submissions')}
        subtitle={
          pendingCount > 0
            ? t('myId.pendingCount', { count: pendingCount })
            : t('myId.submissionsHint')
        }
        onPress={() => router.navigate('/submissions')}
      />
      <Divider />
      <ListRow
        icon="apartment"
        title={t('myId.organizations')}
        subtitle={t('myId.organizationsHint')}
        onPress={() => router.navigate('/organizations/mine')}
      />
      {user?.role === 'moderator' && (
        <>
          <Divider />
          <ListRow
            icon="shield"
            title={t('myId.moderation')}
            subtitle={t('myId.moderationHint')}
            onPress={() => router.navigate('/moderation')}
          />
        </>
      )}
    </>
  );
}
