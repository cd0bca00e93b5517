import { useMemo } from 'react';

import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useCachedOpportunities } from '@/hooks/opportunities/useCachedOpportunities';
import { mergeOrganizations, type KnownOrganization } from '@/offline/knownOrganizations';

import { useOrganizationPages } from './useOrganizationPages';

interface KnownOrganizations {
  organizations: KnownOrganization[];
  isLoading: boolean;
}

/** Every organization on the phone: the stored list, and those that cached opportunities name. */
export function useKnownOrganizations(): KnownOrganizations {
  const isOffline = useIsOffline();
  // Enabling the query reads it from disk; offline, that costs no request.
  const { items, status } = useOrganizationPages({}, isOffline);
  const { opportunities, isLoaded, hasCache } = useCachedOpportunities();
  const organizations = useMemo(
    () => (hasCache ? mergeOrganizations(items, opportunities) : items),
    [hasCache, items, opportunities],
  );
  return { organizations, isLoading: !isLoaded || (isOffline && status === 'loading') };
}
