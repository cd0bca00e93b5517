import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { OrganizationDetail } from '@/components/organizations/OrganizationDetail';
import { OrganizationDetailSkeleton } from '@/components/organizations/OrganizationDetailSkeleton';
import { OrganizationUnavailableState } from '@/components/organizations/OrganizationUnavailableState';
import { Screen, ScrollScreen, StackHeader } from '@/components/ui';
import { useOrganization } from '@/hooks/organizations/useOrganization';

export default function OrganizationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { organization, status, error, refetch } = useOrganization(id);

  if (organization) {
    return (
      <Screen header={<StackHeader />}>
        <OrganizationDetail organization={organization} onRefresh={refetch} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      {status === 'notFound' ? (
        <OrganizationUnavailableState reason="notFound" />
      ) : (
        <QueryFallback
          status={status}
          error={error}
          onRetry={refetch}
          skeleton={<OrganizationDetailSkeleton />}
        />
      )}
    </ScrollScreen>
  );
}
