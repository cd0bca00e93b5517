import { useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { getHandleAvailability } from '@/api/generated';
import { queryClient, STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { useUserId } from '@/stores/session';

const DEBOUNCE_MS = 400;
const CHECK_TIMEOUT_MS = 5000;

type HandleStatus = 'unknown' | 'checking' | 'available' | 'taken';

/** A failed check is not an error: the server checks the handle again when the profile is saved. */
async function fetchHandleStatus(handle: string): Promise<HandleStatus> {
  try {
    const { data } = await getHandleAvailability({ query: { handle }, timeout: CHECK_TIMEOUT_MS });
    return data.isAvailable ? 'available' : 'taken';
  } catch {
    return 'unknown';
  }
}

function buildQueryOptions(
  userId: string | null,
  handle: string | null,
): FetchQueryOptions<HandleStatus> {
  return {
    queryKey: getAccountQueryKey(userId, 'handleStatus', handle),
    queryFn: () => (handle === null ? 'unknown' : fetchHandleStatus(handle)),
    staleTime: STALE_TIME_MS.realTime,
    meta: { isPersisted: false },
  };
}

export function getHandleStatus(userId: string | null, handle: string): Promise<HandleStatus> {
  return queryClient.fetchQuery(buildQueryOptions(userId, handle));
}

/** Pass null for a handle that needs no check. */
export function useHandleStatus(handle: string | null): HandleStatus {
  const [debouncedHandle] = useDebounce(handle, DEBOUNCE_MS);
  const { data } = useQuery(buildQueryOptions(useUserId(), debouncedHandle));
  if (handle === null) return 'unknown';
  return handle === debouncedHandle && data ? data : 'checking';
}
