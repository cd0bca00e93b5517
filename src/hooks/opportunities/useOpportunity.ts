import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isNotFoundError } from '@/api/ApiError';
import { getOpportunity, type OpportunityDetail } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { type QueryStatus, useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useToday } from '@/hooks/dates/useToday';
import { loadOpportunityCache, useOpportunityCache } from '@/offline/opportunityCache';
import { opportunityQueryKeys } from '@/offline/opportunityQueryKeys';
import { startOpportunitySync } from '@/offline/syncOpportunities';
import { isOpen } from '@/utils/dates';

export interface OpportunityResult {
  opportunity: OpportunityDetail | undefined;
  status: QueryStatus | 'notFound';
  error: Error | null;
  retry: () => void;
}

function applyDeadline(opportunity: OpportunityDetail, today: string): OpportunityDetail {
  if (opportunity.availability === 'removed' || isOpen(opportunity.deadline, today)) {
    return opportunity;
  }
  return { ...opportunity, availability: 'closed' };
}

/** The time at which the cached entry of `id` last matched the server; 0 if it is outdated. */
function getEntryUpdatedAt(id: string): number {
  const { entries, manifest, syncedAt } = useOpportunityCache.getState();
  const listedRevision = manifest?.items.find((item) => item.id === id)?.revision;
  return entries.get(id)?.opportunity.revision === listedRevision ? (syncedAt ?? 0) : 0;
}

/**
 * One opportunity, from the cache when it is there; a recently synced one needs no request.
 * `savedCopy` is shown when neither the cache nor the server has supplied its revision.
 */
export function useOpportunity(id: string, savedCopy?: OpportunityDetail): OpportunityResult {
  const today = useToday();
  const isOffline = useIsOffline();
  const isCacheLoaded = useOpportunityCache((state) => state.isLoaded);
  const cachedCopy = useOpportunityCache((state) => state.entries.get(id)?.opportunity);
  useEffect(() => void loadOpportunityCache(), []);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: opportunityQueryKeys.detail(id),
    queryFn: async ({ signal }) => (await getOpportunity({ path: { id }, signal })).data,
    staleTime: STALE_TIME_MS.account,
    initialData: cachedCopy,
    initialDataUpdatedAt: () => getEntryUpdatedAt(id),
  });
  // Otherwise the next offline launch would show a withdrawn or fake post as open.
  const isCacheOutdated = cachedCopy !== undefined && (data ?? cachedCopy).availability !== 'open';
  useEffect(() => {
    if (isCacheOutdated) startOpportunitySync();
  }, [isCacheOutdated]);

  // A sync can be newer than `data`, but it does not override a known closure.
  const isCacheNewer = isOffline && data?.availability === 'open';
  const publicCopy = (isCacheNewer ? cachedCopy : undefined) ?? data ?? cachedCopy;
  const isSavedCopyNewer = savedCopy && (!publicCopy || savedCopy.revision > publicCopy.revision);
  const opportunity = isSavedCopyNewer ? savedCopy : publicCopy;
  const status = useQueryStatus({
    data: opportunity,
    error,
    isFetching: isFetching || !isCacheLoaded,
  });
  const retry = (): void => void refetch();

  if (isNotFoundError(error)) {
    return { opportunity: undefined, status: 'notFound', error, retry };
  }
  return { opportunity: opportunity && applyDeadline(opportunity, today), status, error, retry };
}
