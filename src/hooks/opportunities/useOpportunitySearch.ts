import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { useIsOffline } from '@/hooks/data/useIsOffline';
import { createOpportunityQuery, type OpportunityFilters } from '@/offline/filterOpportunities';
import { opportunityQueryKeys } from '@/offline/opportunityQueryKeys';
import { searchOpportunities } from '@/offline/searchOpportunities';

import { useCachedOpportunities } from './useCachedOpportunities';
import {
  CACHED_LIST_STATE,
  type OpportunityList,
  useOpportunityPages,
} from './useOpportunityPages';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const SEARCH_DEBOUNCE_MS = 300;

export interface OpportunitySearch extends OpportunityList {
  /** The text that `items` match: trimmed, and behind the input by the debounce. */
  query: string;
  /** Whether the input is too short to search for. */
  isIdle: boolean;
}

/** Searches the server, and the phone's cache when offline or when the request fails. */
export function useOpportunitySearch(text: string, filters: OpportunityFilters): OpportunitySearch {
  const input = text.trim().slice(0, MAX_QUERY_LENGTH);
  const [query] = useDebounce(input, SEARCH_DEBOUNCE_MS);
  const isIdle = input.length < MIN_QUERY_LENGTH;
  const isEnabled = !isIdle && query.length >= MIN_QUERY_LENGTH;

  // A change of key aborts the request of the previous one.
  const filterQuery = createOpportunityQuery(filters);
  const pages = useOpportunityPages(
    opportunityQueryKeys.search(isEnabled ? query : '', filterQuery),
    { ...filterQuery, q: query },
    { enabled: isEnabled, retry: false },
  );

  const isOffline = useIsOffline();
  const { opportunities, isLoaded, hasCache } = useCachedOpportunities(filters);
  const hasFailed = pages.status !== 'ready' && pages.error !== null;
  const isFromCache = isEnabled && hasCache && (isOffline || hasFailed);
  const cachedResults = useMemo(
    () => (isFromCache ? searchOpportunities(opportunities, query) : []),
    [isFromCache, opportunities, query],
  );

  if (!isFromCache) return { ...pages, query, isIdle };
  const status = isLoaded ? 'ready' : 'loading';
  return { ...pages, ...CACHED_LIST_STATE, items: cachedResults, status, query, isIdle };
}
