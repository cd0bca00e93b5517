import type { QueryKey, QueryFunction } from '@tanstack/react-query';

import { listSavedItems, type SavedOpportunity } from '@/api/generated';
import { queryClient, STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { fitToBudget, type SavedEntry } from './savedEntries';
import { sortEntries } from './savedSections';
import { SAVED_LIST_BUDGET_BYTES } from './storageBudgets';
import { useSessionStore } from '@/stores/session';
import { getToday } from '@/utils/dates';

/** What the server has confirmed. Queued changes are never written here. */
export interface SavedList {
  entries: SavedEntry[];
  etag: string | null;
}

interface SavedListOptions {
  queryKey: QueryKey;
  queryFn: QueryFunction<SavedList>;
  staleTime: number;
  enabled: boolean;
}

export function toSavedEntry({ opportunity, appliedAt }: SavedOpportunity): SavedEntry {
  return { opportunity, isApplied: appliedAt !== null };
}

/** The nearest open deadlines are the last to lose their full text. */
function buildSavedList(entries: SavedEntry[], etag: string | null): SavedList {
  return { entries: fitToBudget(sortEntries(entries, getToday()), SAVED_LIST_BUDGET_BYTES), etag };
}

const fetchSavedList: QueryFunction<SavedList> = async ({ queryKey, signal }) => {
  const previousList = queryClient.getQueryData<SavedList>(queryKey);
  const { status, data, headers } = await listSavedItems({
    signal,
    headers: previousList?.etag ? { 'If-None-Match': previousList.etag } : {},
    validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
  });
  if (status === 304 && previousList) return previousList;
  const etag = typeof headers.etag === 'string' ? headers.etag : null;
  return buildSavedList(data.items.map(toSavedEntry), etag);
};

export function getSavedListOptions(userId: string | null): SavedListOptions {
  return {
    queryKey: getAccountQueryKey(userId, 'saved'),
    queryFn: fetchSavedList,
    staleTime: STALE_TIME_MS.account,
    enabled: userId !== null,
  };
}

export function invalidateSavedItems(): void {
  const { queryKey } = getSavedListOptions(useSessionStore.getState().userId);
  void queryClient.invalidateQueries({ queryKey });
}

/** Writes a change that the server has accepted into the cached list, without downloading it. */
export async function updateSavedList(
  userId: string,
  computeEntries: (entries: SavedEntry[]) => SavedEntry[],
): Promise<void> {
  const { queryKey } = getSavedListOptions(userId);
  // A response that is still on its way may predate the change.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });

  queryClient.setQueryData<SavedList>(
    queryKey,
    (list) => list && buildSavedList(computeEntries(list.entries), null),
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
  if (wasFetching) invalidateSavedItems();
}
