import { FakeHttpError } from './FakeHttpError';

/** Throws a 404 when no row has `id`. */
export function findRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new FakeHttpError(404, 'not_found');
  return row;
}
