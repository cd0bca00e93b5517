import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { STALE_TIME_MS } from '@/api/queryClient';
import { onReconnect } from '@/offline/connectivity';
import { useOpportunityCache } from '@/offline/opportunityCache';
import { startOpportunitySync } from '@/offline/syncOpportunities';

function syncIfStale(): void {
  const syncedAt = useOpportunityCache.getState().syncedAt ?? 0;
  if (Date.now() - syncedAt > STALE_TIME_MS.dynamic) startOpportunitySync();
}

/** Syncs the opportunity cache after the first paint, on reconnect and on return to the app. */
export function useOpportunitySync(): void {
  useEffect(() => {
    startOpportunitySync();
    const unsubscribeReconnect = onReconnect(startOpportunitySync);
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) syncIfStale();
    });
    return () => {
      unsubscribeReconnect();
      unsubscribeFocus();
    };
  }, []);
}
