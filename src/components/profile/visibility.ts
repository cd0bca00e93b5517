import type { VisibilityOutput } from '@/api/generated';

export const VISIBILITY_FIELDS = [
  'displayName',
  'city',
  'education',
  'dob',
  'gender',
  'interests',
  'phone',
  'socials',
] as const satisfies readonly (keyof VisibilityOutput)[];

export function countPublicFields(visibility: VisibilityOutput): number {
  return VISIBILITY_FIELDS.filter((field) => visibility[field]).length;
}
