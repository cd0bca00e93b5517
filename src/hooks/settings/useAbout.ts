import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAbout, type About } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { getPublicQueryKey } from '@/api/queryKeys';

export function useAbout(): UseQueryResult<About> {
  return useQuery({
    queryKey: getPublicQueryKey('about'),
    queryFn: async ({ signal }) => (await getAbout({ signal })).data,
    staleTime: STALE_TIME_MS.static,
  });
}
