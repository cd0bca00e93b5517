import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { NotificationItem } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { getAccountQueryKey } from '@/api/queryKeys';
import type { Page } from '@/hooks/data/usePagedQuery';
import { enqueueRead, sendPendingReads } from '@/offline/pendingReads';
import { useSessionStore } from '@/stores/session';

export function getNotificationListKey(userId: string | null): QueryKey {
  return getAccountQueryKey(userId, 'notifications');
}

export function getUnreadCountKey(userId: string | null): QueryKey {
  return getAccountQueryKey(userId, 'unreadCount');
}

/** Ignores a count that arrives after its session has ended. */
export function setUnreadCount(userId: string | null, unreadCount: number): void {
  if (useSessionStore.getState().userId !== userId) return;
  queryClient.setQueryData(getUnreadCountKey(userId), unreadCount);
}

export function markCachedItemsRead(
  userId: string | null,
  isMatch: (item: NotificationItem) => boolean,
): void {
  const queryKey = getNotificationListKey(userId);
  queryClient.setQueryData<InfiniteData<Page<NotificationItem>>>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map((item) => (isMatch(item) ? { ...item, read: true } : item)),
        })),
      },
    // The offline banner shows this time as that of the last download.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

/** After a failure the reads stay on disk, and the next fetch of the count or list sends them. */
export async function flushPendingReads(userId: string | null): Promise<void> {
  try {
    const unreadCount = await sendPendingReads();
    if (unreadCount !== null) setUnreadCount(userId, unreadCount);
  } catch {
    await queryClient.invalidateQueries({
      queryKey: getUnreadCountKey(userId),
      refetchType: 'none',
    });
  }
}

/** Takes effect at once, also offline. */
export async function markNotificationRead(notificationId: string): Promise<void> {
  const { userId } = useSessionStore.getState();
  if (userId === null) return;
  markCachedItemsRead(userId, ({ id }) => id === notificationId);
  queryClient.setQueryData<number>(getUnreadCountKey(userId), (count) => count && count - 1);
  await enqueueRead(userId, notificationId);
  await flushPendingReads(userId);
}
