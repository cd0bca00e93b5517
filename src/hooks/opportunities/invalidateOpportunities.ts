import { queryClient } from '@/api/queryClient';
import { opportunityQueryKeys } from '@/offline/opportunityQueryKeys';
import { startOpportunitySync } from '@/offline/syncOpportunities';

/** Refetches feeds, searches and details, and syncs the cache. Call after changing what is public. */
export function invalidateOpportunities(): void {
  void queryClient.invalidateQueries({ queryKey: opportunityQueryKeys.all });
  startOpportunitySync();
}
