import type { QueryKey } from '@tanstack/react-query';

export const ACCOUNT_SCOPE = 'account';
export const PUBLIC_SCOPE = 'public';

/**
 * A key for data that belongs to one account. The data is erased when the session ends, and is
 * persisted unless the query sets `meta: { isPersisted: false }`.
 */
export function getAccountQueryKey(userId: string | null, ...parts: unknown[]): QueryKey {
  return [ACCOUNT_SCOPE, userId, ...parts];
}

/** A key for persisted data that is identical for every user. */
export function getPublicQueryKey(...parts: unknown[]): QueryKey {
  return [PUBLIC_SCOPE, ...parts];
}
