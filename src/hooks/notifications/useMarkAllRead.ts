import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { markAllNotificationsRead, type UnreadCount } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { useUserId } from '@/stores/session';

import { markCachedItemsRead, setUnreadCount } from './notificationCache';

/** Takes the id of the newest notification on screen; later ones stay unread. */
export function useMarkAllRead(): UseMutationResult<UnreadCount, Error, string> {
  const userId = useUserId();

  return useMutation({
    mutationFn: async (upToId) => (await markAllNotificationsRead({ body: { upToId } })).data,
    onSuccess: ({ unreadCount }, upToId) => {
      markCachedItemsRead(userId, ({ id }) => Number(id) <= Number(upToId));
      setUnreadCount(userId, unreadCount);
    },
    onError: (error) => showErrorToast(error),
  });
}
