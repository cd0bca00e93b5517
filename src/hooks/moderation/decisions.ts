import {
  approveOpportunity,
  rejectOpportunity,
  type OpportunityRejection,
  type OpportunityReview,
} from '@/api/generated';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';

import {
  invalidateModeration,
  readModerationResponse,
  removeQueuedReview,
} from './moderationQueries';

async function sendDecision(id: string, request: Promise<{ data: unknown }>): Promise<void> {
  await readModerationResponse(request);
  removeQueuedReview(id);
  for (const name of ['counts', 'history', 'reports']) void invalidateModeration(name);
  void invalidateSubmissions();
}

/** The caller refreshes the public lists. */
export function approveReview({ id, version }: OpportunityReview): Promise<void> {
  return sendDecision(id, approveOpportunity({ path: { id }, body: { version } }));
}

export function rejectReview(
  { id, version }: OpportunityReview,
  rejection: Omit<OpportunityRejection, 'version'>,
): Promise<void> {
  return sendDecision(id, rejectOpportunity({ path: { id }, body: { version, ...rejection } }));
}
