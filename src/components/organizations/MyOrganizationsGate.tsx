import type { ReactElement } from 'react';

import type { MyOrganization } from '@/api/generated';
import { SignedOutState } from '@/components/auth/SignedOutState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useMyOrganizations } from '@/hooks/organizations/useMyOrganizations';
import { useIsSignedIn } from '@/stores/session';

import { OrganizationListSkeleton } from './OrganizationListSkeleton';

interface MyOrganizationsGateProps {
  title: string;
  children: (organizations: MyOrganization[]) => ReactElement;
}

/** Shows the signed-out, loading, error or offline screen until the user's organizations load. */
export function MyOrganizationsGate({ title, children }: MyOrganizationsGateProps): ReactElement {
  const isSignedIn = useIsSignedIn();
  const query = useMyOrganizations();
  const status = useQueryStatus(query);

  if (query.data) return children(query.data);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {isSignedIn ? (
        <QueryFallback
          status={status}
          error={query.error}
          onRetry={() => void query.refetch()}
          skeleton={<OrganizationListSkeleton count={2} />}
        />
      ) : (
        <SignedOutState reason="organization" />
      )}
    </ScrollScreen>
  );
}
