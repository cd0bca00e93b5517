import type {
  GetNotificationPreferencesData,
  GetNotificationUpdateData,
  GetUnreadCountData,
  ListNotificationsData,
  ListNotificationsResponse,
  MarkAllNotificationsReadData,
  MarkNotificationsReadData,
  NotificationItem,
  NotificationPreferences,
  NotificationUpdate,
  SaveDeviceTokenData,
  SaveNotificationPreferencesData,
  SendAnnouncementData,
  UnreadCount,
} from '@/api/generated';

import { defineRoute, type FakeRoute } from './defineRoute';
import { paginate } from './paginate';

interface NotificationRows {
  /** Newest first. The routes keep this array, so a test can add rows to it. */
  notifications?: NotificationItem[];
  preferences?: Partial<NotificationPreferences>;
}

export function createNotificationRoutes({
  notifications = [],
  preferences,
}: NotificationRows = {}): FakeRoute[] {
  let storedPreferences: NotificationPreferences = {
    categories: [],
    cities: [],
    accountUpdates: true,
    ...preferences,
  };

  function listUnread(): NotificationItem[] {
    return notifications.filter(({ read }) => !read);
  }

  function markRead(isMatch: (item: NotificationItem) => boolean): UnreadCount {
    for (const item of notifications.filter(isMatch)) item.read = true;
    return { unreadCount: listUnread().length };
  }

  return [
    defineRoute<ListNotificationsData, ListNotificationsResponse>(
      'GET',
      '/notifications',
      ({ query }) => paginate(notifications, query),
    ),
    defineRoute<GetUnreadCountData, UnreadCount>('GET', '/notifications/unread-count', () => ({
      unreadCount: listUnread().length,
    })),
    defineRoute<GetNotificationUpdateData, NotificationUpdate>(
      'GET',
      '/notifications/updates',
      () => ({
        items: listUnread(),
        unreadCount: listUnread().length,
        checkpoint: new Date().toISOString(),
      }),
    ),
    defineRoute<MarkNotificationsReadData, UnreadCount>('POST', '/notifications/read', ({ body }) =>
      markRead(({ id }) => body.ids.includes(id)),
    ),
    defineRoute<MarkAllNotificationsReadData, UnreadCount>('POST', '/notifications/read-all', () =>
      markRead(() => true),
    ),
    defineRoute<GetNotificationPreferencesData, NotificationPreferences>(
      'GET',
      '/me/notification-preferences',
      () => storedPreferences,
    ),
    defineRoute<SaveNotificationPreferencesData, NotificationPreferences>(
      'PUT',
      '/me/notification-preferences',
      ({ body }) => {
        storedPreferences = body;
        return storedPreferences;
      },
    ),
    defineRoute<SaveDeviceTokenData, void>('PUT', '/me/device-token', () => undefined),
    defineRoute<SendAnnouncementData, void>('POST', '/moderation/announcements', () => undefined),
  ];
}
