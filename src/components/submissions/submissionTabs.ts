import type { OpportunityStatus, SubmissionCounts } from '@/api/generated';

export const TAB_STATUSES = {
  all: ['pending', 'live', 'rejected', 'withdrawn', 'archived'],
  pending: ['pending'],
  live: ['live'],
  rejected: ['rejected'],
  closed: ['withdrawn', 'archived'],
} satisfies Record<string, OpportunityStatus[]>;

export type SubmissionTab = keyof typeof TAB_STATUSES;

export const SUBMISSION_TABS = Object.keys(TAB_STATUSES) as SubmissionTab[];

export function getTabCount(counts: SubmissionCounts, tab: SubmissionTab): number {
  return TAB_STATUSES[tab].reduce((total, status) => total + counts[status], 0);
}
