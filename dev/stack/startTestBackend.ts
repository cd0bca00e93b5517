import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, getConfiguredDatabaseUrl, replaceDatabaseName } from './database';
import { startBackend, type Backend, type BackendOptions } from './startBackend';

type TestBackendOptions = Partial<Pick<BackendOptions, 'previewOrigins' | 'apiOutput'>>;

/** Starts a seeded backend with its own database and media directory; `stop` deletes both. */
export async function startTestBackend(options: TestBackendOptions = {}): Promise<Backend> {
  const name = `dareecha_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getConfiguredDatabaseUrl(), name);
  const mediaDirectory = path.join(tmpdir(), name);

  async function deleteData(): Promise<void> {
    await rm(mediaDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  const backend = await startBackend({
    databaseUrl,
    mediaDirectory,
    host: '127.0.0.1',
    previewOrigins: [],
    ...options,
  }).catch(async (error: unknown) => {
    await deleteData();
    throw error;
  });

  async function stop(): Promise<void> {
    await backend.stop();
    await deleteData();
  }

  return { ...backend, stop };
}
