import type { EducationEntry, EducationLevel } from '@/api/generated';

import type { Outcome } from './Outcome';

/** In ascending order. Diploma and other have no position in it. */
const RANKED_LEVELS: readonly EducationLevel[] = [
  'matric',
  'intermediate',
  'bachelor',
  'master',
  'phd',
];

/** Returns the rank of `level` minus that of `requiredLevel`, or null if they cannot be compared. */
function compareLevels(level: EducationLevel, requiredLevel: EducationLevel): number | null {
  if (level === 'diploma' && requiredLevel === 'diploma') return 0;
  if (!RANKED_LEVELS.includes(level) || !RANKED_LEVELS.includes(requiredLevel)) return null;
  return RANKED_LEVELS.indexOf(level) - RANKED_LEVELS.indexOf(requiredLevel);
}

function evaluateEntry(
  { level, endYear }: EducationEntry,
  requiredLevel: EducationLevel,
  currentYear: number,
): Outcome {
  const difference = compareLevels(level, requiredLevel);
  if (endYear === null || endYear > currentYear) {
    // Studying above the required level suggests that the profile omits an earlier qualification.
    const isAbove = difference !== null && difference > 0;
    return isAbove ? { status: 'unknown', reason: 'missing' } : { status: 'notMet' };
  }
  if (difference === null) return { status: 'unknown', reason: 'unranked' };
  return { status: difference < 0 ? 'notMet' : 'met' };
}

/** Returns the best outcome of any entry. */
export function evaluateEducation(
  entries: EducationEntry[],
  requiredLevel: EducationLevel,
  currentYear: number,
): Outcome {
  if (entries.length === 0) return { status: 'unknown', reason: 'missing' };
  const outcomes = entries.map((entry) => evaluateEntry(entry, requiredLevel, currentYear));
  return (
    outcomes.find(({ status }) => status === 'met') ??
    outcomes.find(({ status }) => status === 'unknown') ?? { status: 'notMet' }
  );
}
