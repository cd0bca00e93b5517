import type { Direction } from '@/constants/languages';

const ARABIC_WORDS = /[\u0620-\u065F\u066E-\u06D3\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]+/g;
const LATIN_WORDS = /[A-Za-z\u00C0-\u024F]+/g;
const LINKS = /(?:https?:\/\/|www\.)\S+/g;
const ISOLATED_RUNS = /\u2068[^\u2069]*\u2069/g;
const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200E', rtl: '\u200F' };

export function hasArabicScript(text: string): boolean {
  return text.search(ARABIC_WORDS) >= 0;
}

/** Returns the direction of most words in `text`, except links and isolated runs; a tie is RTL. */
export function getTextDirection(text: string): Direction {
  if (!hasArabicScript(text)) {
    return 'ltr';
  }
  const prose = (text.replace(ISOLATED_RUNS, '') || text).replace(LINKS, '');
  const arabicWordCount = prose.match(ARABIC_WORDS)?.length ?? 0;
  const latinWordCount = prose.match(LATIN_WORDS)?.length ?? 0;
  return arabicWordCount >= latinWordCount ? 'rtl' : 'ltr';
}

/**
 * Android ignores `writingDirection` and follows a paragraph's first letter. Returns the invisible
 * mark that must precede `text` when that letter contradicts `direction`, otherwise null.
 */
export function getDirectionMark(text: string, direction: Direction): string | null {
  const arabicIndex = text.search(ARABIC_WORDS);
  const latinIndex = text.search(LATIN_WORDS);
  if (arabicIndex < 0 || latinIndex < 0) {
    return null;
  }
  const firstLetterDirection = arabicIndex < latinIndex ? 'rtl' : 'ltr';
  return firstLetterDirection === direction ? null : DIRECTION_MARKS[direction];
}

/** Keeps a phone number, handle or link in order when it is embedded in an Urdu sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lets `text` keep its own direction inside a sentence without deciding the sentence's. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
