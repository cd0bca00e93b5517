import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { resetPin, setPin, verifyPin } from '@/api/generated';
import { useServices } from '@/contexts/ServicesContext';
import { authorizeInBrowser } from '@/hooks/auth/authorizeInBrowser';
import { invalidateCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useUserId } from '@/stores/session';

import { removePinLock } from './pinLockStorage';

// Each mutation resolves to a PIN token. `gcTime: 0` drops the PIN and the token from the mutation
// cache as soon as the screen closes.

interface NewPin {
  pin: string;
  /** Required once a PIN exists. */
  pinToken?: string;
}

export function useVerifyPin(): UseMutationResult<string, Error, string> {
  return useMutation({
    mutationFn: async (pin) => (await verifyPin({ body: { pin } })).data.pinToken,
    gcTime: 0,
  });
}

export function useSetPin(): UseMutationResult<string, Error, NewPin> {
  const userId = useUserId();

  return useMutation({
    mutationFn: async ({ pin, pinToken }) =>
      (await setPin({ body: { pin }, headers: { 'X-Pin-Token': pinToken } })).data.pinToken,
    onSuccess: async () => {
      void invalidateCurrentUser();
      if (userId !== null) await removePinLock(userId);
    },
    gcTime: 0,
  });
}

/** Resolves to null when the user cancels the sign-in. */
export function useResetPin(): UseMutationResult<string | null, Error, void> {
  const { authBrowser } = useServices();

  return useMutation({
    mutationFn: async () => {
      const grant = await authorizeInBrowser(authBrowser, { max_age: '0' });
      return grant === null ? null : (await resetPin({ body: grant })).data.pinToken;
    },
    gcTime: 0,
  });
}
