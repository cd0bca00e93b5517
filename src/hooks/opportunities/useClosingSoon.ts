import { useQuery } from '@tanstack/react-query';

import { listOpportunities, type OpportunitySummary } from '@/api/generated';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useToday } from '@/hooks/dates/useToday';
import { createOpportunityQuery, type OpportunityFilters } from '@/offline/filterOpportunities';
import { opportunityQueryKeys } from '@/offline/opportunityQueryKeys';
import { getDaysUntil, isOpen } from '@/utils/dates';

import { useCachedOpportunities } from './useCachedOpportunities';

const MAX_ITEM_COUNT = 10;
const MAX_DAYS_LEFT = 7;

/** The opportunities that match `filters` and close within a week, soonest first. */
export function useClosingSoon(filters: OpportunityFilters): OpportunitySummary[] {
  const today = useToday();
  const isOffline = useIsOffline();
  const query = createOpportunityQuery({ ...filters, sort: 'closing_soon' });
  const { opportunities: cachedItems, syncedAt } = useCachedOpportunities(query);
  const { data: fetchedItems } = useQuery({
    queryKey: opportunityQueryKeys.closingSoon(query),
    queryFn: async ({ signal }) =>
      (await listOpportunities({ query: { ...query, limit: MAX_ITEM_COUNT }, signal })).data.items,
  });

  const items = isOffline && syncedAt !== null ? cachedItems : (fetchedItems ?? cachedItems);
  return items
    .slice(0, MAX_ITEM_COUNT)
    .filter(
      ({ deadline }) => isOpen(deadline, today) && getDaysUntil(deadline, today) <= MAX_DAYS_LEFT,
    );
}
