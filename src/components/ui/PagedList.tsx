import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';

import { contentStyles } from './contentStyles';
import { ListSeparator } from './ListSeparator';
import { PagedListFooter } from './PagedListFooter';

export interface Paging {
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  isRefreshing: boolean;
  loadMore: () => void;
  refresh: () => void;
  retry: () => void;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  /** Adds pull to refresh, paging and the paging footer. */
  paging?: Paging;
  ref?: Ref<FlashListRef<Item>>;
}

// FlashList anchors the first visible row by default, which would hide rows added above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** A FlashList with the screen's margins and card spacing. */
export function PagedList<Item>({
  paging,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const isRefreshing = paging?.isRefreshing ?? listProps.refreshing ?? false;
  const onRefresh = paging?.refresh ?? listProps.onRefresh ?? undefined;

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ItemSeparatorComponent={ListSeparator}
      onEndReached={paging?.loadMore}
      onEndReachedThreshold={0.6}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            colors={[colors.primary]}
            tintColor={colors.accent}
          />
        )
      }
      ListFooterComponent={
        paging && (
          <PagedListFooter
            isLoading={paging.isLoadingMore}
            hasFailed={paging.hasLoadMoreFailed}
            onRetry={paging.retry}
          />
        )
      }
      {...listProps}
      contentContainerStyle={StyleSheet.flatten([contentStyles.margins, contentContainerStyle])}
    />
  );
}
