import { listNotifications, type NotificationItem } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { type PagedList, usePagedQuery } from '@/hooks/data/usePagedQuery';
import { sendPendingReads } from '@/offline/pendingReads';
import { useUserId } from '@/stores/session';

import { getNotificationListKey, getUnreadCountKey } from './notificationCache';

export function useNotifications(): PagedList<NotificationItem> {
  const userId = useUserId();

  return usePagedQuery({
    queryKey: getNotificationListKey(userId),
    fetchPage: async ({ cursor, signal }) => {
      await sendPendingReads();
      const { data } = await listNotifications({ query: { cursor }, signal });
      if (!cursor) void queryClient.invalidateQueries({ queryKey: getUnreadCountKey(userId) });
      return data;
    },
    enabled: userId !== null,
    // A background poll can report notifications that the stored list lacks.
    staleTime: 0,
  });
}
