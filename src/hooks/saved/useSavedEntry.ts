import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import { applySavedChanges, type SavedEntry } from '@/offline/savedEntries';
import { selectChanges, useSaveQueue } from '@/offline/saveQueue';
import { useUserId } from '@/stores/session';

import { getSavedListOptions } from '@/offline/savedItemsQuery';

/** One saved entry with its queued changes applied. Changes to other entries cause no render. */
export function useSavedEntry(opportunityId: string): SavedEntry | undefined {
  const userId = useUserId();
  const { data: serverEntries = [] } = useQuery({
    ...getSavedListOptions(userId),
    // Cards mount all the time while a list scrolls.
    refetchOnMount: false,
    retryOnMount: false,
    select: ({ entries }) => entries.filter(({ opportunity }) => opportunity.id === opportunityId),
  });
  const changes = useSaveQueue(
    useShallow((state) =>
      selectChanges(state, userId).filter(({ opportunity }) => opportunity.id === opportunityId),
    ),
  );
  return applySavedChanges(serverEntries, changes)[0];
}
