import { isTransientError } from '@/api/ApiError';

import { useIsOffline } from './useIsOffline';

export type QueryStatus = 'loading' | 'error' | 'offline' | 'ready';

interface QueryState {
  data: unknown;
  error: unknown;
  isFetching: boolean;
}

/** Which state a screen shows. Data, however old, takes precedence over a failure. */
export function useQueryStatus({ data, error, isFetching }: QueryState): QueryStatus {
  const isOffline = useIsOffline();
  if (data !== undefined) return 'ready';
  if (isFetching) return 'loading';
  if (isOffline && (!error || isTransientError(error))) return 'offline';
  return error ? 'error' : 'loading';
}
