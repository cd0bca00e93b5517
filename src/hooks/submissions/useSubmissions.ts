import { listMySubmissions, type OpportunityStatus, type SubmissionSummary } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { usePagedQuery, type PagedList } from '@/hooks/data/usePagedQuery';
import { useUserId } from '@/stores/session';

import { getSubmissionQueryKey } from './submissionQueries';

interface SubmissionFilters {
  status: OpportunityStatus[];
  organizationId?: string;
}

export function useSubmissions(filters: SubmissionFilters): PagedList<SubmissionSummary> {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: getSubmissionQueryKey(userId, 'list', filters),
    fetchPage: async ({ cursor, signal }) =>
      (await listMySubmissions({ query: { ...filters, cursor }, signal })).data,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.realTime,
  });
}
