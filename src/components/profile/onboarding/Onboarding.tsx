import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useDraft } from '@/hooks/data/useDraft';
import {
  FINAL_STEP,
  isProfileComplete,
  storeMyProfile,
  useMyProfile,
} from '@/hooks/profile/useMyProfile';
import { useUserId } from '@/stores/session';

import { ProfileFallbackScreen } from '../ProfileFallbackScreen';
import { DoneStep } from './DoneStep';
import { OnboardingSteps } from './OnboardingSteps';
import { DRAFT_NAME, draftSchema } from './steps';

export function Onboarding(): ReactElement {
  const { t } = useTranslation('onboarding');
  const query = useMyProfile();
  const draft = useDraft(DRAFT_NAME, draftSchema);
  const userId = useUserId();
  const isDone = isProfileComplete(query.data);

  const clearDraft = useEffectEvent(draft.clearDraft);
  useEffect(() => {
    if (isDone) void clearDraft();
  }, [isDone]);

  // Setting the PIN completed the profile on the server, so no further request is needed.
  function handlePinSet(): void {
    if (query.data) void storeMyProfile(userId, { ...query.data, completedStep: FINAL_STEP });
  }

  if (query.data === undefined) {
    return <ProfileFallbackScreen title={t('title')} shape="form" query={query} />;
  }
  if (query.data && isDone) return <DoneStep profile={query.data} />;
  if (!draft.isLoaded) return <Screen />;
  return <OnboardingSteps profile={query.data} draft={draft} onPinSet={handlePinSet} />;
}
