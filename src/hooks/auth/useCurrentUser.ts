import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { getMe, type Account } from '@/api/generated';
import { queryClient, STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { useSessionStore, useUserId } from '@/stores/session';

export function getCurrentUserQueryKey(userId: string | null): QueryKey {
  return getAccountQueryKey(userId, 'me');
}

/** The signed-in account. `data` is undefined while signed out. */
export function useCurrentUser(): UseQueryResult<Account> {
  const userId = useUserId();

  return useQuery({
    queryKey: getCurrentUserQueryKey(userId),
    queryFn: async ({ signal }) => (await getMe({ signal })).data,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.account,
  });
}

export function invalidateCurrentUser(): Promise<void> {
  const { userId } = useSessionStore.getState();
  return queryClient.invalidateQueries({ queryKey: getCurrentUserQueryKey(userId), exact: true });
}
