import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { applyFieldErrors } from '@/api/applyFieldErrors';
import type { MyProfile } from '@/api/generated';
import type { Draft } from '@/hooks/data/useDraft';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { getHandleStatus } from '@/hooks/profile/useHandleStatus';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';
import { useUserId } from '@/stores/session';

import {
  EMPTY_FORM_VALUES,
  toFormValues,
  toProfileInput,
  type ProfileFormValues,
} from '../form/formValues';
import { useProfileForm } from '../form/useProfileForm';
import { findFieldSection } from '../profileSections';
import {
  FIRST_STEP,
  getInitialStep,
  getSectionStep,
  getStepSection,
  LAST_FORM_STEP,
  PIN_STEP,
  type OnboardingDraft,
} from './steps';

interface Onboarding {
  step: number;
  control: Control<ProfileFormValues>;
  isSubmitting: boolean;
  submitStep: () => void;
  goToPreviousStep: () => void;
}

/** The form and the position of steps 1 to 7, both written to the draft as they change. */
export function useOnboarding(
  profile: MyProfile | null,
  { draft, saveDraft }: Draft<OnboardingDraft>,
): Onboarding {
  const { t } = useTranslation('profile');
  const userId = useUserId();
  const [step, setStep] = useState(() => getInitialStep(draft, profile));
  const savedValues = profile ? toFormValues(profile) : EMPTY_FORM_VALUES;
  const form = useProfileForm(getStepSection(step), draft?.values ?? savedValues);
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const runIfOnline = useOnlineGuard();
  const { mutateAsync } = useSaveProfile();

  const saveValues = useEffectEvent((values: ProfileFormValues) => saveDraft({ step, values }));
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [form],
  );

  // A submitted form validates on every keystroke; each step starts unsubmitted.
  useEffect(() => {
    if (isSubmitSuccessful) form.reset(undefined, { keepValues: true, keepDirtyValues: true });
  }, [form, isSubmitSuccessful]);

  function goToStep(nextStep: number): void {
    Keyboard.dismiss();
    form.clearErrors();
    setStep(nextStep);
    saveDraft({ step: nextStep, values: form.getValues() });
  }

  function showSaveError(error: unknown): void {
    const [fieldError] = error instanceof ApiError ? error.fieldErrors : [];
    const section = fieldError && findFieldSection(fieldError.field);
    if (section) goToStep(getSectionStep(section));
    applyFieldErrors(error, form, { namespace: 'profile', onRetry: submitStep });
  }

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    try {
      const input = toProfileInput(values);
      if (await mutateAsync({ buildInput: () => input, pinPurpose: 'profile' })) goToStep(PIN_STEP);
    } catch (error) {
      showSaveError(error);
    }
  }

  async function advanceStep(values: ProfileFormValues): Promise<void> {
    if (step === FIRST_STEP && (await getHandleStatus(userId, values.handle)) === 'taken') {
      form.setError('handle', { message: t('fieldErrors.handle_taken') }, { shouldFocus: true });
    } else {
      goToStep(step + 1);
    }
  }

  function submitStep(): void {
    if (step === LAST_FORM_STEP) runIfOnline(form.handleSubmit(saveProfile));
    else void form.handleSubmit(advanceStep)();
  }

  return {
    step,
    control: form.control,
    isSubmitting,
    submitStep,
    goToPreviousStep: () => {
      if (!isSubmitting) goToStep(step - 1);
    },
  };
}
