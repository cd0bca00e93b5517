import { useEffect } from 'react';

import { useIsOffline } from '@/hooks/data/useIsOffline';
import { eraseSaveQueue, loadSaveQueue, selectChanges, useSaveQueue } from '@/offline/saveQueue';
import { onSessionEnd, useUserId } from '@/stores/session';

import { sendSavedChange } from './sendSavedChange';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Sends the oldest queued change, with backoff. Dequeuing it starts the next one. */
function startReplay(userId: string): () => void {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendOldestChange(retryDelayMs: number): void {
    const [change] = selectChanges(useSaveQueue.getState(), userId);
    if (!change) return;
    sendSavedChange(userId, change, controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => sendOldestChange(nextDelayMs), retryDelayMs);
    });
  }

  sendOldestChange(FIRST_RETRY_DELAY_MS);
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}

/** Replays the signed-in account's queue, one change at a time. Mount once. */
export function useSaveQueueReplay(): void {
  const userId = useUserId();
  const isOffline = useIsOffline();
  const oldestChangeId = useSaveQueue((state) => selectChanges(state, userId)[0]?.id);

  useEffect(() => {
    if (userId !== null) void loadSaveQueue(userId);
  }, [userId]);

  useEffect(() => {
    if (userId === null || isOffline || oldestChangeId === undefined) return undefined;
    return startReplay(userId);
  }, [userId, isOffline, oldestChangeId]);

  useEffect(
    () =>
      onSessionEnd(async (event) => {
        if (event.reason === 'signOut') await eraseSaveQueue(event.userId);
      }),
    [],
  );
}
