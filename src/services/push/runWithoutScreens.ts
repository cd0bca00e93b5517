import { configureApiClient } from '@/api/configureApiClient';
import { queryClient } from '@/api/queryClient';
import { startQueryPersistence } from '@/offline/queryPersistence';
import { usePreferencesStore } from '@/stores/preferences';
import { useReminderSettings } from '@/stores/reminderSettings';
import { restoreSession } from '@/stores/session';

import type { TokenStorage } from '../tokenStorage';

/** Runs `task` in a process that the system started without the screens, which load this state. */
export async function runWithoutScreens(
  apiUrl: string,
  tokenStorage: TokenStorage,
  task: () => Promise<void>,
): Promise<void> {
  configureApiClient(apiUrl);
  await Promise.all([
    restoreSession(tokenStorage),
    usePreferencesStore.persist.rehydrate(),
    useReminderSettings.persist.rehydrate(),
  ]);
  const stopQueryPersistence = startQueryPersistence(queryClient);
  await task().finally(stopQueryPersistence);
}
