import { act, cleanupAsync, waitFor } from '@testing-library/react-native';

import { changeSavedItem } from '@/hooks/saved/savedActions';
import { useQueuedChangeCount } from '@/hooks/saved/useQueuedChangeCount';
import { useReminderSync } from '@/hooks/saved/useReminderSync';
import { useSavedEntries } from '@/hooks/saved/useSavedEntries';
import { useSaveQueueReplay } from '@/hooks/saved/useSaveQueueReplay';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';

import { renderHookWithProviders } from './renderWithProviders';
import { resetStores } from './resetStores';

function useSavedFeature() {
  useSaveQueueReplay();
  useReminderSync();
  return { ...useSavedEntries(), queuedChangeCount: useQueuedChangeCount() };
}

async function launchSavedFeature(options) {
  const { result, services, server } = await renderHookWithProviders(useSavedFeature, options);
  await waitFor(() => expect(result.current.status).not.toBe('loading'));

  return {
    result,
    services,
    server,
    listTitles: () => result.current.entries.map(({ opportunity }) => opportunity.title),
    listWrites: () => server.requests.filter(({ method }) => !['GET', 'HEAD'].includes(method)),
    waitUntilSent: () => waitFor(() => expect(result.current.queuedChangeCount).toBe(0)),
    async restart() {
      // The query persister writes in a timer callback.
      await act(() => new Promise((resolve) => setTimeout(resolve)));
      await cleanupAsync();
      await resetStores();
      return launchSavedFeature({ services });
    },
  };
}

/** Runs the saved list, its queue and its reminders for `user-a`, with no screen. */
export function renderSaved({ opportunities = [], savedItems = [], services = {} } = {}) {
  const routes = createSavedItemRoutes({ opportunities, savedItems });
  return launchSavedFeature({ routes, services, signedInAs: 'user-a' });
}

export async function makeChange(type, opportunity) {
  await act(async () => changeSavedItem(type, opportunity));
}
