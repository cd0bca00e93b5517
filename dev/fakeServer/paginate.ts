const defaultLimit = 20;

/** Returns one page of `rows` in the API's list shape. The cursor is a row index. */
export function paginate<Row>(
  rows: Row[],
  query: { cursor?: unknown; limit?: unknown },
): { items: Row[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? defaultLimit);
  return {
    items: rows.slice(startIndex, endIndex),
    nextCursor: endIndex < rows.length ? String(endIndex) : null,
  };
}
