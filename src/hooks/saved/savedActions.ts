import { randomUUID } from 'expo-crypto';

import type { OpportunitySummary } from '@/api/generated';
import { SavedOpportunityListSchema } from '@/api/generated/schemas.gen';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/locales';
import { getIsOffline } from '@/offline/connectivity';
import { useOpportunityCache } from '@/offline/opportunityCache';
import {
  applySavedChanges,
  hasFullText,
  type SavedChange,
  type SavedCopy,
  type SavedEntry,
} from '@/offline/savedEntries';
import { enqueueChange, selectChanges, useSaveQueue } from '@/offline/saveQueue';
import { useSessionStore } from '@/stores/session';
import { showToast, type ToastOptions } from '@/utils/toast';

import { getSavedListOptions, type SavedList } from '@/offline/savedItemsQuery';

const MAX_SAVED_ITEM_COUNT = SavedOpportunityListSchema.properties.items.maxItems;

/** Cards have no full text, so it comes from the opportunity cache. */
function buildSavedCopy(opportunity: OpportunitySummary): SavedCopy {
  if (hasFullText(opportunity)) return opportunity;
  const cachedCopy = useOpportunityCache.getState().entries.get(opportunity.id)?.opportunity;
  return cachedCopy ?? { availability: 'open', ...opportunity };
}

function getSavedEntries(userId: string): SavedEntry[] {
  const list = queryClient.getQueryData<SavedList>(getSavedListOptions(userId).queryKey);
  return applySavedChanges(list?.entries ?? [], selectChanges(useSaveQueue.getState(), userId));
}

export function findSavedEntry(userId: string, opportunityId: string): SavedEntry | undefined {
  return getSavedEntries(userId).find(({ opportunity }) => opportunity.id === opportunityId);
}

function exceedsLimit(userId: string, change: SavedChange): boolean {
  const entries = getSavedEntries(userId);
  const nextCount = applySavedChanges(entries, [change]).length;
  return nextCount > entries.length && nextCount > MAX_SAVED_ITEM_COUNT;
}

/** Shows the change at once and queues it. Returns false when it was not accepted. */
export function changeSavedItem(
  type: SavedChange['type'],
  opportunity: OpportunitySummary,
  toastAction?: ToastOptions['action'],
): boolean {
  const { userId } = useSessionStore.getState();
  if (userId === null) return false;
  const change = { id: randomUUID(), type, opportunity: buildSavedCopy(opportunity) };
  if (exceedsLimit(userId, change)) {
    const message = i18n.t('saved:toasts.limit', { limit: MAX_SAVED_ITEM_COUNT });
    showToast({ message, tone: 'warning' });
    return false;
  }

  void enqueueChange(userId, change).then((isStored) => {
    if (isStored || !getIsOffline()) return;
    showToast({ message: i18n.t('saved:toasts.storageFull'), tone: 'danger' });
  });
  if (getIsOffline()) {
    showToast({ message: i18n.t(`saved:toasts.offline.${type}`), action: toastAction });
  } else if (toastAction) {
    showToast({ message: i18n.t('saved:toasts.removed'), action: toastAction });
  }
  return true;
}

/** Unsaves `entry` and offers Undo, which also restores its applied mark. */
export function removeSavedEntry({ opportunity, isApplied }: SavedEntry): void {
  const { userId } = useSessionStore.getState();
  changeSavedItem('unsave', opportunity, {
    label: i18n.t('common:actions.undo'),
    onPress: () => {
      if (useSessionStore.getState().userId !== userId) return;
      changeSavedItem(isApplied ? 'markApplied' : 'save', opportunity);
    },
  });
}
