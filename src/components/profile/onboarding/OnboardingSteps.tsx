import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { PinSetup } from '@/components/pin/PinSetup';
import { Button, FormScreen, Screen } from '@/components/ui';
import type { Draft } from '@/hooks/data/useDraft';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';

import { SectionFields } from '../form/SectionFields';
import { StepHeader } from './StepHeader';
import { StepHeading } from './StepHeading';
import { FIRST_STEP, getStepSection, PIN_STEP, type OnboardingDraft } from './steps';
import { useOnboarding } from './useOnboarding';

interface OnboardingStepsProps {
  profile: MyProfile | null;
  draft: Draft<OnboardingDraft>;
  onPinSet: () => void;
}

export function OnboardingSteps({ profile, draft, onPinSet }: OnboardingStepsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'profile', 'common']);
  const { step, control, isSubmitting, submitStep, goToPreviousStep } = useOnboarding(
    profile,
    draft,
  );
  const section = getStepSection(step);
  const hasPreviousStep = step > FIRST_STEP;
  const header = <StepHeader step={step} onBack={hasPreviousStep ? goToPreviousStep : undefined} />;
  useAndroidBack(useIsFocused() && hasPreviousStep, goToPreviousStep);

  if (step === PIN_STEP) {
    return (
      <Screen header={header}>
        <PinSetup onComplete={onPinSet} />
      </Screen>
    );
  }
  return (
    <FormScreen
      key={step}
      header={header}
      footer={
        <Button
          label={t('common:actions.continue')}
          isLoading={isSubmitting}
          onPress={submitStep}
        />
      }
    >
      <StepHeading
        title={t(`titles.${section}`)}
        description={t(`profile:sections.${section}.description`)}
      />
      <SectionFields section={section} control={control} />
    </FormScreen>
  );
}
