import type { MyProfile, OpportunitySummary } from '@/api/generated';
import { isCategory } from '@/constants/opportunities';
import { normalizeWords } from '@/utils/searchWords';

import { evaluateEligibility, type Applicant } from './evaluateEligibility';

type Candidate = OpportunitySummary & { tags?: string[] };

/** Surrounds the words with spaces, so that "art" does not match "startup". */
function normalizePhrase(text: string): string {
  return `${normalizeWords(text).trimEnd()} `;
}

/** An interest is a category, or a phrase of the title or a tag. No interests match everything. */
function filterByInterests(opportunities: Candidate[], interests: string[]): Candidate[] {
  if (interests.length === 0) return opportunities;
  const phrases = interests
    .filter((interest) => !isCategory(interest))
    .map(normalizePhrase)
    .filter((phrase) => phrase.trim());
  return opportunities.filter(({ category, title, tags = [] }) => {
    if (interests.includes(category)) return true;
    const words = normalizePhrase([title, ...tags].join(' '));
    return phrases.some((phrase) => words.includes(phrase));
  });
}

/** Keeps the opportunities of interest that have no unmet criterion, with the matches first. */
export function selectForYou(
  opportunities: Candidate[],
  profile: Applicant & Pick<MyProfile, 'interests'>,
  today: string,
): OpportunitySummary[] {
  const matches: Candidate[] = [];
  const others: Candidate[] = [];
  for (const opportunity of filterByInterests(opportunities, profile.interests)) {
    const { verdict } = evaluateEligibility(opportunity, profile, today);
    if (verdict === 'match') matches.push(opportunity);
    else if (verdict !== 'notMet') others.push(opportunity);
  }
  return [...matches, ...others];
}
