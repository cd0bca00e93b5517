import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { EmptyState, PagedList, type IconName } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PagedList as PagedQuery } from '@/hooks/data/usePagedQuery';
import { invalidateModeration } from '@/hooks/moderation/moderationQueries';

import { ModerationSkeleton } from './ModerationSkeleton';

interface ModerationListProps<TItem> {
  list: PagedQuery<TItem>;
  renderItem: (item: TItem) => ReactElement;
  emptyIcon: IconName;
  emptyTitle: string;
  emptyMessage: string;
}

export function ModerationList<TItem extends { id: string }>({
  list,
  renderItem,
  emptyIcon,
  emptyTitle,
  emptyMessage,
}: ModerationListProps<TItem>): ReactElement {
  const { t } = useTranslation('moderation');
  const isReady = list.status === 'ready';

  function refresh(): void {
    void list.refresh();
    void invalidateModeration('counts');
  }

  return (
    <PagedList
      data={list.items}
      paging={{ ...list, refresh }}
      keyExtractor={(item) => item.id}
      // The key stops a recycled row from keeping another item's open sheet or typed reason.
      renderItem={({ item }) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
      ListHeaderComponent={
        isReady ? <OfflineBanner updatedAt={list.updatedAt} style={styles.banner} /> : null
      }
      ListEmptyComponent={
        isReady ? (
          <EmptyState
            icon={emptyIcon}
            title={emptyTitle}
            message={emptyMessage}
            secondaryAction={{ label: t('checkAgain'), onPress: refresh }}
          />
        ) : (
          <QueryFallback
            status={list.status}
            error={list.error}
            onRetry={list.retry}
            skeleton={<ModerationSkeleton />}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
