import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteSession } from '@/api/generated';
import { enqueueRevocation } from '@/offline/pendingRevocations';
import { endSession, useSessionStore } from '@/stores/session';

// Shorter than the request timeout: the revocation can wait, and the user should not.
const SIGN_OUT_TIMEOUT_MS = 4000;

async function signOut(): Promise<void> {
  const { userId } = useSessionStore.getState();
  if (userId === null) return;
  try {
    await deleteSession({
      timeout: SIGN_OUT_TIMEOUT_MS,
      // 401 means that the session has ended already; it must not be handled as an expiry.
      validateStatus: (status) => status === 204 || status === 401,
    });
  } catch {
    await enqueueRevocation(userId);
  }
  await endSession('signOut');
}

/** Always signs out on this phone. If the server is unreachable, it is told later. */
export function useSignOut(onSignedOut: () => void): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut, onSuccess: onSignedOut });
}
