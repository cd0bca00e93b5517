import type { Query, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { ACCOUNT_SCOPE, PUBLIC_SCOPE } from '@/api/queryKeys';
import { ACCOUNT_STORAGE_PREFIX } from '@/stores/accountStorage';
import { onSessionEnd, useSessionStore } from '@/stores/session';

import { type BoundedStorage, createBoundedStorage } from './createBoundedStorage';
import { ACCOUNT_QUERY_BUDGET_BYTES, PUBLIC_QUERY_BUDGET_BYTES } from './storageBudgets';

/** Increment when a persisted response changes shape; values of other versions are discarded. */
const QUERY_CACHE_VERSION = '1';

const accountStorage = createBoundedStorage(
  `${ACCOUNT_STORAGE_PREFIX}queries:`,
  ACCOUNT_QUERY_BUDGET_BYTES,
);
const publicStorage = createBoundedStorage('queries:public:', PUBLIC_QUERY_BUDGET_BYTES);

/** Ignores a response that arrives after its session has ended. */
async function setAccountItem(key: string, value: string): Promise<void> {
  const { userId } = useSessionStore.getState();
  if (userId !== null && key.includes(JSON.stringify(userId))) {
    await accountStorage.setItem(key, value);
  }
}

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted !== false;
}

function persistScope(client: QueryClient, scope: string, storage: BoundedStorage): () => void {
  const persister = experimental_createQueryPersister({
    storage,
    prefix: 'query',
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    filters: { predicate: isPersisted },
  });
  client.setQueryDefaults([scope], { persister: persister.persisterFn });

  // persisterFn writes only fetched data, so setQueryData is written here.
  return client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.action.manual) return;
    if (event.query.queryKey[0] === scope && isPersisted(event.query)) {
      void persister.persistQuery(event.query);
    }
  });
}

/** Persists account and public queries, one value each. Returns the function that stops it. */
export function startQueryPersistence(client: QueryClient): () => void {
  const unsubscribers = [
    persistScope(client, ACCOUNT_SCOPE, { ...accountStorage, setItem: setAccountItem }),
    persistScope(client, PUBLIC_SCOPE, publicStorage),
    onSessionEnd(() => {
      client.removeQueries({ queryKey: [ACCOUNT_SCOPE] });
      client.getMutationCache().clear();
      // Runs after the writes that are still queued.
      return accountStorage.clear();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
