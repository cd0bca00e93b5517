import type { OpportunitySummary } from '@/api/generated';
import { useUserId } from '@/stores/session';

import { storePendingPrompt } from './appliedPromptStorage';
import { findSavedEntry } from './savedActions';

/** Call the result when the Apply link has opened; AppliedPromptSheet asks on the user's return. */
export function useAppliedPrompt(): (opportunity: OpportunitySummary) => void {
  const userId = useUserId();

  return (opportunity) => {
    if (userId === null || findSavedEntry(userId, opportunity.id)?.isApplied) return;
    void storePendingPrompt(userId, opportunity);
  };
}
