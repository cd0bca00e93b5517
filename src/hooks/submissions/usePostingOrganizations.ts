import type { MyOrganization } from '@/api/generated';
import { useMyOrganizations } from '@/hooks/organizations/useMyOrganizations';

/** The user's organizations without the requests that are pending, declined or hidden. */
export function usePostingOrganizations(): MyOrganization[] {
  const { data: organizations = [] } = useMyOrganizations();
  return organizations.filter(({ status }) => status === 'approved');
}
