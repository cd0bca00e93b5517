import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { replacePublicCode, type MyProfile } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { useUserId } from '@/stores/session';

import { invalidateMyProfile, storeMyProfile } from './useMyProfile';

/** The mutation's variable is a PIN token. */
export function useReplacePublicCode(): UseMutationResult<MyProfile, Error, string> {
  const userId = useUserId();
  return useMutation({
    mutationFn: async (pinToken) =>
      (await replacePublicCode({ headers: { 'X-Pin-Token': pinToken } })).data,
    onSuccess: (profile) => storeMyProfile(userId, profile),
    onError: (error) => {
      showErrorToast(error, { namespace: 'profile' });
      // The code may have been replaced although the response was lost.
      void invalidateMyProfile();
    },
  });
}
