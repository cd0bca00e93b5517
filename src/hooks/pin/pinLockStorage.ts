import { z } from 'zod';

import { getAccountStorageKey } from '@/stores/accountStorage';
import { readJson, removeKeys, writeJson } from '@/utils/storage';

const pinLockSchema = z.object({ startMs: z.number(), endMs: z.number() });

/** Both times are on the phone's clock. The server enforces the lock; this only displays it. */
export type PinLock = z.infer<typeof pinLockSchema>;

function getPinLockKey(userId: string): string {
  return getAccountStorageKey(userId, 'pinLock');
}

export function readPinLock(userId: string): Promise<PinLock | null> {
  return readJson(getPinLockKey(userId), pinLockSchema);
}

export function writePinLock(userId: string, lock: PinLock): Promise<boolean> {
  return writeJson(getPinLockKey(userId), lock);
}

export function removePinLock(userId: string): Promise<void> {
  return removeKeys([getPinLockKey(userId)]);
}

/** Zero also when the clock was set back, which would otherwise prolong the lock. */
export function getRemainingLockSeconds({ startMs, endMs }: PinLock, nowMs: number): number {
  return nowMs < startMs ? 0 : Math.max(0, Math.ceil((endMs - nowMs) / 1000));
}
