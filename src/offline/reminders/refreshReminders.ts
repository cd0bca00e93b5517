import { queryClient } from '@/api/queryClient';
import { getActiveLanguage } from '@/locales';
import { applySavedChanges } from '@/offline/savedEntries';
import { getSavedListOptions } from '@/offline/savedItemsQuery';
import { loadSaveQueue, selectChanges, useSaveQueue } from '@/offline/saveQueue';
import type { LocalNotifications } from '@/services/localNotifications';
import { useReminderSettings } from '@/stores/reminderSettings';
import { useSessionStore } from '@/stores/session';

import { planReminders } from './planReminders';
import { syncReminders } from './syncReminders';

/** Downloads the saved list and plans its reminders. Unlike `useReminderSync`, needs no screen. */
export async function refreshReminders(
  localNotifications: LocalNotifications,
  userId: string,
): Promise<void> {
  const options = getSavedListOptions(userId);
  // The first fetch of a persisted query returns its stored value; only the next one downloads.
  await Promise.all([queryClient.ensureQueryData(options), loadSaveQueue(userId)]);
  const list = await queryClient.fetchQuery({ ...options, staleTime: 0 });
  const hasSessionEnded = useSessionStore.getState().userId !== userId;
  if (hasSessionEnded || !useReminderSettings.getState().isEnabled) return;

  const entries = applySavedChanges(list.entries, selectChanges(useSaveQueue.getState(), userId));
  await syncReminders(localNotifications, planReminders(entries, Date.now(), getActiveLanguage()));
}
