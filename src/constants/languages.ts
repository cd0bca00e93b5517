export const LANGUAGES = ['en', 'ur'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

export const LANGUAGE_DIRECTIONS: Record<Language, Direction> = { en: 'ltr', ur: 'rtl' };

/** Each language's name in its own script; never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ur: 'اردو' };
