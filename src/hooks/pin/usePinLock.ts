import { useEffect, useState } from 'react';

import { useUserId } from '@/stores/session';

import { getRemainingLockSeconds, readPinLock, writePinLock, type PinLock } from './pinLockStorage';

const TICK_INTERVAL_MS = 1000;

interface PinLockState {
  isLoaded: boolean;
  /** Zero while the PIN is not locked. */
  remainingSeconds: number;
  startLock: (durationSeconds: number) => void;
}

/** The countdown of the PIN lock. It is stored, so it continues after a restart. */
export function usePinLock(): PinLockState {
  const userId = useUserId();
  const [lock, setLock] = useState<PinLock | null>();
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = lock ? getRemainingLockSeconds(lock, nowMs) : 0;
  const isLocked = remainingSeconds > 0;

  useEffect(() => {
    if (userId !== null) void readPinLock(userId).then(setLock);
  }, [userId]);

  useEffect(() => {
    if (!isLocked) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isLocked]);

  function startLock(durationSeconds: number): void {
    const startMs = Date.now();
    const newLock = { startMs, endMs: startMs + durationSeconds * 1000 };
    setNowMs(startMs);
    setLock(newLock);
    if (userId !== null) void writePinLock(userId, newLock);
  }

  return { isLoaded: lock !== undefined, remainingSeconds, startLock };
}
