import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';
import { useDraft } from '@/hooks/data/useDraft';
import { isProfileComplete, useMyProfile } from '@/hooks/profile/useMyProfile';

import { ProfileFallbackScreen } from '../ProfileFallbackScreen';
import { DoneStep } from './DoneStep';
import { OnboardingSteps } from './OnboardingSteps';
import { DRAFT_NAME, draftSchema } from './steps';

export function Onboarding(): ReactElement {
  const { t } = useTranslation('onboarding');
  const query = useMyProfile();
  const draft = useDraft(DRAFT_NAME, draftSchema);
  const [isPinSet, setIsPinSet] = useState(false);
  const isDone = isPinSet || isProfileComplete(query.data);

  const clearDraft = useEffectEvent(draft.clearDraft);
  useEffect(() => {
    if (isDone) void clearDraft();
  }, [isDone]);

  function handlePinSet(): void {
    setIsPinSet(true);
    void query.refetch();
  }

  if (query.data === undefined) {
    return <ProfileFallbackScreen title={t('title')} shape="form" query={query} />;
  }
  if (query.data && isDone) return <DoneStep profile={query.data} />;
  if (!draft.isLoaded) return <Screen />;
  return <OnboardingSteps profile={query.data} draft={draft} onPinSet={handlePinSet} />;
}
