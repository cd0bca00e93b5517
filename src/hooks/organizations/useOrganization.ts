import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { isNotFoundError } from '@/api/ApiError';
import { getOrganization, type PublicOrganization } from '@/api/generated';
import type { Page } from '@/hooks/data/usePagedQuery';
import { useQueryStatus, type QueryStatus } from '@/hooks/data/useQueryStatus';
import type { KnownOrganization } from '@/offline/knownOrganizations';

import { organizationQueryKeys } from './organizationQueries';
import { useKnownOrganizations } from './useKnownOrganizations';

interface OrganizationResult {
  organization: KnownOrganization | undefined;
  status: QueryStatus | 'notFound';
  error: Error | null;
  refetch: () => void;
}

/** Shows what a loaded list or a cached opportunity knows until the server answers. */
export function useOrganization(id: string): OrganizationResult {
  const queryClient = useQueryClient();
  const { organizations, isLoading } = useKnownOrganizations();
  const query = useQuery<PublicOrganization>({
    queryKey: organizationQueryKeys.detail(id),
    queryFn: async ({ signal }) => (await getOrganization({ path: { id }, signal })).data,
    placeholderData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<PublicOrganization>>>({
          queryKey: organizationQueryKeys.lists,
        })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((candidate) => candidate.id === id),
  });
  const { error } = query;
  const organization = query.data ?? organizations.find((candidate) => candidate.id === id);
  const status = useQueryStatus({
    data: organization,
    error,
    isFetching: query.isFetching || isLoading,
  });
  const refetch = (): void => void query.refetch();

  if (isNotFoundError(error)) {
    return { organization: undefined, status: 'notFound', error, refetch };
  }
  return { organization, status, error, refetch };
}
