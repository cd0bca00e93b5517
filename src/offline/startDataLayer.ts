import { configureApiClient } from '@/api/configureApiClient';
import { queryClient } from '@/api/queryClient';
import type { TokenStorage } from '@/services/tokenStorage';
import { restoreSession, useSessionStore } from '@/stores/session';

import { resetConnectivity, startConnectivityMonitor } from './connectivity';
import { restoreOpportunityHead, unloadOpportunityCache } from './opportunityCache';
import { startQueryPersistence } from './queryPersistence';
import { cancelOpportunitySync } from './syncOpportunities';

interface DataLayer {
  /** Resolves, without a request, when the session and the first cards are in memory. */
  restoration: Promise<unknown>;
  /** Stops every listener and discards the in-memory state. */
  stop: () => void;
}

export function startDataLayer(apiBaseUrl: string, tokenStorage: TokenStorage): DataLayer {
  configureApiClient(apiBaseUrl);
  const stopConnectivityMonitor = startConnectivityMonitor(apiBaseUrl);
  const stopQueryPersistence = startQueryPersistence(queryClient);

  return {
    restoration: Promise.all([restoreSession(tokenStorage), restoreOpportunityHead()]),
    stop: () => {
      stopQueryPersistence();
      stopConnectivityMonitor();
      // Leaving the offline state starts a sync, so the sync is cancelled after it.
      resetConnectivity();
      cancelOpportunitySync();
      queryClient.clear();
      unloadOpportunityCache();
      useSessionStore.setState(useSessionStore.getInitialState());
    },
  };
}
