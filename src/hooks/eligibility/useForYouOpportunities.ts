import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { OpportunitySummary } from '@/api/generated';
import { useQueryStatus, type QueryStatus } from '@/hooks/data/useQueryStatus';
import { useToday } from '@/hooks/dates/useToday';
import { useCachedOpportunities } from '@/hooks/opportunities/useCachedOpportunities';
import { useMyProfile } from '@/hooks/profile/useMyProfile';
import type { OpportunityFilters } from '@/offline/filterOpportunities';
import { useOpportunityCache } from '@/offline/opportunityCache';
import { startOpportunitySync } from '@/offline/syncOpportunities';
import { useIsSignedIn } from '@/stores/session';
import { selectForYou } from '@/offline/eligibility/selectForYou';

export interface ForYouList {
  opportunities: OpportunitySummary[];
  status: QueryStatus | 'signedOut' | 'noProfile';
  error: Error | null;
  isRefreshing: boolean;
  retry: () => void;
}

async function waitForSync(): Promise<number> {
  await startOpportunitySync().completion;
  const { syncedAt } = useOpportunityCache.getState();
  if (syncedAt === null) throw new Error('The first opportunity sync did not complete');
  return syncedAt;
}

/**
 * Selects from the opportunity cache, so no profile value leaves the phone. A city or region in
 * `filters` replaces the profile's city.
 */
export function useForYouOpportunities(filters: OpportunityFilters = {}): ForYouList {
  const isSignedIn = useIsSignedIn();
  const today = useToday();
  const { data: profile, error, isFetching, refetch } = useMyProfile();
  const profileStatus = useQueryStatus({ data: profile, error, isFetching });
  const city = filters.region ? null : (filters.city ?? profile?.city);
  const { opportunities: cards, isLoaded, syncedAt } = useCachedOpportunities({ ...filters, city });
  const entries = useOpportunityCache((cache) => cache.entries);
  const sync = useQuery({
    queryKey: ['opportunitySync'],
    queryFn: waitForSync,
    enabled: Boolean(profile) && isLoaded && syncedAt === null,
    retry: false,
  });
  const syncStatus = useQueryStatus(sync);

  const opportunities = useMemo(() => {
    if (!profile) return [];
    // Only the full entries have tags.
    const candidates = cards.map((card) => entries.get(card.id)?.opportunity ?? card);
    return selectForYou(candidates, profile, today);
  }, [cards, entries, profile, today]);

  function getStatus(): ForYouList['status'] {
    if (!isSignedIn) return 'signedOut';
    if (profileStatus !== 'ready') return profileStatus;
    if (!profile) return 'noProfile';
    if (opportunities.length > 0) return 'ready';
    if (!isLoaded) return 'loading';
    return syncedAt === null ? syncStatus : 'ready';
  }

  function retry(): void {
    void (profile ? sync.refetch() : refetch());
  }

  // The first sync shows a skeleton in place of the refresh indicator.
  const isRefreshing = sync.isFetching && syncedAt !== null;
  return { opportunities, status: getStatus(), error, isRefreshing, retry };
}
