import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useMarkAllRead } from '@/hooks/notifications/useMarkAllRead';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

export function UnreadBar({ newestId }: { newestId: string }): ReactElement | null {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const runIfOnline = useOnlineGuard();

  if (count === 0) return null;
  return (
    <View style={styles.bar}>
      <Text variant="label" color="textSecondary">
        {t('unreadCount', { count })}
      </Text>
      <Button
        label={t('markAllRead')}
        icon="done-all"
        variant="text"
        size="small"
        isLoading={markAllRead.isPending}
        onPress={() => runIfOnline(() => markAllRead.mutate(newestId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
