import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { getAccountStorageKey } from '@/stores/accountStorage';
import { useUserId } from '@/stores/session';
import { normalizeSearchText } from '@/utils/normalizeSearchText';
import { readJson, writeJson } from '@/utils/storage';

const MAX_QUERY_COUNT = 8;
const VISITOR_ID = 'visitor';

interface RecentSearches {
  /** Newest first; undefined until they are read from disk. */
  queries: string[] | undefined;
  addQuery: (query: string) => void;
  removeQuery: (query: string) => void;
  clearQueries: () => void;
}

/** Phones are shared, so searches are stored per account and erased when a session ends. */
export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const storageKey = getAccountStorageKey(useUserId() ?? VISITOR_ID, 'recentSearches');
  const { data: queries } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await readJson(storageKey, z.array(z.string()))) ?? [],
    staleTime: Infinity,
    gcTime: 0,
  });

  function saveQueries(nextQueries: string[]): void {
    queryClient.setQueryData([storageKey], nextQueries);
    void writeJson(storageKey, nextQueries);
  }

  function listOtherQueries(query: string): string[] {
    const normalizedQuery = normalizeSearchText(query);
    return (queries ?? []).filter((other) => normalizeSearchText(other) !== normalizedQuery);
  }

  return {
    queries,
    addQuery: (query) => saveQueries([query, ...listOtherQueries(query)].slice(0, MAX_QUERY_COUNT)),
    removeQuery: (query) => saveQueries(listOtherQueries(query)),
    clearQueries: () => saveQueries([]),
  };
}
