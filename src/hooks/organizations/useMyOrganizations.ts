import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listMyOrganizations, type MyOrganization } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { useUserId } from '@/stores/session';

import { organizationQueryKeys } from './organizationQueries';

async function fetchMyOrganizations(
  signal: AbortSignal,
  cursor?: string,
): Promise<MyOrganization[]> {
  const { items, nextCursor } = (await listMyOrganizations({ query: { cursor }, signal })).data;
  return nextCursor ? [...items, ...(await fetchMyOrganizations(signal, nextCursor))] : items;
}

/** The user's memberships and requests. Only an `approved` one can post. */
export function useMyOrganizations(): UseQueryResult<MyOrganization[]> {
  const userId = useUserId();
  return useQuery({
    queryKey: organizationQueryKeys.mine(userId),
    queryFn: ({ signal }) => fetchMyOrganizations(signal),
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.dynamic,
  });
}

/** Returns organization `id` if it is public and the user is a member of it. */
export function useMembership(id: string): MyOrganization | undefined {
  const { data } = useMyOrganizations();
  return data?.find((organization) => organization.id === id && organization.status === 'approved');
}
