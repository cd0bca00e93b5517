import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { ZodType } from 'zod';

import { ACCOUNT_STORAGE_PREFIX, getAccountStorageKey } from '@/stores/accountStorage';
import { useSessionStore, useUserId } from '@/stores/session';
import { listKeys, readJson, readText, removeKeys, writeJson } from '@/utils/storage';

const SAVE_DELAY_MS = 400;
const DRAFT_PREFIX = 'draft:';

export interface Draft<TValues> {
  isLoaded: boolean;
  /** The values stored when the hook mounted; null if there were none or `schema` rejects them. */
  draft: TValues | null;
  saveDraft: (values: TValues) => void;
  clearDraft: () => Promise<void>;
}

/** Returns the JSON text of every draft on this phone. */
export async function readAllDrafts(): Promise<string[]> {
  const keys = await listKeys(ACCOUNT_STORAGE_PREFIX);
  const drafts = await Promise.all(keys.filter((key) => key.includes(DRAFT_PREFIX)).map(readText));
  return drafts.filter((draft) => draft !== null);
}

/** Form values that survive closing the app and are erased when the session ends. */
export function useDraft<TValues>(name: string, schema: ZodType<TValues>): Draft<TValues> {
  const userId = useUserId();
  const key = userId === null ? null : getAccountStorageKey(userId, DRAFT_PREFIX + name);
  const [loaded, setLoaded] = useState<{ key: string; draft: TValues | null } | null>(null);
  const readDraft = useEffectEvent((draftKey: string) => readJson(draftKey, schema));
  const writeDraft = useDebouncedCallback((ownerId: string, draftKey: string, values: TValues) => {
    if (ownerId === useSessionStore.getState().userId) void writeJson(draftKey, values);
  }, SAVE_DELAY_MS);

  useEffect(() => {
    if (key === null) return undefined;
    let isCurrent = true;
    void readDraft(key).then((draft) => {
      if (isCurrent) setLoaded({ key, draft });
    });
    const subscription = AppState.addEventListener('change', () => writeDraft.flush());
    return () => {
      isCurrent = false;
      subscription.remove();
      writeDraft.flush();
    };
  }, [key, writeDraft]);

  const current = loaded?.key === key ? loaded : null;
  return {
    isLoaded: key === null || current !== null,
    draft: current?.draft ?? null,
    saveDraft: (values) => {
      if (userId !== null && key !== null) writeDraft(userId, key, values);
    },
    clearDraft: async () => {
      writeDraft.cancel();
      if (key === null) return;
      setLoaded({ key, draft: null });
      await removeKeys([key]);
    },
  };
}
