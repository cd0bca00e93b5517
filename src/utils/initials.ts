import { hasArabicScript } from './textDirection';

/** Returns up to two initials of `name`; one for Arabic script, whose letters would join. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’_]*/gu) ?? [];
  return words
    .slice(0, hasArabicScript(name) ? 1 : 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
