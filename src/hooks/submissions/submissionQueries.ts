import type { QueryKey } from '@tanstack/react-query';

import type { Submission } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
import { useSessionStore } from '@/stores/session';

export function getSubmissionQueryKey(userId: string | null, ...parts: unknown[]): QueryKey {
  return getAccountQueryKey(userId, 'submissions', ...parts);
}

export function invalidateSubmissions(): Promise<void> {
  const { userId } = useSessionStore.getState();
  return queryClient.invalidateQueries({ queryKey: getSubmissionQueryKey(userId) });
}

/** Refreshes every view that a change to `submission` affects. */
export function handleSubmissionChange(submission: Submission): void {
  void invalidateSubmissions();
  if (submission.approvedAt !== null) void invalidateOpportunities();
}
