import type { MyProfile } from '@/api/generated';

/** Name, handle and city. */
const REQUIRED_FIELD_COUNT = 3;
/** In the order in which they are suggested: those that eligibility depends on come first. */
const OPTIONAL_FIELDS = [
  'domicileDistrict',
  'dob',
  'education',
  'interests',
  'gender',
  'socials',
  'phone',
] as const;

interface Completion {
  percent: number;
  nextField: (typeof OPTIONAL_FIELDS)[number] | undefined;
}

export function getCompletion(profile: MyProfile): Completion {
  const emptyFields = OPTIONAL_FIELDS.filter((field) => !profile[field]?.length);
  const fieldCount = REQUIRED_FIELD_COUNT + OPTIONAL_FIELDS.length;
  return {
    percent: Math.round((100 * (fieldCount - emptyFields.length)) / fieldCount),
    nextField: emptyFields[0],
  };
}
