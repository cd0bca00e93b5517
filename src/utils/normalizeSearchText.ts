/** Arabic letters that keyboards substitute for Urdu ones. */
const URDU_LETTERS: Record<string, string> = {
  '\u0643': '\u06A9', // kaf
  '\u064A': '\u06CC', // yeh
  '\u0649': '\u06CC', // alef maksura
  '\u0647': '\u06C1', // heh
  '\u06D5': '\u06C1', // ae
  '\u0629': '\u06C1', // teh marbuta
  '\u06C3': '\u06C1', // teh marbuta goal
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(URDU_LETTERS).join('')}]`, 'g');
const DIACRITIC_PATTERN = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED]/g;
/** Tatweel, zero-width characters and direction marks. */
const FORMATTING_PATTERN = /[\u0640\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
/** Both ranges start at a multiple of 16, so the remainder is the digit's value. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Folds letter case, diacritics, Arabic letter variants and digits, for matching only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(FORMATTING_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => URDU_LETTERS[letter] ?? letter)
    .replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .trim();
}
