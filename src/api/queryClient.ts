import { QueryCache, QueryClient } from '@tanstack/react-query';

import { getIsOffline } from '@/offline/connectivity';

import { hasErrorCode } from './ApiError';
import { showErrorToast } from './showErrorToast';

const MINUTE_MS = 60_000;

export const STALE_TIME_MS = {
  realTime: MINUTE_MS / 2,
  dynamic: 2 * MINUTE_MS,
  account: 5 * MINUTE_MS,
  static: 24 * 60 * MINUTE_MS,
} as const;

const queryCache = new QueryCache({
  onError: (error, query) => {
    // While offline, the banner already explains the failure.
    if (!hasErrorCode(error, 'timeout') || getIsOffline() || !query.isActive()) return;
    showErrorToast(error, {
      onRetry: () =>
        void queryClient.refetchQueries({
          type: 'active',
          predicate: ({ state }) => state.status === 'error',
        }),
    });
  },
});

// With networkMode 'always', a request made offline fails instead of pausing: a paused query is
// never read from disk, and a paused mutation would be sent long after the user left its screen.
export const queryClient: QueryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: STALE_TIME_MS.dynamic,
      refetchOnReconnect: true,
      retry: (failureCount, error) =>
        failureCount === 0 && hasErrorCode(error, 'network_error') && !getIsOffline(),
    },
    mutations: { networkMode: 'always' },
  },
});
