import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Divider, EmptyState, PagedList, Screen, ScrollScreen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useNotifications } from '@/hooks/notifications/useNotifications';

import { NotificationListSkeleton } from './NotificationListSkeleton';
import { NotificationRow } from './NotificationRow';
import { UnreadBar } from './UnreadBar';

export function NotificationList({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation('notifications');
  const notifications = useNotifications();
  const { items, status, error, retry, refresh, isRefreshing, updatedAt } = notifications;
  const [newestItem] = items;

  if (status !== 'ready') {
    return (
      <ScrollScreen header={header}>
        <QueryFallback
          status={status}
          error={error}
          onRetry={retry}
          skeleton={<NotificationListSkeleton />}
        />
      </ScrollScreen>
    );
  }
  if (!newestItem) {
    return (
      <ScrollScreen header={header} onRefresh={refresh} isRefreshing={isRefreshing}>
        <OfflineBanner updatedAt={updatedAt} />
        <EmptyState
          icon="notifications"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.navigate('/settings/alerts') }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <PagedList
        data={items}
        paging={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
            <UnreadBar newestId={newestItem.id} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 0 },
  listHeader: { paddingHorizontal: spacing.lg },
  banner: { marginBottom: spacing.sm },
});
