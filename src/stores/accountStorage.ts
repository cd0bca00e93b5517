import { listKeys, removeKeys } from '@/utils/storage';

/** Every AsyncStorage key under this prefix is erased when a session ends. */
export const ACCOUNT_STORAGE_PREFIX = 'account:';

export function getAccountStorageKey(userId: string, name: string): string {
  return `${ACCOUNT_STORAGE_PREFIX}${userId}:${name}`;
}

export async function eraseAccountStorage(): Promise<void> {
  await removeKeys(await listKeys(ACCOUNT_STORAGE_PREFIX));
}
