import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getModeratedOrganization,
  getModerationCounts,
  getOpportunityReview,
  listModeratedOrganizations,
  listModerationHistory,
  listModerationQueue,
  listReportGroups,
  listSuspensions,
  type HistoryEntry,
  type ModeratedOrganization,
  type ModeratedOrganizationSummary,
  type ModerationCounts,
  type OpportunityReview,
  type ReportGroup,
  type Suspension,
} from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { usePagedQuery, type PagedList } from '@/hooks/data/usePagedQuery';
import { useUserId } from '@/stores/session';

import {
  findQueuedReview,
  getModerationQueryKey,
  readModerationResponse,
  removeQueuedReview,
} from './moderationQueries';
import { useIsModerator } from './useIsModerator';

// Unreviewed text and account records are never written to disk.
const QUERY_OPTIONS = { staleTime: STALE_TIME_MS.realTime, meta: { isPersisted: false } };

export function useModerationCounts(): UseQueryResult<ModerationCounts> {
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: getAccountQueryKey(useUserId(), 'moderation', 'counts'),
    queryFn: ({ signal }) => readModerationResponse(getModerationCounts({ signal })),
    enabled: useIsModerator(),
  });
}

export function useModerationQueue(): PagedList<OpportunityReview> {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('queue'),
    fetchPage: ({ cursor, signal }) =>
      readModerationResponse(listModerationQueue({ query: { cursor }, signal })),
  });
}

/**
 * An item of the loaded queue paints at once and is then reloaded, because earlier decisions
 * change its status, its duplicates and its submitter's record.
 */
export function useOpportunityReview(id: string): UseQueryResult<OpportunityReview> {
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('review', id),
    queryFn: async ({ signal }) => {
      const review = await readModerationResponse(getOpportunityReview({ path: { id }, signal }));
      if (review.status !== 'pending') removeQueuedReview(id);
      return review;
    },
    initialData: () => findQueuedReview(id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

export function useReportGroups(): PagedList<ReportGroup> {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('reports'),
    fetchPage: ({ cursor, signal }) =>
      readModerationResponse(listReportGroups({ query: { cursor }, signal })),
  });
}

export function useModeratedOrganizations(q: string): PagedList<ModeratedOrganizationSummary> {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('organizations', q),
    fetchPage: ({ cursor, signal }) =>
      readModerationResponse(listModeratedOrganizations({ query: { q, cursor }, signal })),
  });
}

export function useModeratedOrganization(id: string): UseQueryResult<ModeratedOrganization> {
  return useQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('organization', id),
    queryFn: ({ signal }) =>
      readModerationResponse(getModeratedOrganization({ path: { id }, signal })),
  });
}

export function useSuspensions(): PagedList<Suspension> {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('suspensions'),
    fetchPage: ({ cursor, signal }) =>
      readModerationResponse(listSuspensions({ query: { cursor }, signal })),
  });
}

export function useModerationHistory(): PagedList<HistoryEntry> {
  return usePagedQuery({
    ...QUERY_OPTIONS,
    queryKey: getModerationQueryKey('history'),
    fetchPage: ({ cursor, signal }) =>
      readModerationResponse(listModerationHistory({ query: { cursor }, signal })),
  });
}
