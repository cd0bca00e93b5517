import type {
  ListOrganizationsData,
  OpportunitySummary,
  OrganizationReference,
  PublicOrganization,
} from '@/api/generated';
import { normalizeWords, tokenizeQuery } from '@/utils/searchWords';

import { getLocationTerms } from './getLocationTerms';

/** An organization that only cached opportunities name has no type, city or description. */
export type KnownOrganization = OrganizationReference & Partial<PublicOrganization>;
export type OrganizationFilters = Pick<
  NonNullable<ListOrganizationsData['query']>,
  'q' | 'type' | 'verified'
>;

/** Adds the organizations of `openOpportunities`, and counts those opportunities for each. */
export function mergeOrganizations(
  organizations: PublicOrganization[],
  openOpportunities: OpportunitySummary[],
): KnownOrganization[] {
  const organizationsById = new Map<string, KnownOrganization>(
    organizations.map((organization) => [
      organization.id,
      { ...organization, openOpportunityCount: 0 },
    ]),
  );
  for (const { organization } of openOpportunities) {
    if (!organization) continue;
    const known = organizationsById.get(organization.id);
    const openOpportunityCount = (known?.openOpportunityCount ?? 0) + 1;
    organizationsById.set(organization.id, { ...known, ...organization, openOpportunityCount });
  }
  return [...organizationsById.values()].sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
}

function matchesTokens({ name, city = '' }: KnownOrganization, tokens: string[]): boolean {
  const words = normalizeWords([name, ...getLocationTerms(city)].join(' '));
  return tokens.length > 0 && tokens.every((token) => words.includes(` ${token}`));
}

/** Applies the filters of GET /organizations. */
export function filterOrganizations(
  organizations: KnownOrganization[],
  { q, type, verified }: OrganizationFilters,
): KnownOrganization[] {
  const tokens = tokenizeQuery(q ?? '');
  return organizations.filter(
    (organization) =>
      (!type || organization.type === type) &&
      (!verified || organization.verified) &&
      (!q || matchesTokens(organization, tokens)),
  );
}
