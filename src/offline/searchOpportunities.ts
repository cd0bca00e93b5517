import Fuse from 'fuse.js';

import type { OpportunityDetail, OpportunitySummary } from '@/api/generated';
import { normalizeWords, tokenizeQuery } from '@/utils/searchWords';

import { getLocationTerms } from './getLocationTerms';

/** Shorter tokens match the start of a word exactly; one wrong letter makes them another word. */
const MIN_FUZZY_TOKEN_LENGTH = 5;
/** Allows one wrong letter in five. */
const FUZZY_THRESHOLD = 0.2;
const RANKS = { heading: 0, fuzzyHeading: 1, description: 2 };

type Searchable = OpportunitySummary & Partial<Pick<OpportunityDetail, 'description' | 'tags'>>;

interface SearchDocument {
  /** Title, organization, tags and location. */
  heading: string;
  description: string;
}

const documents = new WeakMap<Searchable, SearchDocument>();

function getDocument(opportunity: Searchable): SearchDocument {
  const { title, organization, city, tags = [], description = '' } = opportunity;
  const document = documents.get(opportunity) ?? {
    heading: normalizeWords(
      [title, organization?.name, ...tags, ...getLocationTerms(city)].join(' '),
    ),
    description: normalizeWords(description),
  };
  documents.set(opportunity, document);
  return document;
}

function findFuzzyIndexes(token: string, texts: string[]): Set<number> {
  if (token.length < MIN_FUZZY_TOKEN_LENGTH) return new Set();
  const fuse = new Fuse(texts, {
    threshold: FUZZY_THRESHOLD,
    ignoreLocation: true,
    shouldSort: false,
  });
  return new Set(fuse.search(token).map(({ refIndex }) => refIndex));
}

function rankMatch(token: string, document: SearchDocument, isFuzzyMatch: boolean): number | null {
  if (document.heading.includes(` ${token}`)) return RANKS.heading;
  if (isFuzzyMatch) return RANKS.fuzzyHeading;
  return document.description.includes(` ${token}`) ? RANKS.description : null;
}

/**
 * Returns the opportunities that match every word of `query`, best matches first and otherwise in
 * their given order. Descriptions are too long for fuzzy matching and match by word prefix only.
 */
export function searchOpportunities<TOpportunity extends Searchable>(
  opportunities: TOpportunity[],
  query: string,
): TOpportunity[] {
  const tokens = tokenizeQuery(query);
  if (tokens.length === 0) return [];

  let matches = opportunities.map((opportunity) => ({
    opportunity,
    document: getDocument(opportunity),
    rank: 0,
  }));
  for (const token of tokens) {
    const fuzzyIndexes = findFuzzyIndexes(
      token,
      matches.map(({ document }) => document.heading),
    );
    matches = matches.flatMap((match, index) => {
      const rank = rankMatch(token, match.document, fuzzyIndexes.has(index));
      return rank === null ? [] : [{ ...match, rank: Math.max(match.rank, rank) }];
    });
  }
  return matches
    .sort((first, second) => first.rank - second.rank)
    .map((match) => match.opportunity);
}
