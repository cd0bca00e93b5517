import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useIsSignedIn } from '@/stores/session';

import { ProfileSkeleton, type ProfileSkeletonShape } from './ProfileSkeleton';

interface ProfileFallbackScreenProps {
  title: string;
  shape: ProfileSkeletonShape;
  query: UseQueryResult;
}

/** Stands in for a screen while the user is signed out or the profile `query` has no data. */
export function ProfileFallbackScreen({
  title,
  shape,
  query,
}: ProfileFallbackScreenProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const status = useQueryStatus(query);

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {isSignedIn ? (
        <QueryFallback
          status={status}
          error={query.error}
          onRetry={() => void query.refetch()}
          skeleton={<ProfileSkeleton shape={shape} />}
        />
      ) : (
        <SignedOutState reason="id" />
      )}
    </ScrollScreen>
  );
}
