import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { getNotificationPreferences, type NotificationPreferences } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import { useUserId } from '@/stores/session';

export function getAlertPreferencesQuery(
  userId: string | null,
): UseQueryOptions<NotificationPreferences> {
  return {
    queryKey: getAccountQueryKey(userId, 'alertPreferences'),
    queryFn: async ({ signal }) => (await getNotificationPreferences({ signal })).data,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.account,
  };
}

export function useAlertPreferences(): UseQueryResult<NotificationPreferences> {
  return useQuery(getAlertPreferencesQuery(useUserId()));
}
