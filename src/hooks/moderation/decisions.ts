import { hasErrorStatus } from '@/api/ApiError';
import { approveOpportunity, rejectOpportunity, type OpportunityReview } from '@/api/generated';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';

import {
  invalidateModeration,
  readModerationResponse,
  removeQueuedReview,
} from './moderationQueries';

async function sendDecision(id: string, request: Promise<{ data: unknown }>): Promise<void> {
  try {
    await readModerationResponse(request);
  } catch (error) {
    if (hasErrorStatus(error, 409)) void invalidateModeration();
    throw error;
  }
  removeQueuedReview(id);
  for (const name of ['counts', 'history', 'reports']) void invalidateModeration(name);
  void invalidateSubmissions();
}

export async function approveReview({ id, version }: OpportunityReview): Promise<void> {
  await sendDecision(id, approveOpportunity({ path: { id }, body: { version } }));
  void invalidateOpportunities();
}

export function rejectReview({ id, version }: OpportunityReview, reason: string): Promise<void> {
  return sendDecision(id, rejectOpportunity({ path: { id }, body: { version, reason } }));
}
