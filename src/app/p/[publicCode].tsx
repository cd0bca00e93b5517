import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ProfileSkeleton } from '@/components/profile/ProfileSkeleton';
import { PublicProfileView } from '@/components/profile/PublicProfileView';
import { EmptyState, ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { usePublicProfile } from '@/hooks/profile/usePublicProfile';

export default function PublicIdScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { publicCode } = useLocalSearchParams<{ publicCode: string }>();
  const query = usePublicProfile(publicCode);
  const status = useQueryStatus(query);

  return (
    <ScrollScreen header={<StackHeader title={t('public.title')} />}>
      <QueryFallback
        status={status}
        error={query.error}
        onRetry={() => void query.refetch()}
        skeleton={<ProfileSkeleton shape="publicProfile" />}
      />
      {query.data && <PublicProfileView profile={query.data} />}
      {query.data === null && (
        <EmptyState
          icon="person-search"
          title={t('public.notFound.title')}
          message={t('public.notFound.message')}
          action={{ label: t('public.notFound.action'), onPress: () => router.dismissTo('/scan') }}
        />
      )}
    </ScrollScreen>
  );
}
