import { STOP_WORDS } from '@/constants/searchTerms';

import { normalizeSearchText } from './normalizeSearchText';

/** Whitespace, Latin and Urdu punctuation, except the + and # of "C++" and "C#". */
const SEPARATOR_PATTERN = /[\s!"$-*,-/:-@[-`{-~\u060C\u061B\u061F\u06D4\u2010-\u2027]+/g;

/** Returns normalized words, each preceded by one space. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text).replace(SEPARATOR_PATTERN, ' ').replace(/^ ?/, ' ');
}

function splitWords(text: string): string[] {
  return normalizeWords(text).split(' ').filter(Boolean);
}

const stopWords = new Set(splitWords(STOP_WORDS));

/** Returns a prefix that the singular and the plural share: "job", "universit". */
function removePluralEnding(word: string): string {
  return word.replace(/^([a-z]{3,}?)(?:ies|s)$/, '$1');
}

/** Returns the word prefixes that a match needs. Stop words count only if `query` has no others. */
export function tokenizeQuery(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !stopWords.has(word));
  return [...new Set((keywords.length > 0 ? keywords : words).map(removePluralEnding))];
}
