import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorStatus } from '@/api/ApiError';
import { getMyProfile, type MyProfile } from '@/api/generated';
import { queryClient, STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { useSessionStore, useUserId } from '@/stores/session';

export const FINAL_STEP = 8;

function getProfileQueryKey(userId: string | null): QueryKey {
  return getAccountQueryKey(userId, 'profile');
}

export async function fetchMyProfile(signal?: AbortSignal): Promise<MyProfile | null> {
  try {
    return (await getMyProfile({ signal })).data;
  } catch (error) {
    if (hasErrorStatus(error, 404)) return null;
    throw error;
  }
}

/** `data` is null for an account without a profile, and undefined while signed out. */
export function useMyProfile(): UseQueryResult<MyProfile | null> {
  const userId = useUserId();
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: ({ signal }) => fetchMyProfile(signal),
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.account,
  });
}

export function isProfileComplete(profile: MyProfile | null | undefined): boolean {
  return profile?.completedStep === FINAL_STEP;
}

/** Caches a write's response, unless the session of `userId` ended during the request. */
export async function storeMyProfile(userId: string | null, profile: MyProfile): Promise<void> {
  const queryKey = getProfileQueryKey(userId);
  await queryClient.cancelQueries({ queryKey });
  if (userId === useSessionStore.getState().userId) queryClient.setQueryData(queryKey, profile);
}

export function invalidateMyProfile(): Promise<void> {
  const queryKey = getProfileQueryKey(useSessionStore.getState().userId);
  return queryClient.invalidateQueries({ queryKey });
}
