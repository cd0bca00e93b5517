import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import { deleteMe } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { endSession } from '@/stores/session';

import { invalidateCurrentUser } from './useCurrentUser';

async function deleteAccount(pinToken: string | undefined): Promise<void> {
  await deleteMe({ headers: { 'X-Pin-Token': pinToken } });
  await endSession('signOut');
}

/** The mutation's variable is the PIN token, or undefined for an account without a PIN. */
export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, string | undefined> {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: onDeleted,
    onError: (error) => {
      showErrorToast(error, { namespace: 'pin' });
      // A PIN may have been set on another phone since `hasPin` was cached.
      if (hasErrorCode(error, 'pin_required')) void invalidateCurrentUser();
    },
  });
}
