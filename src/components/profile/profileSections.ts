import type { Href } from 'expo-router';

import type { ProfileInput } from '@/api/generated';

type ProfileField = keyof ProfileInput;

/** In the order of the onboarding steps. */
export const PROFILE_SECTIONS = [
  'identity',
  'personal',
  'education',
  'interests',
  'contact',
  'visibility',
] as const;

export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

const FIELD_SECTIONS: Record<ProfileField, ProfileSection> = {
  displayName: 'identity',
  handle: 'identity',
  dob: 'personal',
  gender: 'personal',
  city: 'personal',
  domicileDistrict: 'personal',
  education: 'education',
  interests: 'interests',
  phone: 'contact',
  socials: 'contact',
  visibility: 'visibility',
};

/** `fieldPath` may be dotted, as in `education.0.startYear`. */
export function findFieldSection(fieldPath: string): ProfileSection | undefined {
  const [rootName] = fieldPath.split('.');
  return Object.entries(FIELD_SECTIONS).find(([field]) => field === rootName)?.[1];
}

export function getProfileSectionHref(section: ProfileSection): Href {
  return `/profile/edit/${section}`;
}

export function getProfileFieldHref(field: ProfileField): Href {
  return getProfileSectionHref(FIELD_SECTIONS[field]);
}
