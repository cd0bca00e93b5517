import {
  getNotificationPath,
  NOTIFICATION_ID_PARAMETER,
  NOTIFICATIONS_PATH,
  translateNotification,
} from '@/api/notificationContent';
import { getActiveLanguage, i18n } from '@/locales';

import type { LocalNotification } from '../localNotifications';
import type { PushMessage } from '../pushGateway';

const MAX_SEPARATE_ALERT_COUNT = 3;

/** One alert per notification, oldest first, or a single summary for a burst. */
export function buildTrayAlerts({ notifications, unreadCount }: PushMessage): LocalNotification[] {
  if (notifications.length > MAX_SEPARATE_ALERT_COUNT) {
    return [
      {
        id: 'notification:summary',
        title: i18n.t('notifications:summary.title'),
        body: i18n.t('notifications:summary.body', { count: unreadCount }),
        url: NOTIFICATIONS_PATH,
      },
    ];
  }
  return notifications
    .map((notification) => ({
      ...translateNotification(notification, getActiveLanguage()),
      id: `notification:${notification.id}`,
      url: `${getNotificationPath(notification)}?${NOTIFICATION_ID_PARAMETER}=${notification.id}`,
    }))
    .reverse();
}
