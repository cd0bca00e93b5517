import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { hasErrorStatus } from '@/api/ApiError';
import type { OpportunityReview } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { invalidateCurrentUser } from '@/hooks/auth/useCurrentUser';
import type { Page } from '@/hooks/data/usePagedQuery';
import { invalidateOpportunities } from '@/hooks/opportunities/invalidateOpportunities';
import { invalidateOrganizations } from '@/hooks/organizations/organizationQueries';
import { invalidateSubmissions } from '@/hooks/submissions/submissionQueries';
import { useSessionStore } from '@/stores/session';

type QueuePages = InfiniteData<Page<OpportunityReview>>;

export function getModerationQueryKey(...parts: unknown[]): QueryKey {
  return getAccountQueryKey(useSessionStore.getState().userId, 'moderation', ...parts);
}

export function invalidateModeration(...parts: unknown[]): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getModerationQueryKey(...parts) });
}

export function findQueuedReview(id: string): OpportunityReview | undefined {
  const queue = queryClient.getQueryData<QueuePages>(getModerationQueryKey('queue'));
  return queue?.pages.flatMap((page) => page.items).find((review) => review.id === id);
}

/** Saves downloading every page of the queue again after each decision. */
export function removeQueuedReview(id: string): void {
  queryClient.setQueryData<QueuePages>(
    getModerationQueryKey('queue'),
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({
          ...page,
          items: page.items.filter((review) => review.id !== id),
        })),
      },
  );
}

/** Returns the response body. A 403 (revoked role) or a 409 reloads the data that is outdated. */
export async function readModerationResponse<TData>(
  request: Promise<{ data: TData }>,
): Promise<TData> {
  try {
    return (await request).data;
  } catch (error) {
    if (hasErrorStatus(error, 403)) void invalidateCurrentUser();
    if (hasErrorStatus(error, 409)) void invalidateModeration();
    throw error;
  }
}

/** Awaits a moderator's change and refreshes every view that it can affect. */
export async function applyModerationChange(request: Promise<{ data: unknown }>): Promise<void> {
  await readModerationResponse(request);
  invalidateOpportunities();
  void invalidateOrganizations();
  void invalidateSubmissions();
  await invalidateModeration();
}
