import { z } from 'zod';

import { EducationInputSchema, ProfileInputSchema } from '@/api/generated/schemas.gen';
import { createTextSchema } from '@/hooks/forms/createTextSchema';
import { i18n } from '@/locales';
import { cleanHandle } from '@/utils/handles';
import { getHostName } from '@/utils/links';
import { normalizePhoneNumber } from '@/utils/phoneNumbers';

import type { ProfileSection } from '../profileSections';
import { addMissingScheme } from '../socialLinks';
import {
  educationValuesSchema,
  formValuesSchema,
  parseYear,
  type EducationValues,
  type ProfileFormValues,
} from './formValues';

export const PROFILE_LIMITS = ProfileInputSchema.properties;
const EDUCATION_LIMITS = EducationInputSchema.properties;

type Schema<Values> = z.ZodType<Values, Values>;

export function createHandleSchema(): Schema<string> {
  const { minLength, maxLength, pattern } = PROFILE_LIMITS.handle;
  const lengthMessage = i18n.t('profile:validation.handleLength', { minLength, maxLength });
  return z
    .string()
    .overwrite(cleanHandle)
    .min(1, i18n.t('profile:validation.handleRequired'))
    .regex(new RegExp(pattern), i18n.t('profile:fieldErrors.invalid_handle'))
    .min(minLength, lengthMessage)
    .max(maxLength, lengthMessage);
}

function isValidYear(text: string): boolean {
  const { minimum, maximum } = EDUCATION_LIMITS.startYear;
  const year = parseYear(text);
  return year !== null && year >= minimum && year <= maximum;
}

function hasOrderedYears({ startYear, endYear }: EducationValues): boolean {
  return (parseYear(endYear) ?? Infinity) >= (parseYear(startYear) ?? 0);
}

function createEducationSchema(): Schema<EducationValues> {
  const yearMessage = i18n.t('profile:validation.year');
  return z
    .object({
      institution: createTextSchema(EDUCATION_LIMITS.institution.maxLength).min(
        1,
        i18n.t('profile:validation.institution'),
      ),
      level: educationValuesSchema.shape.level.refine(Boolean, i18n.t('profile:validation.level')),
      field: createTextSchema(EDUCATION_LIMITS.field.maxLength),
      startYear: z.string().refine(isValidYear, yearMessage),
      endYear: z.string().refine((text) => !text.trim() || isValidYear(text), yearMessage),
    })
    .refine(hasOrderedYears, {
      path: ['endYear'],
      error: i18n.t('profile:fieldErrors.year_order'),
    });
}

function createLinkSchema(): Schema<string> {
  return z
    .string()
    .trim()
    .min(1, i18n.t('profile:validation.link'))
    .overwrite(addMissingScheme)
    .regex(/^https:/i, i18n.t('errors:fieldErrors.https_required'))
    .refine(
      (url) => !/\s/.test(url) && getHostName(url)?.includes('.'),
      i18n.t('profile:fieldErrors.invalid_url'),
    );
}

function isValidPhone({ nationalNumber, country }: ProfileFormValues['phone']): boolean {
  return !nationalNumber.trim() || normalizePhoneNumber(nationalNumber, country) !== null;
}

/** Validates the fields of `section` only, with messages in the active language. */
export function createSectionSchema(section: ProfileSection): Schema<ProfileFormValues> {
  switch (section) {
    case 'identity':
      return formValuesSchema.extend({
        displayName: createTextSchema(PROFILE_LIMITS.displayName.maxLength).regex(
          /\p{L}/u,
          i18n.t('profile:fieldErrors.invalid_name'),
        ),
        handle: createHandleSchema(),
      });
    case 'personal':
      return formValuesSchema.extend({
        city: z.string().min(1, i18n.t('profile:validation.city')),
      });
    case 'education':
      return formValuesSchema.extend({ education: z.array(createEducationSchema()) });
    case 'contact':
      return formValuesSchema.extend({
        phone: formValuesSchema.shape.phone.refine(
          isValidPhone,
          i18n.t('profile:fieldErrors.invalid_phone'),
        ),
        socials: z.array(z.object({ url: createLinkSchema() })),
      });
    case 'interests':
    case 'visibility':
      return formValuesSchema;
  }
}
