import type { OpportunityDetail, SavedOpportunity } from '@/api/generated';
import { addDays, getToday } from '@/utils/dates';

import { buildOpportunity } from './opportunity';

interface SavedItemOverrides extends Partial<OpportunityDetail> {
  isApplied?: boolean;
  /** Sets the deadline, counted from today. */
  dayCount?: number;
}

export function buildSavedItem({
  isApplied = false,
  dayCount = 30,
  ...overrides
}: SavedItemOverrides = {}): SavedOpportunity {
  const now = new Date().toISOString();
  return {
    opportunity: buildOpportunity({ deadline: addDays(getToday(), dayCount), ...overrides }),
    savedAt: now,
    appliedAt: isApplied ? now : null,
  };
}

/** Every text field at its maximum length, in two-byte characters. */
export function buildLongUrduItem(overrides: SavedItemOverrides = {}): SavedOpportunity {
  const section = 'ب'.repeat(2000);
  return buildSavedItem({
    title: 'ع'.repeat(120),
    description: 'ت'.repeat(5000),
    eligibility: section,
    benefits: section,
    howToApply: section,
    ...overrides,
  });
}
