import { getTextDirection } from '@/utils/textDirection';

/** Quotation marks are not mirrored, so right-to-left text opens with the closing one. */
export function quoteText(text: string): string {
  return getTextDirection(text) === 'rtl' ? `”${text}“` : `“${text}”`;
}
