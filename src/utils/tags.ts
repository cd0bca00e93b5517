/** A Latin or Urdu comma. */
export const TAG_SEPARATOR = /[,،]/;

/** Returns `tags` plus the comma-separated tags in `input`, without blanks or duplicates. */
export function appendTags(tags: readonly string[], input: string): string[] {
  const result = [...tags];
  for (const part of input.split(TAG_SEPARATOR)) {
    const tag = part
      .trim()
      .replace(/^#+\s*/, '')
      .replace(/\s+/g, ' ');
    if (tag && !result.some((existing) => existing.toLowerCase() === tag.toLowerCase())) {
      result.push(tag);
    }
  }
  return result;
}
