import { useQuery } from '@tanstack/react-query';

import { getUnreadCount } from '@/api/generated';
import { STALE_TIME_MS } from '@/api/queryClient';
import { sendPendingReads } from '@/offline/pendingReads';
import { useUserId } from '@/stores/session';

import { getUnreadCountKey } from './notificationCache';

/** Zero while signed out or unknown. Push messages keep it current between fetches. */
export function useUnreadCount(): number {
  const userId = useUserId();
  const { data = 0 } = useQuery({
    queryKey: getUnreadCountKey(userId),
    queryFn: async ({ signal }) =>
      (await sendPendingReads()) ?? (await getUnreadCount({ signal })).data.unreadCount,
    enabled: userId !== null,
    staleTime: STALE_TIME_MS.account,
  });
  return data;
}
