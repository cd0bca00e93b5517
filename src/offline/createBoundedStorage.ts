import { z } from 'zod';

import { getByteLength } from '@/utils/getByteLength';
import { listKeys, readJson, readText, removeKeys, writeTexts } from '@/utils/storage';

/** Keys and their sizes, least recently written first. */
const indexSchema = z.array(z.object({ key: z.string(), byteCount: z.number() }));

export interface BoundedStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
}

/**
 * The AsyncStorage keys under `prefix`, limited to `budgetBytes`. A write evicts the least
 * recently written values. A value larger than the budget is not written.
 */
export function createBoundedStorage(prefix: string, budgetBytes: number): BoundedStorage {
  const indexKey = `${prefix}index`;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation);
    lastOperation = result;
    return result;
  }

  async function clearItems(): Promise<void> {
    await removeKeys(await listKeys(prefix));
  }

  async function writeItem(key: string, value: string): Promise<void> {
    const byteCount = getByteLength(key + value);
    if (byteCount > budgetBytes) return;

    const storedIndex = await readJson(indexKey, indexSchema);
    // Values without an index could never be evicted.
    if (storedIndex === null) await clearItems();
    const index = [...(storedIndex ?? []).filter((entry) => entry.key !== key), { key, byteCount }];
    const evictedKeys: string[] = [];
    while (index.reduce((total, entry) => total + entry.byteCount, 0) > budgetBytes) {
      evictedKeys.push(...index.splice(0, 1).map((entry) => entry.key));
    }

    await removeKeys(evictedKeys);
    await writeTexts([
      [key, value],
      [indexKey, JSON.stringify(index)],
    ]);
  }

  return {
    getItem: (key) => enqueueOperation(() => readText(prefix + key)),
    setItem: (key, value) => enqueueOperation(() => writeItem(prefix + key, value)),
    removeItem: (key) => enqueueOperation(() => removeKeys([prefix + key])),
    clear: () => enqueueOperation(clearItems),
  };
}
