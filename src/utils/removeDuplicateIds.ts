/** Keeps the position of the first occurrence of each id, with the value of the last. */
export function removeDuplicateIds<TItem extends { id: string }>(items: TItem[]): TItem[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
