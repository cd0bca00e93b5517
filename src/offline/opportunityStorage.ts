import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { OpportunityDetail, OpportunitySummary } from '@/api/generated';
import { getByteLength } from '@/utils/getByteLength';
import {
  listKeys,
  parseStoredJson,
  readJson,
  removeKeys,
  writeJson,
  writeTexts,
} from '@/utils/storage';

import {
  storedDetailSchema,
  type StoredManifest,
  storedManifestSchema,
  storedSummarySchema,
} from './opportunitySchemas';

const ROOT_PREFIX = 'opportunities:';
/** Increment the version when a stored value changes shape; other versions are deleted. */
const VERSION_PREFIX = `${ROOT_PREFIX}v1:`;
const HEAD_KEY = `${VERSION_PREFIX}head`;
const SYNCED_AT_KEY = `${VERSION_PREFIX}syncedAt`;
const MANIFEST_KEY = `${VERSION_PREFIX}manifest`;
const ENTRY_PREFIX = `${VERSION_PREFIX}entry:`;
/** Each read parses this many entries and then yields to the UI. */
const READ_BATCH_SIZE = 25;

export interface CacheEntry {
  opportunity: OpportunityDetail;
  byteCount: number;
}

export function getEntryKey(id: string): string {
  return ENTRY_PREFIX + id;
}

export function createEntry(
  opportunity: OpportunityDetail,
  json = JSON.stringify(opportunity),
): CacheEntry {
  return { opportunity, byteCount: getByteLength(getEntryKey(opportunity.id) + json) };
}

/** Returns the readable entries and deletes the corrupt ones. */
export async function readEntries(): Promise<CacheEntry[]> {
  const keys = await listKeys(ENTRY_PREFIX);
  const entries: CacheEntry[] = [];
  const corruptKeys: string[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
    for (const [key, json] of await AsyncStorage.multiGet(batchKeys).catch(() => [])) {
      const opportunity = parseStoredJson(json, storedDetailSchema);
      if (json && opportunity) entries.push(createEntry(opportunity, json));
      else corruptKeys.push(key);
    }
  }
  await removeKeys(corruptKeys);
  return entries;
}

export function writeEntries(entries: CacheEntry[]): Promise<boolean> {
  return writeTexts(
    entries.map(({ opportunity }) => [getEntryKey(opportunity.id), JSON.stringify(opportunity)]),
  );
}

export function removeEntries(ids: string[]): Promise<void> {
  return removeKeys(ids.map(getEntryKey));
}

export async function removeOtherVersions(): Promise<void> {
  const keys = await listKeys(ROOT_PREFIX);
  await removeKeys(keys.filter((key) => !key.startsWith(VERSION_PREFIX)));
}

export async function readHead(): Promise<OpportunitySummary[]> {
  return (await readJson(HEAD_KEY, z.array(storedSummarySchema))) ?? [];
}

export function writeHead(head: OpportunitySummary[]): Promise<boolean> {
  return writeJson(HEAD_KEY, head);
}

export function readSyncedAt(): Promise<number | null> {
  return readJson(SYNCED_AT_KEY, z.number());
}

export function writeSyncedAt(syncedAt: number): Promise<boolean> {
  return writeJson(SYNCED_AT_KEY, syncedAt);
}

export function readManifest(): Promise<StoredManifest | null> {
  return readJson(MANIFEST_KEY, storedManifestSchema);
}

export function writeManifest(manifest: StoredManifest): Promise<boolean> {
  return writeJson(MANIFEST_KEY, manifest);
}
