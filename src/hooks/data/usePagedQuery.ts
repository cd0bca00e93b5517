import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { showErrorToast } from '@/api/showErrorToast';
import { getIsOffline } from '@/offline/connectivity';
import { removeDuplicateIds } from '@/utils/removeDuplicateIds';

import { type QueryStatus, useQueryStatus } from './useQueryStatus';

export interface Page<TItem> {
  items: TItem[];
  nextCursor?: string | null;
}

export interface PagedList<TItem> {
  items: TItem[];
  status: QueryStatus;
  error: Error | null;
  /** When the items were fetched, in epoch milliseconds; 0 if never. */
  updatedAt: number;
  hasMore: boolean;
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  /** True only during `refresh`, not during a background refetch. */
  isRefreshing: boolean;
  loadMore: () => void;
  /** Reloads the first page and drops the others. */
  refresh: () => Promise<void>;
  /** Repeats the request that failed. */
  retry: () => void;
}

interface PagedQueryOptions<TItem> {
  queryKey: QueryKey;
  fetchPage: (request: { cursor?: string; signal: AbortSignal }) => Promise<Page<TItem>>;
  enabled?: boolean;
  staleTime?: number;
  retry?: false;
  meta?: QueryMeta;
}

export function usePagedQuery<TItem extends { id: string }>({
  fetchPage,
  ...options
}: PagedQueryOptions<TItem>): PagedList<TItem> {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const status = useQueryStatus(query);
  const { data, dataUpdatedAt, hasNextPage, isFetching, isFetchNextPageError } = query;
  const items = useMemo(
    () => removeDuplicateIds(data?.pages.flatMap((page) => page.items) ?? []),
    [data],
  );

  function dropLaterPages(): void {
    queryClient.setQueryData<InfiniteData<Page<TItem>>>(
      options.queryKey,
      (current) =>
        current && { pages: current.pages.slice(0, 1), pageParams: current.pageParams.slice(0, 1) },
      { updatedAt: dataUpdatedAt },
    );
  }

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    // Offline, the loaded pages could not be fetched again.
    if (!getIsOffline()) dropLaterPages();
    const { error } = await query.refetch();
    setIsRefreshing(false);
    // The query client reports timeouts.
    if (error && !hasErrorCode(error, 'timeout') && !getIsOffline()) {
      showErrorToast(error, { onRetry: () => void refresh() });
    }
  }

  return {
    items,
    status,
    error: query.error,
    updatedAt: dataUpdatedAt,
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    hasLoadMoreFailed: isFetchNextPageError && !isFetching,
    isRefreshing,
    loadMore: () => {
      if (!hasNextPage || isFetchNextPageError) return;
      void query.fetchNextPage({ cancelRefetch: false });
    },
    refresh,
    retry: () => void (isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
