import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationItem } from '@/api/generated';
import {
  getNotificationPath,
  NOTIFICATIONS_PATH,
  translateNotification,
} from '@/api/notificationContent';
import { Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { markNotificationRead } from '@/hooks/notifications/notificationCache';
import { openNotificationPath } from '@/hooks/notifications/openNotificationPath';
import { createStyles } from '@/hooks/theme/createStyles';
import { formatRelativeTime } from '@/utils/dateFormat';

import { NotificationSummary } from './NotificationSummary';

interface NotificationRowProps {
  notification: NotificationItem;
}

export function NotificationRow({ notification }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const language = useLanguage();
  const { title, body } = translateNotification(notification, language);
  const time = formatRelativeTime(notification.createdAt, language);
  const isUnread = !notification.read;

  function openNotification(): void {
    if (isUnread) void markNotificationRead(notification.id);
    const path = getNotificationPath(notification);
    if (path !== NOTIFICATIONS_PATH) openNotificationPath(path);
  }

  return (
    <Touchable
      aria-label={[title, body, time, ...(isUnread ? [t('unread')] : [])].join(', ')}
      onPress={openNotification}
      style={[styles.row, isUnread && styles.unread]}
    >
      <NotificationSummary
        event={notification.event}
        title={title}
        body={body}
        time={time}
        isUnread={isUnread}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  unread: { backgroundColor: colors.surface },
}));
