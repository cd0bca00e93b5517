import { z } from 'zod';

import type { EducationEntry, MyProfile, ProfileInput } from '@/api/generated';
import { EducationLevelSchema, GenderSchema } from '@/api/generated/schemas.gen';
import { isCategory } from '@/constants/opportunities';
import { cleanHandle } from '@/utils/handles';
import { normalizeSearchText } from '@/utils/normalizeSearchText';
import {
  DEFAULT_PHONE_COUNTRY,
  normalizePhoneNumber,
  splitPhoneNumber,
} from '@/utils/phoneNumbers';

import type { ProfileDetails } from '../profileDetails';
import { findFieldSection, type ProfileSection } from '../profileSections';
import { findPlatformName } from '../socialLinks';
import { VISIBILITY_FIELDS } from '../visibility';

export const educationValuesSchema = z.object({
  institution: z.string(),
  level: z.enum(EducationLevelSchema.enum).nullable(),
  field: z.string(),
  startYear: z.string(),
  endYear: z.string(),
});

/** The shape of the form while it is being filled in; `sectionSchemas` has the rules. */
export const formValuesSchema = z.object({
  displayName: z.string(),
  handle: z.string(),
  dob: z.string().nullable(),
  gender: z.enum(GenderSchema.enum).nullable(),
  city: z.string(),
  domicileDistrict: z.string().nullable(),
  education: z.array(educationValuesSchema),
  /** The categories. The API's `interests` holds these and `tags` in one list. */
  interests: z.array(z.string()),
  tags: z.array(z.string()),
  phone: z.object({ country: z.string(), nationalNumber: z.string() }),
  socials: z.array(z.object({ url: z.string() })),
  visibility: z.record(z.enum(VISIBILITY_FIELDS), z.boolean()),
});

export type EducationValues = z.infer<typeof educationValuesSchema>;
export type ProfileFormValues = z.infer<typeof formValuesSchema>;

export const EMPTY_EDUCATION: EducationValues = {
  institution: '',
  level: null,
  field: '',
  startYear: '',
  endYear: '',
};

export const EMPTY_FORM_VALUES: ProfileFormValues = {
  displayName: '',
  handle: '',
  dob: null,
  gender: null,
  city: '',
  domicileDistrict: null,
  education: [],
  interests: [],
  tags: [],
  phone: { country: DEFAULT_PHONE_COUNTRY, nationalNumber: '' },
  socials: [],
  visibility: {
    displayName: false,
    city: false,
    education: false,
    dob: false,
    gender: false,
    interests: false,
    phone: false,
    socials: false,
  },
};

/** Reads a year in Latin or Urdu digits; null for any other text. */
export function parseYear(text: string): number | null {
  const digits = normalizeSearchText(text);
  return /^\d{4}$/.test(digits) ? Number(digits) : null;
}

export function toFormValues(profile: MyProfile): ProfileFormValues {
  return formValuesSchema.parse({
    ...profile,
    education: profile.education.map((entry) => ({
      ...entry,
      startYear: String(entry.startYear),
      endYear: String(entry.endYear ?? ''),
    })),
    interests: profile.interests.filter(isCategory),
    tags: profile.interests.filter((interest) => !isCategory(interest)),
    phone: splitPhoneNumber(profile.phone ?? ''),
  });
}

function toEducationEntries({ level, ...entry }: EducationValues): EducationEntry[] {
  const startYear = parseYear(entry.startYear);
  if (level === null || startYear === null) return [];
  return [{ ...entry, level, startYear, endYear: parseYear(entry.endYear) }];
}

/** Expects `values` that have passed the rules of every section. */
export function toProfileInput({
  tags,
  ...values
}: ProfileFormValues): ProfileInput & ProfileDetails {
  return {
    ...values,
    handle: cleanHandle(values.handle),
    education: values.education.flatMap(toEducationEntries),
    interests: [...values.interests, ...tags],
    phone: normalizePhoneNumber(values.phone.nationalNumber, values.phone.country),
    socials: values.socials.map(({ url }) => ({
      platform: findPlatformName(url)?.toLowerCase() ?? 'website',
      url,
    })),
  };
}

/** Takes the fields of `section` from `values` and every other field from `storedInput`. */
export function buildSectionInput(
  values: ProfileFormValues,
  section: ProfileSection,
  storedInput: ProfileInput | null,
): ProfileInput {
  const otherFields = Object.entries(storedInput ?? {}).filter(
    ([field]) => findFieldSection(field) !== section,
  );
  return { ...toProfileInput(values), ...Object.fromEntries(otherFields) };
}
