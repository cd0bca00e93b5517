import {
  approveOpportunity,
  rejectOpportunity,
  type OpportunityRejection,
  type OpportunityReview,
} from '@/api/generated';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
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

export async function approveReview({ id, version }: OpportunityReview): Promise<void> {
  await sendDecision(id, approveOpportunity({ path: { id }, body: { version } }));
  invalidateOpportunities();
}

export function rejectReview(
  { id, version }: OpportunityReview,
  rejection: Omit<OpportunityRejection, 'version'>,
): Promise<void> {
  return sendDecision(id, rejectOpportunity({ path: { id }, body: { version, ...rejection } }));
}
