import { z } from 'zod';
import { create } from 'zustand';

import { readJson, removeKeys, writeJson } from '@/utils/storage';

import { storedSummarySchema } from './opportunitySchemas';
import { fitToBudget, SAVED_CHANGE_TYPES, type SavedChange, type SavedCopy } from './savedEntries';
import { SAVE_QUEUE_BUDGET_BYTES } from './storageBudgets';

const queueSchema = z.array(
  z.object({
    id: z.string(),
    type: z.enum(SAVED_CHANGE_TYPES),
    opportunity: z.custom<SavedCopy>((value) => storedSummarySchema.safeParse(value).success),
  }),
);

/** Unsent changes, oldest first, by user id. An account is absent until its queue has been read. */
type SaveQueueState = Partial<Record<string, SavedChange[]>>;

export const useSaveQueue = create<SaveQueueState>(() => ({}));

const NO_CHANGES: SavedChange[] = [];

/** Not an account storage key: the queue has to outlive an expired session. */
function getQueueKey(userId: string): string {
  return `saveQueue:${userId}`;
}

export function selectChanges(state: SaveQueueState, userId: string | null): SavedChange[] {
  return userId === null ? NO_CHANGES : (state[userId] ?? NO_CHANGES);
}

function isQueueLoaded(userId: string): boolean {
  return useSaveQueue.getState()[userId] !== undefined;
}

export async function loadSaveQueue(userId: string): Promise<void> {
  const changes = await readJson(getQueueKey(userId), queueSchema);
  if (!isQueueLoaded(userId)) useSaveQueue.setState({ [userId]: changes ?? [] });
}

/** Returns whether the new queue reached the disk. */
async function updateQueue(
  userId: string,
  computeChanges: (changes: SavedChange[]) => SavedChange[],
): Promise<boolean> {
  if (!isQueueLoaded(userId)) await loadSaveQueue(userId);
  const changes = computeChanges(selectChanges(useSaveQueue.getState(), userId));
  useSaveQueue.setState({ [userId]: changes });
  if (changes.length > 0) return writeJson(getQueueKey(userId), changes);
  await removeKeys([getQueueKey(userId)]);
  return true;
}

/** Returns false when the disk is full: `change` is then kept until the app closes. */
export function enqueueChange(userId: string, change: SavedChange): Promise<boolean> {
  return updateQueue(userId, (changes) =>
    fitToBudget([...changes, change], SAVE_QUEUE_BUDGET_BYTES),
  );
}

export async function dequeueChange(userId: string, changeId: string): Promise<void> {
  await updateQueue(userId, (changes) => changes.filter(({ id }) => id !== changeId));
}

export async function eraseSaveQueue(userId: string): Promise<void> {
  await updateQueue(userId, () => []);
}
