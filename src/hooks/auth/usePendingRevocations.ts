import { useEffect } from 'react';

import { onReconnect } from '@/offline/connectivity';
import { sendPendingRevocations } from '@/offline/pendingRevocations';

/** Completes sign-outs that were made offline, at launch and on every reconnection. */
export function usePendingRevocations(): void {
  useEffect(() => {
    void sendPendingRevocations();
    return onReconnect(() => void sendPendingRevocations());
  }, []);
}
