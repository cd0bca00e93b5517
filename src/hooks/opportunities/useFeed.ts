import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { OpportunitySummary } from '@/api/generated';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { checkConnectivity, getIsOffline } from '@/offline/connectivity';
import { createOpportunityQuery, type OpportunityFilters } from '@/offline/filterOpportunities';
import { saveOpportunityHead } from '@/offline/opportunityCache';
import { opportunityQueryKeys } from '@/offline/opportunityQueryKeys';
import { startOpportunitySync } from '@/offline/syncOpportunities';

import { useCachedOpportunities } from './useCachedOpportunities';
import {
  CACHED_LIST_STATE,
  type OpportunityList,
  useOpportunityPages,
} from './useOpportunityPages';

/** Appends the `cachedItems` that follow the last loaded page. */
function extendPages(pages: OpportunityList, cachedItems: OpportunitySummary[]): OpportunityList {
  if (!pages.hasMore) return pages;
  const loadedIds = new Set(pages.items.map(({ id }) => id));
  const lastLoadedIndex = cachedItems.findLastIndex(({ id }) => loadedIds.has(id));
  return { ...pages, items: [...pages.items, ...cachedItems.slice(lastLoadedIndex + 1)] };
}

/** Cached cards until the server's first page arrives, and whenever the app is offline. */
function useFeedItems(filters: OpportunityFilters, pages: OpportunityList): OpportunityList {
  const isOffline = useIsOffline();
  const { opportunities, isLoaded, hasCache, syncedAt } = useCachedOpportunities(filters);

  // On reconnect, a list that shrank to its first page would lose the reader's scroll position.
  const filtersHash = hashKey([filters]);
  const [offlineFiltersHash, setOfflineFiltersHash] = useState<string | null>(null);
  const hasBeenOffline = offlineFiltersHash === filtersHash;
  if (isOffline && !hasBeenOffline) setOfflineFiltersHash(filtersHash);

  if (pages.status === 'ready' && !(isOffline && syncedAt !== null)) {
    return hasBeenOffline ? extendPages(pages, opportunities) : pages;
  }
  if (opportunities.length > 0 || (isOffline && isLoaded && hasCache)) {
    const updatedAt = syncedAt ?? 0;
    return { ...pages, ...CACHED_LIST_STATE, items: opportunities, status: 'ready', updatedAt };
  }
  return isLoaded ? pages : { ...pages, status: 'loading' };
}

export function useFeed(filters: OpportunityFilters): OpportunityList {
  const queryClient = useQueryClient();
  const query = createOpportunityQuery(filters);
  const queryKey = opportunityQueryKeys.feed(query);
  const pages = useOpportunityPages(queryKey, query);
  const feed = useFeedItems(filters, pages);
  const [isRefreshing, setIsRefreshing] = useState(false);

  // The next launch paints these cards, whichever filters are remembered.
  const { items } = feed;
  const isMainFeed = query.organizationId === undefined;
  useEffect(() => {
    if (isMainFeed && items.length > 0) void saveOpportunityHead(items);
  }, [isMainFeed, items]);

  async function refetchIfChanged(): Promise<void> {
    const manifestResult = await startOpportunitySync().manifestResult;
    const state = queryClient.getQueryState(queryKey);
    if (manifestResult === 'unchanged' && state?.status === 'success' && !state.isInvalidated)
      return;
    await Promise.all([
      pages.refresh(),
      queryClient.refetchQueries({ queryKey: opportunityQueryKeys.allClosingSoon, type: 'active' }),
    ]);
  }

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    // Reconnecting starts a sync and refetches the feed.
    await (getIsOffline() ? checkConnectivity() : refetchIfChanged());
    setIsRefreshing(false);
  }

  return { ...feed, isRefreshing, refresh };
}
