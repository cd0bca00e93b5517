import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Card } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { isProfileComplete, useMyProfile } from '@/hooks/profile/useMyProfile';

import { AccountRows } from './AccountRows';
import { IdCard } from './IdCard';
import { NoIdState } from './NoIdState';
import { ProfileRows } from './ProfileRows';
import { ProfileSkeleton } from './ProfileSkeleton';
import { ShareButtons } from './ShareButtons';

/** The My ID tab of a signed-in user. */
export function MyIdContent(): ReactElement {
  const query = useMyProfile();
  const status = useQueryStatus(query);
  const completeProfile = isProfileComplete(query.data) ? query.data : null;

  return (
    <>
      {status === 'ready' && <OfflineBanner updatedAt={query.dataUpdatedAt} />}
      <QueryFallback
        status={status}
        error={query.error}
        onRetry={() => void query.refetch()}
        skeleton={<ProfileSkeleton shape="myId" />}
      />
      {status === 'ready' && !completeProfile && <NoIdState isStarted={query.data !== null} />}
      {completeProfile && (
        <>
          <IdCard profile={completeProfile} />
          <ShareButtons profile={completeProfile} />
        </>
      )}
      <Card padding="rows">
        {completeProfile && <ProfileRows profile={completeProfile} />}
        <AccountRows />
      </Card>
    </>
  );
}
