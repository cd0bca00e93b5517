import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { EmptyState, ScrollScreen, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useIsSignedIn } from '@/stores/session';

import { ModerationSkeleton } from './ModerationSkeleton';

interface ModeratorGateProps {
  title: string;
  children: ReactNode;
}

/** Renders `children` for a moderator, and a whole screen that explains why not for anyone else. */
export function ModeratorGate({ title, children }: ModeratorGateProps): ReactNode {
  const { t } = useTranslation('moderation');
  const isSignedIn = useIsSignedIn();
  const query = useCurrentUser();
  const status = useQueryStatus(query);
  const reloadUser = (): void => void query.refetch();

  if (query.data?.role === 'moderator') return children;

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {isSignedIn ? (
        <QueryFallback
          status={status}
          error={query.error}
          onRetry={reloadUser}
          skeleton={<ModerationSkeleton />}
        />
      ) : (
        <SignedOutState
          reason="general"
          icon="shield"
          title={t('gate.title')}
          message={t('gate.signedOut')}
        />
      )}
      {query.data && (
        <EmptyState
          icon="shield"
          title={t('gate.title')}
          message={t('gate.message')}
          action={{ label: t('gate.feed'), onPress: () => router.dismissTo('/') }}
          secondaryAction={{
            label: t('checkAgain'),
            onPress: reloadUser,
            isLoading: query.isFetching,
          }}
        />
      )}
    </ScrollScreen>
  );
}
