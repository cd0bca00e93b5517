import { useEffect, useMemo } from 'react';

import type { OpportunitySummary } from '@/api/generated';
import { useToday } from '@/hooks/dates/useToday';
import { filterOpportunities, type OpportunityFilters } from '@/offline/filterOpportunities';
import { loadOpportunityCache, useOpportunityCache } from '@/offline/opportunityCache';
import { removeDuplicateIds } from '@/utils/removeDuplicateIds';

interface CachedOpportunities {
  opportunities: OpportunitySummary[];
  /** False while `opportunities` comes from the head alone. */
  isLoaded: boolean;
  /** Whether the phone has ever received opportunities, matching or not. */
  hasCache: boolean;
  syncedAt: number | null;
}

/** The open opportunities on the phone that match `filters`, in the server's order. */
export function useCachedOpportunities(filters: OpportunityFilters = {}): CachedOpportunities {
  const { category, city, region, mode, organizationId, sort } = filters;
  const today = useToday();
  const { head, entries, isLoaded, syncedAt } = useOpportunityCache();

  useEffect(() => void loadOpportunityCache(), []);

  const opportunities = useMemo(() => {
    const details = [...entries.values()].map((entry) => entry.opportunity);
    return filterOpportunities(
      removeDuplicateIds([...head, ...details]),
      { category, city, region, mode, organizationId, sort },
      today,
    );
  }, [head, entries, category, city, region, mode, organizationId, sort, today]);

  const hasCache = syncedAt !== null || head.length > 0 || entries.size > 0;
  return { opportunities, isLoaded, hasCache, syncedAt };
}
