import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getMySubmission, type Submission } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { useUserId } from '@/stores/session';

import { getSubmissionQueryKey } from './submissionQueries';

export function useSubmission(id: string): UseQueryResult<Submission> {
  const userId = useUserId();
  return useQuery({
    queryKey: getSubmissionQueryKey(userId, 'detail', id),
    queryFn: async ({ signal }) => (await getMySubmission({ path: { id }, signal })).data,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.realTime,
  });
}
