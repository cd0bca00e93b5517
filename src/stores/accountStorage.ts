import { listKeys, removeKeys } from '@/utils/storage';

/** An AsyncStorage key that is erased when the session of `userId` ends. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account:${userId}:${name}`;
}

export async function eraseAccountStorage(userId: string): Promise<void> {
  await removeKeys(await listKeys(getAccountStorageKey(userId, '')));
}
