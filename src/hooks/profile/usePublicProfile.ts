import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorStatus } from '@/api/ApiError';
import { getPublicProfile, type PublicProfile } from '@/api/generated';
import { parsePublicCode } from '@/utils/publicCodes';

async function fetchPublicProfile(
  publicCode: string,
  signal: AbortSignal,
): Promise<PublicProfile | null> {
  try {
    return (await getPublicProfile({ path: { publicCode }, signal })).data;
  } catch (error) {
    if (hasErrorStatus(error, 404)) return null;
    throw error;
  }
}

/** `data` is null for an unknown code. Nothing is cached: the owner can hide a field at any time. */
export function usePublicProfile(codeText: string): UseQueryResult<PublicProfile | null> {
  const publicCode = parsePublicCode(codeText);
  return useQuery({
    queryKey: ['publicProfile', publicCode],
    queryFn: ({ signal }) => (publicCode === null ? null : fetchPublicProfile(publicCode, signal)),
    staleTime: 0,
    gcTime: 0,
  });
}
