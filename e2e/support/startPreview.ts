import execa from 'execa';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import serveHandler from 'serve-handler';

import { devDirectory } from '../../dev/stack/paths';

interface Preview {
  url: string;
  stop: () => Promise<void>;
}

/** Exports the dev entry for the browser and serves it on a free loopback port. */
export async function startPreview(): Promise<Preview> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'dareecha-preview-'));
  await execa(
    'expo',
    [
      'export',
      '--platform',
      'web',
      '--no-minify',
      `--max-workers=${availableParallelism()}`,
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: devDirectory,
      preferLocal: true,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  const server = createServer((request, response) => {
    void serveHandler(request, response, {
      public: outputDirectory,
      rewrites: [{ source: '**', destination: '/index.html' }],
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function stop(): Promise<void> {
    server.closeAllConnections();
    server.close();
    await rm(outputDirectory, { recursive: true });
  }

  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}
