import { isCancel } from 'axios';

import { ApiError } from '@/api/ApiError';
import { getSyncManifest, listSyncOpportunities } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { SYNC_BATCH_TIMEOUT_MS } from '@/api/timeouts';

import { loadOpportunityCache, saveOpportunityHead, useOpportunityCache } from './opportunityCache';
import { opportunityQueryKeys } from './opportunityQueryKeys';
import type { StoredManifest } from './opportunitySchemas';
import {
  type CacheEntry,
  createEntry,
  removeEntries,
  writeEntries,
  writeManifest,
  writeSyncedAt,
} from './opportunityStorage';
import { planSync } from './planSync';

const BATCH_SIZE = 50;
/** The server lists at most this many opportunities. */
const MAX_MANIFEST_SIZE = 500;

/** 'unchanged' means that no open opportunity changed; 'stale' that one did or may have. */
type ManifestResult = 'unchanged' | 'stale';

interface SyncRun {
  /** Settles after the manifest request, without waiting for the downloads. */
  manifestResult: Promise<ManifestResult>;
  completion: Promise<void>;
}

let activeRun: { controller: AbortController; completion: Promise<void> } | undefined;

/** Makes memory and disk match `manifest` within the budget. Returns false if the disk is full. */
async function applyManifest(manifest: StoredManifest, downloads: CacheEntry[]): Promise<boolean> {
  const { entries: currentEntries } = useOpportunityCache.getState();
  const candidates = new Map(currentEntries);
  for (const entry of downloads) candidates.set(entry.opportunity.id, entry);

  const { retainedEntries, droppedByteCounts } = planSync(manifest, candidates);
  const nextManifest = { ...manifest, droppedByteCounts };
  useOpportunityCache.setState({ entries: retainedEntries, manifest: nextManifest });

  // Removal comes first so that the disk never holds more than the budget.
  await removeEntries([...currentEntries.keys()].filter((id) => !retainedEntries.has(id)));
  await writeManifest(nextManifest);
  return writeEntries(downloads.filter(({ opportunity }) => retainedEntries.has(opportunity.id)));
}

async function syncManifest(signal: AbortSignal): Promise<ManifestResult> {
  if (signal.aborted) return 'stale';
  await loadOpportunityCache();
  const previous = useOpportunityCache.getState().manifest;
  const { status, data, headers } = await getSyncManifest({
    signal,
    headers: previous?.etag ? { 'If-None-Match': previous.etag } : {},
    validateStatus: (statusCode) => statusCode === 200 || statusCode === 304,
  });
  if (status === 304 && previous) {
    // A full manifest says nothing about older opportunities.
    return previous.items.length < MAX_MANIFEST_SIZE ? 'unchanged' : 'stale';
  }

  const etag = typeof headers.etag === 'string' ? headers.etag : null;
  const droppedByteCounts = previous?.droppedByteCounts ?? {};
  await applyManifest({ items: data.items, etag, droppedByteCounts }, []);
  const listedIds = new Set(data.items.map(({ id }) => id));
  await saveOpportunityHead(
    useOpportunityCache.getState().head.filter(({ id }) => listedIds.has(id)),
  );
  if (previous) {
    // An addition can wait for the next refresh. A removal cannot: it may be a fake post.
    const hasRemovals = previous.items.some(({ id }) => !listedIds.has(id));
    void queryClient.invalidateQueries(
      { queryKey: opportunityQueryKeys.all, refetchType: hasRemovals ? 'active' : 'none' },
      { cancelRefetch: false },
    );
  }
  return 'stale';
}

async function recordSyncTime(): Promise<void> {
  const syncedAt = Date.now();
  useOpportunityCache.setState({ syncedAt });
  await writeSyncedAt(syncedAt);
}

/** Each batch is stored as it arrives, so an interrupted sync resumes where it stopped. */
async function downloadOutdatedEntries(signal: AbortSignal): Promise<void> {
  // An opportunity that changed after the manifest was read stays outdated until the next sync.
  const requestedIds = new Set<string>();
  for (;;) {
    const { manifest, entries } = useOpportunityCache.getState();
    if (manifest === null || signal.aborted) return;
    const ids = planSync(manifest, entries)
      .outdatedItems.map(({ id }) => id)
      .filter((id) => !requestedIds.has(id))
      .slice(0, BATCH_SIZE);
    if (ids.length === 0) return recordSyncTime();

    ids.forEach((id) => requestedIds.add(id));
    const { data } = await listSyncOpportunities({
      query: { id: ids },
      signal,
      timeout: SYNC_BATCH_TIMEOUT_MS,
    });
    const downloads = data.items.map((opportunity) => createEntry(opportunity));
    const isStored = await applyManifest(manifest, downloads);
    await recordSyncTime();
    // Further downloads would spend data on entries that are lost when the app closes.
    if (!isStored) return;
  }
}

/** A failed request ends the sync silently; the next one resumes it. */
function ignoreRequestFailure(error: unknown): void {
  if (!(error instanceof ApiError) && !isCancel(error)) throw error;
}

/** Starts a sync in place of the running one, whose stored batches are kept. */
export function startOpportunitySync(): SyncRun {
  const previousRun = activeRun;
  previousRun?.controller.abort();
  const controller = new AbortController();

  const manifestRequest = Promise.allSettled([previousRun?.completion]).then(() =>
    syncManifest(controller.signal),
  );
  const completion = manifestRequest
    .then(() => downloadOutdatedEntries(controller.signal))
    .catch(ignoreRequestFailure);
  activeRun = { controller, completion };
  return { manifestResult: manifestRequest.catch(() => 'stale'), completion };
}

export function cancelOpportunitySync(): void {
  activeRun?.controller.abort();
  activeRun = undefined;
}
