import { z } from 'zod';

import type { MyProfile } from '@/api/generated';

import { formValuesSchema } from '../form/formValues';
import { PROFILE_SECTIONS, type ProfileSection } from '../profileSections';

export const FIRST_STEP = 1;
/** The step that saves the profile; each step up to it shows one section. */
export const LAST_FORM_STEP = PROFILE_SECTIONS.length;
export const PIN_STEP = LAST_FORM_STEP + 1;

export const DRAFT_NAME = 'onboarding';

/** The PIN is not a form value, so it cannot reach the draft. */
export const draftSchema = z.object({
  step: z.int().min(FIRST_STEP).max(PIN_STEP),
  values: formValuesSchema,
});

export type OnboardingDraft = z.infer<typeof draftSchema>;

export function getStepSection(step: number): ProfileSection {
  return PROFILE_SECTIONS[step - 1] ?? 'visibility';
}

export function getSectionStep(section: ProfileSection): number {
  return PROFILE_SECTIONS.indexOf(section) + 1;
}

/** The PIN step is reachable only once the server has the profile. */
export function getInitialStep(draft: OnboardingDraft | null, profile: MyProfile | null): number {
  if (profile) return draft?.step ?? PIN_STEP;
  return Math.min(draft?.step ?? FIRST_STEP, LAST_FORM_STEP);
}
