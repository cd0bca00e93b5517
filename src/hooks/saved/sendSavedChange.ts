import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import {
  clearAppliedMark,
  createSavedItem,
  deleteSavedItem,
  setAppliedMark,
  type SavedOpportunity,
} from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/locales';
import { applySavedChanges, type SavedChange } from '@/offline/savedEntries';
import { dequeueChange } from '@/offline/saveQueue';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/utils/toast';

import { getSavedListOptions, toSavedEntry, updateSavedList } from '@/offline/savedItemsQuery';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Whether the API itself, and not a proxy, has said that the request can never succeed. */
function isRefusal(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.status !== null &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status) &&
    error.code !== 'unexpected_response'
  );
}

async function requestChange(
  { type, opportunity }: SavedChange,
  signal: AbortSignal,
): Promise<SavedOpportunity | null> {
  const path = { opportunityId: opportunity.id };
  switch (type) {
    case 'save':
      return (await createSavedItem({ body: { opportunityId: opportunity.id }, signal })).data;
    case 'markApplied':
      return (await setAppliedMark({ path, signal })).data;
    case 'unmarkApplied':
      await clearAppliedMark({ path, signal });
      return null;
    case 'unsave':
      await deleteSavedItem({ path, signal });
      return null;
  }
}

/** Sends `change` and dequeues it once accepted or refused. Rejects when it should be retried. */
export async function sendSavedChange(
  userId: string,
  change: SavedChange,
  signal: AbortSignal,
): Promise<void> {
  // Without the list, an accepted change would leave the screen when it leaves the queue.
  await queryClient.ensureQueryData(getSavedListOptions(userId));
  if (useSessionStore.getState().userId !== userId) return;

  try {
    const savedItem = await requestChange(change, signal);
    await updateSavedList(userId, (entries) =>
      savedItem
        ? [
            ...entries.filter(({ opportunity }) => opportunity.id !== change.opportunity.id),
            toSavedEntry(savedItem),
          ]
        : applySavedChanges(entries, [change]),
    );
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const reason = getErrorMessage(error, 'saved');
    const message = i18n.t('saved:toasts.refused', { title: change.opportunity.title, reason });
    showToast({ message, tone: 'danger' });
  }
  await dequeueChange(userId, change.id);
}
