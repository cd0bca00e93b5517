import type { FullConfig } from '@playwright/test';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';

import { startTestBackend } from '../../dev/stack/startTestBackend';
import { startPreview } from './startPreview';

function createApiLog({ projects }: FullConfig): NodeJS.WritableStream {
  const outputDirectory = projects[0]?.outputDir;
  if (!outputDirectory) throw new Error('config.projects is empty');
  mkdirSync(outputDirectory, { recursive: true });
  return createWriteStream(path.join(outputDirectory, 'api.log'));
}

/** Starts a backend, and a preview unless `PREVIEW_URL` names a running one. Returns the teardown. */
export default async function setUpStack(config: FullConfig): Promise<() => Promise<void>> {
  const runningPreviewUrl = process.env.PREVIEW_URL;
  const preview = runningPreviewUrl ? { url: runningPreviewUrl, stop: null } : await startPreview();
  const backend = await startTestBackend({
    previewOrigins: [new URL(preview.url).origin],
    apiOutput: createApiLog(config),
  });
  process.env.E2E_SERVER_ENV = JSON.stringify(backend.env);
  process.env.E2E_STACK_URLS = JSON.stringify({
    previewUrl: preview.url,
    apiUrl: backend.apiUrl,
    issuerUrl: backend.issuerUrl,
  });

  return async () => {
    await Promise.all([backend.stop(), preview.stop?.()]);
  };
}
