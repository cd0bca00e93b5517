import { z } from 'zod';

import type { NotificationItem, NotificationUpdate } from '@/api/generated';
import { getAccountStorageKey } from '@/stores/accountStorage';
import { readJson, writeJson } from '@/utils/storage';

// The server repeats only the items of the few minutes before a checkpoint, 20 at a time.
const MAX_DELIVERED_ID_COUNT = 100;

const deliveryLogSchema = z.object({ checkpoint: z.string(), deliveredIds: z.array(z.string()) });

function getStorageKey(userId: string): string {
  return getAccountStorageKey(userId, 'notificationDeliveries');
}

export async function readCheckpoint(userId: string): Promise<string | undefined> {
  return (await readJson(getStorageKey(userId), deliveryLogSchema))?.checkpoint;
}

/** Stores the update's checkpoint and returns its undelivered items. Calls must not overlap. */
export async function recordDelivery(
  userId: string,
  { items, checkpoint }: NotificationUpdate,
): Promise<NotificationItem[]> {
  const log = await readJson(getStorageKey(userId), deliveryLogSchema);
  const previousIds = log?.deliveredIds ?? [];
  const newItems = items.filter(({ id }) => !previousIds.includes(id));
  const deliveredIds = [...newItems.map(({ id }) => id), ...previousIds];
  await writeJson(getStorageKey(userId), {
    checkpoint,
    deliveredIds: deliveredIds.slice(0, MAX_DELIVERED_ID_COUNT),
  });
  return newItems;
}
