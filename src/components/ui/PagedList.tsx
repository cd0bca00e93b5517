import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { contentStyles } from './contentStyles';
import { ListSeparator } from './ListSeparator';
import { PagedListFooter } from './PagedListFooter';
import { useRefreshControl } from './useRefreshControl';

interface Paging {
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
  // A list under another screen can measure zero high, and would then reach its end on every page.
  const isFocused = useIsFocused();
  const isRefreshing = paging?.isRefreshing ?? listProps.refreshing ?? false;
  const onRefresh = paging?.refresh ?? listProps.onRefresh ?? undefined;
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ItemSeparatorComponent={ListSeparator}
      onEndReached={isFocused ? paging?.loadMore : undefined}
      onEndReachedThreshold={0.6}
      refreshControl={refreshControl}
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
