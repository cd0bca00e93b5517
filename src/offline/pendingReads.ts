import { markNotificationsRead } from '@/api/generated';
import { MarkReadInputSchema } from '@/api/generated/schemas.gen';
import { getAccountStorageKey } from '@/stores/accountStorage';
import { useSessionStore } from '@/stores/session';
import { listKeys, removeKeys, writeTexts } from '@/utils/storage';

// One key per notification id, so concurrent writes cannot overwrite each other.
function getKeyPrefix(userId: string): string {
  return getAccountStorageKey(userId, 'pendingRead:');
}

export async function enqueueRead(userId: string, notificationId: string): Promise<void> {
  await writeTexts([[`${getKeyPrefix(userId)}${notificationId}`, 'true']]);
}

/** Resolves to the server's unread count, or to null when nothing was pending. */
export async function sendPendingReads(): Promise<number | null> {
  const { userId } = useSessionStore.getState();
  if (userId === null) return null;
  const prefix = getKeyPrefix(userId);
  const keys = (await listKeys(prefix)).slice(0, MarkReadInputSchema.properties.ids.maxItems);
  if (keys.length === 0) return null;
  const ids = keys.map((key) => key.slice(prefix.length));
  const { data } = await markNotificationsRead({ body: { ids } });
  await removeKeys(keys);
  return data.unreadCount;
}
