import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NotificationItem } from '@/api/generated';
import type { NotificationText } from '@/api/notificationContent';
import { IconTile, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { getEventAppearance } from './eventAppearances';

export const NOTIFICATION_ICON_SIZE = 44;

interface NotificationSummaryProps extends NotificationText {
  event: NotificationItem['event'];
  time: string;
  isUnread: boolean;
}

export function NotificationSummary({
  event,
  title,
  body,
  time,
  isUnread,
}: NotificationSummaryProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.summary}>
      <View>
        <IconTile {...getEventAppearance(event)} size={NOTIFICATION_ICON_SIZE} />
        {isUnread && <View style={styles.unreadDot} />}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" weight={isUnread ? 'bold' : 'medium'}>
          {title}
        </Text>
        <Text variant="secondary" color={isUnread ? 'text' : 'textSecondary'}>
          {body}
        </Text>
        <Text variant="caption" color={isUnread ? 'accent' : 'textSecondary'}>
          {time}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  unreadDot: {
    position: 'absolute',
    top: -3,
    end: -3,
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
