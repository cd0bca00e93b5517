import type { QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listOpportunities, type OpportunitySummary } from '@/api/generated';
import { type PagedList, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { useToday } from '@/hooks/dates/useToday';
import type { OpportunityQuery } from '@/offline/filterOpportunities';
import { isOpen } from '@/utils/dates';

export interface OpportunityList extends PagedList<OpportunitySummary> {
  /** Whether `items` come from the phone's cache instead of the server. */
  isFromCache: boolean;
}

/** What a list overrides while it shows the cache, which is not paged. */
export const CACHED_LIST_STATE = {
  isFromCache: true,
  hasMore: false,
  isLoadingMore: false,
  hasLoadMoreFailed: false,
  loadMore: (): void => undefined,
} as const;

/** Pages of GET /opportunities, without the items whose deadline has passed since they loaded. */
export function useOpportunityPages(
  queryKey: QueryKey,
  query: OpportunityQuery & { q?: string },
  options: { enabled?: boolean; retry?: false } = {},
): OpportunityList {
  const today = useToday();
  const pages = usePagedQuery({
    ...options,
    queryKey,
    fetchPage: async ({ cursor, signal }) =>
      (await listOpportunities({ query: { ...query, cursor }, signal })).data,
  });
  const items = useMemo(
    () => pages.items.filter(({ deadline }) => isOpen(deadline, today)),
    [pages.items, today],
  );
  return { ...pages, items, isFromCache: false };
}
