import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

// AsyncStorage rejects when the disk is full or its database is damaged. These functions are for
// data that the app can work without, so they report a failure through their return value.

/** Returns null when `json` is absent, malformed or does not match `schema`. */
export function parseStoredJson<T>(json: string | null, schema: ZodType<T>): T | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function readText(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key).catch(() => null);
}

export async function readJson<T>(key: string, schema: ZodType<T>): Promise<T | null> {
  return parseStoredJson(await readText(key), schema);
}

/** Writes all pairs in one transaction and returns whether it succeeded. */
export async function writeTexts(pairs: [key: string, value: string][]): Promise<boolean> {
  if (pairs.length === 0) return true;
  return AsyncStorage.multiSet(pairs).then(
    () => true,
    () => false,
  );
}

export function writeJson(key: string, value: unknown): Promise<boolean> {
  return writeTexts([[key, JSON.stringify(value)]]);
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => undefined);
}
