import type { OpportunityStatus, SubmissionSummary } from '@/api/generated';
import { useToday } from '@/hooks/dates/useToday';
import { isOpen } from '@/utils/dates';

export type DisplayStatus = OpportunityStatus | 'removed';

/** A live listing shows as archived from its deadline, without waiting for the daily job. */
export function useDisplayStatus({
  status,
  archiveReason,
  deadline,
}: SubmissionSummary): DisplayStatus {
  const today = useToday();
  if (archiveReason === 'fake') return 'removed';
  return status === 'live' && !isOpen(deadline, today) ? 'archived' : status;
}
