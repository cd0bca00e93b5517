import { randomUUID } from 'node:crypto';

import type { OpportunityDetail, OrganizationReference } from '@/api/generated';
import { addDays, getToday } from '@/utils/dates';

let sequenceNumber = 0;

export function buildOrganizationReference(
  overrides: Partial<OrganizationReference> = {},
): OrganizationReference {
  return { id: randomUUID(), name: 'Example Trust', verified: true, logoUrl: null, ...overrides };
}

/** An open opportunity in Quetta. Each one is a minute older than the one built before it. */
export function buildOpportunity(overrides: Partial<OpportunityDetail> = {}): OpportunityDetail {
  sequenceNumber += 1;
  return {
    id: randomUUID(),
    category: 'job',
    title: `Field officer ${sequenceNumber}`,
    description: 'Coordinates school visits and writes monthly reports for the district office.',
    eligibility: 'Bachelor degree in any subject.',
    benefits: 'Monthly salary and travel allowance.',
    city: 'quetta',
    region: 'quetta',
    mode: 'onsite',
    startDate: null,
    endDate: null,
    deadline: addDays(getToday(), 30),
    howToApply: 'Fill in the online form.',
    applyUrl: 'https://example.org/apply',
    contact: null,
    imageUrl: null,
    thumbnailUrl: null,
    tags: [],
    organization: null,
    criteria: null,
    approvedAt: new Date(Date.now() - sequenceNumber * 60_000).toISOString(),
    revision: 1,
    availability: 'open',
    ...overrides,
  };
}
