import type { MyOrganization, PublicOrganization } from '@/api/generated';

import { buildOrganizationReference } from './opportunity';

export function buildOrganization(overrides: Partial<PublicOrganization> = {}): PublicOrganization {
  return {
    ...buildOrganizationReference(),
    type: 'ngo',
    city: 'gwadar',
    description: 'Runs hostels and scholarships for students.',
    openOpportunityCount: 0,
    ...overrides,
  };
}

export function buildMyOrganization(overrides: Partial<MyOrganization> = {}): MyOrganization {
  return {
    ...buildOrganization(),
    status: 'approved',
    declineReason: null,
    logoImageId: null,
    ...overrides,
  };
}
