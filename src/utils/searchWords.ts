import { normalizeSearchText } from './normalizeSearchText';

/** Whitespace, Latin and Urdu punctuation, except the + and # of "C++" and "C#". */
const SEPARATOR_PATTERN = /[\s!"$-*,-/:-@[-`{-~\u060C\u061B\u061F\u06D4\u2010-\u2027]+/g;

/** Returns normalized words, each preceded by one space. */
export function normalizeWords(text: string): string {
  return normalizeSearchText(text).replace(SEPARATOR_PATTERN, ' ').replace(/^ ?/, ' ');
}

/** Splits `query` into words and removes English plural endings, so that "jobs" finds "job". */
export function tokenizeQuery(query: string): string[] {
  const words = normalizeWords(query).split(' ').filter(Boolean);
  return [...new Set(words.map((word) => word.replace(/^([a-z]{3,})s$/, '$1')))];
}
