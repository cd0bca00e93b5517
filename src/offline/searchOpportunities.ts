import Fuse from 'fuse.js';

import type { OpportunityDetail, OpportunitySummary } from '@/api/generated';
import { CATEGORY_TERMS, MODE_TERMS } from '@/constants/searchTerms';
import { normalizeWords, tokenizeQuery } from '@/utils/searchWords';

import { getLocationTerms } from './getLocationTerms';

/** In a shorter token, one wrong letter makes another word. */
const MIN_CORRECTABLE_LENGTH = 5;
/** Allows one wrong letter in five. */
const FUZZY_THRESHOLD = 0.2;

type Searchable = OpportunitySummary & Partial<Pick<OpportunityDetail, 'description' | 'tags'>>;

/** Each field is the output of `normalizeWords`. */
interface SearchDocument {
  /** Title, organization and tags. */
  headline: string;
  /** The headline, and the terms of the category, mode and location. */
  keywords: string;
  description: string;
}

const documentCache = new WeakMap<Searchable, SearchDocument>();

function createDocument(opportunity: Searchable): SearchDocument {
  const { title, organization, category, mode, city, tags = [], description = '' } = opportunity;
  const headline = [title, organization?.name, ...tags].join(' ');
  const terms = [CATEGORY_TERMS[category], MODE_TERMS[mode], ...getLocationTerms(city)];
  return {
    headline: normalizeWords(headline),
    keywords: normalizeWords([headline, ...terms].join(' ')),
    description: normalizeWords(description),
  };
}

function getDocument(opportunity: Searchable): SearchDocument {
  const document = documentCache.get(opportunity) ?? createDocument(opportunity);
  documentCache.set(opportunity, document);
  return document;
}

function hasAnyPrefix(words: string, prefixes: string[]): boolean {
  return prefixes.some((prefix) => words.includes(` ${prefix}`));
}

function matchesDocument({ keywords, description }: SearchDocument, prefixes: string[]): boolean {
  return hasAnyPrefix(keywords, prefixes) || hasAnyPrefix(description, prefixes);
}

/** Returns `token`, or the keywords nearest to it if no document contains it. */
function listSpellings(token: string, documents: SearchDocument[]): string[] {
  const isKnown = documents.some((document) => matchesDocument(document, [token]));
  if (isKnown || token.length < MIN_CORRECTABLE_LENGTH) return [token];

  // Requiring the same first letter keeps "nurse" from matching "course".
  const candidates = documents
    .flatMap(({ keywords }) => keywords.split(' '))
    .filter((word) => word[0] === token[0]);
  const fuse = new Fuse([...new Set(candidates)], { threshold: FUZZY_THRESHOLD });
  return fuse.search(token).map(({ item }) => item);
}

/**
 * Returns the opportunities that match every word of `query`: headline matches first, and
 * otherwise in their given order.
 */
export function searchOpportunities<TOpportunity extends Searchable>(
  opportunities: TOpportunity[],
  query: string,
): TOpportunity[] {
  const documents = opportunities.map(getDocument);
  const clauses = tokenizeQuery(query).map((token) => listSpellings(token, documents));
  if (clauses.length === 0) return [];

  const matches = opportunities.filter((opportunity) =>
    clauses.every((spellings) => matchesDocument(getDocument(opportunity), spellings)),
  );
  const isHeadlineMatch = (opportunity: TOpportunity): boolean =>
    clauses.every((spellings) => hasAnyPrefix(getDocument(opportunity).headline, spellings));
  return [...matches.filter(isHeadlineMatch), ...matches.filter((item) => !isHeadlineMatch(item))];
}
