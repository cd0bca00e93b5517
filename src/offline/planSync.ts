import type { StoredManifest } from './opportunitySchemas';
import type { CacheEntry } from './opportunityStorage';
import { OPPORTUNITY_CACHE_BUDGET_BYTES } from './storageBudgets';

interface SyncPlan {
  /** The entries that are still listed and fit the budget. */
  retainedEntries: Map<string, CacheEntry>;
  /** Manifest items within the budget whose entry is missing or outdated, newest first. */
  outdatedItems: StoredManifest['items'];
  droppedByteCounts: StoredManifest['droppedByteCounts'];
}

/**
 * Walks `manifest` newest first until the known sizes exceed the budget. The sizes of dropped
 * entries are kept, so that later plans stop at the same item without downloading it again.
 */
export function planSync(
  manifest: StoredManifest,
  entries: ReadonlyMap<string, CacheEntry>,
): SyncPlan {
  const plan: SyncPlan = { retainedEntries: new Map(), outdatedItems: [], droppedByteCounts: {} };
  let totalByteCount = 0;

  for (const item of manifest.items) {
    const entry = entries.get(item.id);
    const byteCount = entry?.byteCount ?? manifest.droppedByteCounts[item.id] ?? 0;
    totalByteCount += byteCount;
    if (totalByteCount > OPPORTUNITY_CACHE_BUDGET_BYTES) {
      if (byteCount > 0) plan.droppedByteCounts[item.id] = byteCount;
      continue;
    }
    if (entry) plan.retainedEntries.set(item.id, entry);
    if (entry?.opportunity.revision !== item.revision) plan.outdatedItems.push(item);
  }
  return plan;
}
