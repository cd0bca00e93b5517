import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import { saveMyProfile, type MyProfile, type ProfileInput } from '@/api/generated';
import { requestPinToken, type PinPurpose } from '@/stores/pinPrompt';
import { useUserId } from '@/stores/session';

import { fetchMyProfile, storeMyProfile } from './useMyProfile';

interface ProfileSave {
  /** Receives the server's current values, so that an edit made on another phone is kept. */
  buildInput: (storedInput: ProfileInput | null) => ProfileInput;
  pinPurpose: PinPurpose;
}

function omitReadOnlyFields(profile: MyProfile): ProfileInput {
  const { publicCode, shareUrl, completedStep, preview, ...input } = profile;
  return input;
}

async function saveProfile({ buildInput, pinPurpose }: ProfileSave): Promise<MyProfile | null> {
  const storedProfile = await fetchMyProfile();
  const body = buildInput(storedProfile && omitReadOnlyFields(storedProfile));
  try {
    return (await saveMyProfile({ body })).data;
  } catch (error) {
    if (!hasErrorCode(error, 'pin_required')) throw error;
  }
  const pinToken = await requestPinToken(pinPurpose);
  if (pinToken === null) return null;
  return (await saveMyProfile({ body, headers: { 'X-Pin-Token': pinToken } })).data;
}

/** Asks for the PIN when the server requires it. The result is null if that prompt is closed. */
export function useSaveProfile(): UseMutationResult<MyProfile | null, Error, ProfileSave> {
  const userId = useUserId();
  return useMutation({
    mutationFn: saveProfile,
    onSuccess: (profile) => profile && storeMyProfile(userId, profile),
  });
}
