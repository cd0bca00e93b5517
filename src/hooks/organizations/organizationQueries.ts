import type { QueryKey } from '@tanstack/react-query';

import type { ListOrganizationsData } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getAccountQueryKey, getPublicQueryKey } from '@/api/queryKeys';
import { useSessionStore } from '@/stores/session';

export const organizationQueryKeys = {
  all: getPublicQueryKey('organizations'),
  lists: getPublicQueryKey('organizations', 'list'),
  list: (query: ListOrganizationsData['query']): QueryKey =>
    getPublicQueryKey('organizations', 'list', query),
  detail: (id: string): QueryKey => getPublicQueryKey('organizations', 'detail', id),
  mine: (userId: string | null): QueryKey => getAccountQueryKey(userId, 'organizations'),
};

/** Refetches the public organizations and the user's own. */
export async function invalidateOrganizations(): Promise<void> {
  const { userId } = useSessionStore.getState();
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: organizationQueryKeys.all }),
    queryClient.invalidateQueries({ queryKey: organizationQueryKeys.mine(userId) }),
  ]);
}
