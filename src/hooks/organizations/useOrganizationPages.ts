import { listOrganizations, type PublicOrganization } from '@/api/generated';
import { usePagedQuery, type PagedList } from '@/hooks/data/usePagedQuery';
import type { OrganizationFilters } from '@/offline/knownOrganizations';

import { organizationQueryKeys } from './organizationQueries';

/** The API's maximum, so that one visit stores as much as possible for offline use. */
const PAGE_SIZE = 50;

/** Only the unfiltered list is persisted; offline, the phone filters it. */
export function useOrganizationPages(
  filters: OrganizationFilters,
  isEnabled = true,
): PagedList<PublicOrganization> {
  return usePagedQuery({
    queryKey: organizationQueryKeys.list(filters),
    fetchPage: async ({ cursor, signal }) =>
      (await listOrganizations({ query: { ...filters, cursor, limit: PAGE_SIZE }, signal })).data,
    enabled: isEnabled,
    meta: { isPersisted: !Object.values(filters).some(Boolean) },
  });
}
