/** The result of comparing one criterion with a profile. */
export type Outcome =
  { status: 'met' | 'notMet' } | { status: 'unknown'; reason: 'missing' | 'unranked' };
