import type { ListOpportunitiesData, OpportunitySummary } from '@/api/generated';
import { isOpen } from '@/utils/dates';
import { ALL_BALOCHISTAN } from '@/utils/locations';

type ListQuery = NonNullable<ListOpportunitiesData['query']>;
type FilterName = 'category' | 'city' | 'region' | 'mode' | 'organizationId' | 'sort';

export type OpportunityFilters = { [Name in FilterName]?: ListQuery[Name] | null };
export type OpportunityQuery = Partial<Pick<ListQuery, FilterName>>;

/** Drops empty and default values, so that equal filters give equal query keys and URLs. */
export function createOpportunityQuery(filters: OpportunityFilters): OpportunityQuery {
  return {
    category: filters.category ?? undefined,
    city: filters.city ?? undefined,
    region: filters.region ?? undefined,
    mode: filters.mode ?? undefined,
    organizationId: filters.organizationId ?? undefined,
    sort: filters.sort === 'closing_soon' ? filters.sort : undefined,
  };
}

function matchesFilters(opportunity: OpportunitySummary, filters: OpportunityFilters): boolean {
  const { category, city, region, mode, organizationId } = filters;
  const isProvinceWide = opportunity.city === ALL_BALOCHISTAN;
  return (
    (!category || opportunity.category === category) &&
    (!city || opportunity.city === city || isProvinceWide) &&
    (!region || opportunity.region === region || isProvinceWide) &&
    (!mode || opportunity.mode === mode) &&
    (!organizationId || opportunity.organization?.id === organizationId)
  );
}

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareNewest(first: OpportunitySummary, second: OpportunitySummary): number {
  return (
    Date.parse(second.approvedAt) - Date.parse(first.approvedAt) || compareText(second.id, first.id)
  );
}

function compareClosingSoon(first: OpportunitySummary, second: OpportunitySummary): number {
  return compareText(first.deadline, second.deadline) || compareText(first.id, second.id);
}

/** Applies the filters and order of GET /opportunities. `today` is the date in Pakistan. */
export function filterOpportunities<TOpportunity extends OpportunitySummary>(
  opportunities: TOpportunity[],
  filters: OpportunityFilters,
  today: string,
): TOpportunity[] {
  return opportunities
    .filter((item) => matchesFilters(item, filters) && isOpen(item.deadline, today))
    .sort(filters.sort === 'closing_soon' ? compareClosingSoon : compareNewest);
}
