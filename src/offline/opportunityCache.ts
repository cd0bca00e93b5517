import { create } from 'zustand';

import type { OpportunitySummary } from '@/api/generated';

import type { StoredManifest } from './opportunitySchemas';
import {
  type CacheEntry,
  readEntries,
  readHead,
  readManifest,
  readSyncedAt,
  removeOtherVersions,
  writeHead,
} from './opportunityStorage';

const HEAD_SIZE = 20;

interface OpportunityCacheState {
  /** The first cards that the Feed last showed: all that is read before the first paint. */
  head: OpportunitySummary[];
  /** When the entries last matched the server, in epoch milliseconds. */
  syncedAt: number | null;
  /** Whether `entries` and `manifest` have been read from disk. */
  isLoaded: boolean;
  entries: ReadonlyMap<string, CacheEntry>;
  manifest: StoredManifest | null;
}

export const useOpportunityCache = create<OpportunityCacheState>(() => ({
  head: [],
  syncedAt: null,
  isLoaded: false,
  entries: new Map(),
  manifest: null,
}));

let pendingLoad: Promise<void> | undefined;

/** Reads what the first paint needs. The cost does not depend on the size of the cache. */
export async function restoreOpportunityHead(): Promise<void> {
  const [head, syncedAt] = await Promise.all([readHead(), readSyncedAt()]);
  useOpportunityCache.setState({ head, syncedAt });
}

export function pickCardFields(opportunity: OpportunitySummary): OpportunitySummary {
  const { id, category, title, city, region, mode, deadline, approvedAt, organization, criteria } =
    opportunity;
  return { id, category, title, city, region, mode, deadline, approvedAt, organization, criteria };
}

/** Stores the card fields of the first `opportunities`, if they differ from the stored ones. */
export async function saveOpportunityHead(opportunities: OpportunitySummary[]): Promise<void> {
  const head = opportunities.slice(0, HEAD_SIZE).map(pickCardFields);
  if (JSON.stringify(head) === JSON.stringify(useOpportunityCache.getState().head)) return;
  useOpportunityCache.setState({ head });
  await writeHead(head);
}

async function readCache(): Promise<void> {
  const [entries, manifest] = await Promise.all([readEntries(), readManifest()]);
  useOpportunityCache.setState({
    isLoaded: true,
    entries: new Map(entries.map((entry) => [entry.opportunity.id, entry])),
    manifest,
  });
  await removeOtherVersions();
}

/** Reads the whole cache into memory, once. */
export function loadOpportunityCache(): Promise<void> {
  pendingLoad ??= readCache();
  return pendingLoad;
}

/** Empties the in-memory copy and leaves the disk as it is. */
export function unloadOpportunityCache(): void {
  pendingLoad = undefined;
  useOpportunityCache.setState(useOpportunityCache.getInitialState());
}
