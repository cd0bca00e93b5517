import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createSession } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { useServices } from '@/contexts/ServicesContext';
import { sendPendingRevocations, storeRevocationToken } from '@/offline/pendingRevocations';
import type { AuthBrowser } from '@/services/authBrowser';
import { startSession } from '@/stores/session';

import { authorizeInBrowser } from './authorizeInBrowser';
import { getCurrentUserQueryKey } from './useCurrentUser';

type SignInOutcome = 'signedIn' | 'cancelled';

async function signIn(authBrowser: AuthBrowser): Promise<SignInOutcome> {
  // A revocation clears the account's device token, so it must not arrive after the new session's.
  const [grant] = await Promise.all([authorizeInBrowser(authBrowser), sendPendingRevocations()]);
  if (grant === null) return 'cancelled';

  const { token, revocationToken, user } = (await createSession({ body: grant })).data;
  await startSession({ token, userId: user.id });
  queryClient.setQueryData(getCurrentUserQueryKey(user.id), user);
  await storeRevocationToken(user.id, revocationToken);
  return 'signedIn';
}

export function useSignIn(): UseMutationResult<SignInOutcome, Error, void> {
  const { authBrowser } = useServices();
  return useMutation({ mutationFn: () => signIn(authBrowser) });
}
