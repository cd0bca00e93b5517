import { useEffect } from 'react';

import type { OpportunityDetail } from '@/api/generated';
import { invalidateSavedItems } from '@/offline/savedItemsQuery';

/** Refetches the saved list when `opportunity` is a later revision than `savedCopy`. */
export function useSavedCopyRefresh(
  opportunity: OpportunityDetail | undefined,
  savedCopy: OpportunityDetail | undefined,
): void {
  const isOutdated = opportunity && savedCopy && opportunity.revision > savedCopy.revision;

  useEffect(() => {
    if (isOutdated) invalidateSavedItems();
  }, [isOutdated]);
}
