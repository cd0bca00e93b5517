import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { invalidateModeration } from './moderationQueries';
import { useModerationQueue } from './useModerationQueries';

const PREFETCH_THRESHOLD = 3;

export interface QueueNavigation {
  hasNext: boolean;
  /** Shows the next queued item, or returns to the queue when there is none. */
  openNext: () => void;
}

export function useQueueNavigation(id: string): QueueNavigation {
  const { items, hasMore, isLoadingMore, loadMore } = useModerationQueue();
  const index = items.findIndex((review) => review.id === id);
  // Once another moderator has decided on this item, its successor has its index.
  const [lastIndex, setLastIndex] = useState(0);
  if (index !== -1 && index !== lastIndex) setLastIndex(index);
  const nextIndex = index === -1 ? lastIndex : index + 1;
  const nextReview = items[nextIndex] ?? items.find((review) => review.id !== id);
  const isNearEnd = items.length - nextIndex < PREFETCH_THRESHOLD;

  useEffect(() => {
    if (isNearEnd && hasMore && !isLoadingMore) loadMore();
  }, [isNearEnd, hasMore, isLoadingMore, loadMore]);

  function openNext(): void {
    if (nextReview) {
      router.setParams({ id: nextReview.id });
    } else {
      void invalidateModeration('queue');
      router.dismissTo('/moderation');
    }
  }

  return { hasNext: nextReview !== undefined, openNext };
}
