import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import type { OpportunitySummary } from '@/api/generated';
import { OpportunityListCard } from '@/components/opportunities/OpportunityListCard';
import { PagedList } from '@/components/ui';
import { useFeed } from '@/hooks/opportunities/useFeed';
import { toOpportunityFilters, type FeedFilters } from '@/stores/filters';

import { FeedEmptyState } from './FeedEmptyState';
import { FeedListHeader } from './FeedListHeader';

export function FeedList({ filters }: { filters: FeedFilters }): ReactElement {
  const feed = useFeed(toOpportunityFilters(filters));
  const listRef = useRef<FlashListRef<OpportunitySummary>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <PagedList
      ref={listRef}
      testID="feed-list"
      data={feed.items}
      paging={feed}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OpportunityListCard opportunity={item} />}
      ListHeaderComponent={
        feed.status === 'ready' ? (
          <FeedListHeader filters={filters} itemCount={feed.items.length} />
        ) : null
      }
      ListEmptyComponent={<FeedEmptyState feed={feed} filters={filters} />}
    />
  );
}
