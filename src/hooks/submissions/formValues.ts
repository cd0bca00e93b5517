import { randomUUID } from 'expo-crypto';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Submission } from '@/api/generated';
import {
  CategorySchema,
  EducationLevelSchema,
  GenderSchema,
  ModeSchema,
} from '@/api/generated/schemas.gen';
import { buildImageValue, imageValueSchema } from '@/hooks/images/imageValue';
import { isOpen } from '@/utils/dates';

/** The form in any state of completion, as a draft stores it. */
export const draftSchema = z.object({
  category: z.enum(CategorySchema.enum).nullable(),
  title: z.string(),
  description: z.string(),
  eligibility: z.string(),
  benefits: z.string(),
  city: z.string().nullable(),
  mode: z.enum(ModeSchema.enum).nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  deadline: z.string().nullable(),
  howToApply: z.string(),
  applyUrl: z.string(),
  contact: z.string(),
  tags: z.array(z.string()),
  criteria: z
    .object({
      domicileDistricts: z.array(z.string()),
      minAge: z.number().nullable(),
      maxAge: z.number().nullable(),
      minEducationLevel: z.enum(EducationLevelSchema.enum).nullable(),
      gender: z.enum(GenderSchema.enum).nullable(),
      hasOtherRequirements: z.boolean(),
    })
    .nullable(),
  image: imageValueSchema.nullable(),
  organizationId: z.string().nullable(),
  acceptsPostingRules: z.boolean(),
  /** Filled from a pasted post and not changed since. */
  highlightedFields: z.array(z.string()),
  /** Stored with the draft, so that a retry after a restart is still recognized. */
  idempotencyKey: z.string(),
  /** The version on which an edit is based. */
  version: z.number(),
});

export type FormValues = z.infer<typeof draftSchema>;

export type ValidFormValues = FormValues & {
  [Name in 'category' | 'city' | 'mode' | 'deadline']: NonNullable<FormValues[Name]>;
};

export type SubmissionForm = UseFormReturn<FormValues, unknown, ValidFormValues>;
export type SubmissionControl = Control<FormValues, unknown, ValidFormValues>;

export function buildEmptyValues(organizationId: string | null = null): FormValues {
  return {
    category: null,
    title: '',
    description: '',
    eligibility: '',
    benefits: '',
    city: null,
    mode: null,
    startDate: null,
    endDate: null,
    deadline: null,
    howToApply: '',
    applyUrl: '',
    contact: '',
    tags: [],
    criteria: null,
    image: null,
    organizationId,
    acceptsPostingRules: false,
    highlightedFields: [],
    idempotencyKey: randomUUID(),
    version: 1,
  };
}

export function buildEditValues(submission: Submission): FormValues {
  // Parsing drops the submission's other properties.
  return draftSchema.parse({
    ...buildEmptyValues(),
    ...submission,
    applyUrl: submission.applyUrl ?? '',
    contact: submission.contact ?? '',
    image: buildImageValue(submission.imageId, submission.imageUrl),
  });
}

/** The dates of a listing whose deadline has passed are cleared. */
export function buildCopyValues(submission: Submission): FormValues {
  const values = buildEditValues(submission);
  return isOpen(submission.deadline)
    ? values
    : { ...values, deadline: null, startDate: null, endDate: null };
}
