// These lists mirror server/dareecha/search/vocabulary.py, so that offline results match online ones.

/**
 * Connecting words that a match need not contain. "s" ends a possessive. "it" is absent because it
 * names a field of work.
 */
export const STOP_WORDS = 'and at for in near of s the to اور برائے کا کی کے لیے لئے میں';

/** The words by which people search for a category, whether or not an opportunity uses them. */
export const CATEGORY_TERMS = {
  job: 'job vacancy ملازمت ملازمتیں نوکری نوکریاں',
  internship: 'internship انٹرن شپ شپس انٹرنشپ',
  scholarship: 'scholarship اسکالرشپ اسکالرشپس سکالرشپ وظیفہ وظائف',
  workshop_training: 'workshop training course کورس ورکشاپ ورکشاپس تربیت ٹریننگ',
  competition: 'competition contest مقابلہ مقابلے',
  volunteering: 'volunteering رضاکارانہ',
  government_program: 'government govt سرکاری',
} as const;

export const MODE_TERMS = {
  onsite: 'onsite بالمشافہ',
  online: 'online آن لائن',
  hybrid: 'hybrid ہائبرڈ',
} as const;
