import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/api/showErrorToast';
import { type QueryStatus, useQueryStatus } from '@/hooks/data/useQueryStatus';
import { applySavedChanges, type SavedEntry } from '@/offline/savedEntries';
import { selectChanges, useSaveQueue } from '@/offline/saveQueue';
import { useUserId } from '@/stores/session';

import { getSavedListOptions } from '@/offline/savedItemsQuery';

export interface SavedEntriesResult {
  entries: SavedEntry[];
  /** Not `ready` until the server's list is known; `entries` then holds queued saves only. */
  status: QueryStatus;
  error: Error | null;
  /** When the list last matched the server, in epoch milliseconds. */
  updatedAt: number | undefined;
  isRefreshing: boolean;
  refresh: () => void;
  retry: () => void;
}

/** The account's saved entries with its queued changes applied. */
export function useSavedEntries(): SavedEntriesResult {
  const userId = useUserId();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, isFetching, dataUpdatedAt, refetch } = useQuery(getSavedListOptions(userId));
  const changes = useSaveQueue((state) => selectChanges(state, userId));
  const status = useQueryStatus({ data, error, isFetching });

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result.error) showErrorToast(result.error, { onRetry: () => void refetch() });
  }

  return {
    entries: applySavedChanges(data?.entries ?? [], changes),
    status,
    error,
    updatedAt: data && dataUpdatedAt,
    isRefreshing,
    refresh: () => void refreshList(),
    retry: () => void refetch(),
  };
}
