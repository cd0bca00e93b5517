import { isTransientError } from '@/api/ApiError';
import { revokeSessionByToken } from '@/api/generated';
import { getAccountStorageKey } from '@/stores/accountStorage';
import { listKeys, readText, removeKeys, writeTexts } from '@/utils/storage';

// A revocation token can only end its session, so it may stay on the phone after a sign-out that
// did not reach the server. The session token never does.

const PENDING_KEY_PREFIX = 'pendingRevocation:';

function getRevocationTokenKey(userId: string): string {
  return getAccountStorageKey(userId, 'revocationToken');
}

export async function storeRevocationToken(userId: string, token: string): Promise<void> {
  await writeTexts([[getRevocationTokenKey(userId), token]]);
}

/** Moves the token out of the account's storage. Call before `endSession` erases that. */
export async function enqueueRevocation(userId: string): Promise<void> {
  const token = await readText(getRevocationTokenKey(userId));
  if (token !== null) await writeTexts([[`${PENDING_KEY_PREFIX}${Date.now()}`, token]]);
}

/** Sends the queued revocations and keeps those that can succeed later. Never rejects. */
export async function sendPendingRevocations(): Promise<void> {
  for (const key of await listKeys(PENDING_KEY_PREFIX)) {
    const revocationToken = await readText(key);
    if (revocationToken === null) continue;
    try {
      await revokeSessionByToken({ body: { revocationToken } });
    } catch (error) {
      if (isTransientError(error)) return;
    }
    await removeKeys([key]);
  }
}
