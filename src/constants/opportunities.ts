export const CATEGORIES = [
  'job',
  'scholarship',
  'internship',
  'workshop_training',
  'competition',
  'volunteering',
  'government_program',
] as const;

type Category = (typeof CATEGORIES)[number];

export const CATEGORY_ICONS = {
  job: 'work',
  internship: 'badge',
  scholarship: 'school',
  workshop_training: 'construction',
  competition: 'emoji-events',
  volunteering: 'volunteer-activism',
  government_program: 'account-balance',
} as const satisfies Record<Category, string>;

export const MODES = ['onsite', 'online', 'hybrid'] as const;

export const MODE_ICONS = {
  onsite: 'groups',
  online: 'laptop',
  hybrid: 'devices',
} as const satisfies Record<(typeof MODES)[number], string>;

export function isCategory(text: string): text is Category {
  return CATEGORIES.some((category) => category === text);
}
