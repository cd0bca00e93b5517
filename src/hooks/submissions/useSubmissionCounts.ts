import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { countMySubmissions, type SubmissionCounts } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { useUserId } from '@/stores/session';

import { getSubmissionQueryKey } from './submissionQueries';

export function useSubmissionCounts(organizationId?: string): UseQueryResult<SubmissionCounts> {
  const userId = useUserId();
  return useQuery({
    queryKey: getSubmissionQueryKey(userId, 'counts', { organizationId }),
    queryFn: async ({ signal }) =>
      (await countMySubmissions({ query: { organizationId }, signal })).data,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.realTime,
  });
}
