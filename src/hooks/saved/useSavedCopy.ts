import type { OpportunityDetail } from '@/api/generated';
import { hasFullText } from '@/offline/savedEntries';

import { useSavedEntry } from './useSavedEntry';

/** The full text that was stored with a saved opportunity, for `useOpportunity`. */
export function useSavedCopy(opportunityId: string): OpportunityDetail | undefined {
  const opportunity = useSavedEntry(opportunityId)?.opportunity;
  return opportunity && hasFullText(opportunity) ? opportunity : undefined;
}
