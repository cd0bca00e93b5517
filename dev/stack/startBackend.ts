import getPort from 'get-port';
import { mkdir } from 'node:fs/promises';

import { clientId, testPin } from '../signInProvider/testLogins';
import { createDatabaseIfMissing } from './database';
import { devDirectory, rootDirectory, serverDirectory } from './paths';
import { getPythonPath, runPython } from './python';
import { startService } from './startService';

export interface BackendOptions {
  databaseUrl: string;
  mediaDirectory: string;
  host: string;
  /** Origins of the browser preview, which the API must allow for CORS. */
  previewOrigins: string[];
  /** A free port replaces a preferred one that is absent or in use. */
  preferredPorts?: { api: number; issuer: number };
  apiOutput?: NodeJS.WritableStream;
}

export interface Backend {
  apiUrl: string;
  issuerUrl: string;
  databaseUrl: string;
  /** The server's settings, for operator commands against this backend. */
  env: Record<string, string>;
  stop: () => Promise<void>;
}

/** Creates, migrates and seeds the database as needed, then starts the sign-in provider and the API. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { databaseUrl, mediaDirectory, host, previewOrigins, preferredPorts, apiOutput } = options;
  const pythonPath = getPythonPath();
  await createDatabaseIfMissing(databaseUrl);
  await mkdir(mediaDirectory, { recursive: true });

  const apiPort = await getPort({ host, port: preferredPorts?.api });
  const issuerPort = await getPort({ host, port: preferredPorts?.issuer });
  const apiUrl = `http://${host}:${apiPort}`;
  const issuerUrl = `http://${host}:${issuerPort}`;
  const env = {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL: apiUrl,
    SESSION_SECRET: '5f0c1d7be2a94c38a6d3f41e9b7708c2d45a61f3e8b0479c',
    PIN_PEPPER: 'b83e6a20c7f14d95803b5e1a9c64d7f2a01e8c53d69b47f0',
    OIDC_ISSUER: issuerUrl,
    OIDC_CLIENT_ID: clientId,
    MEDIA_DIRECTORY: mediaDirectory,
    CORS_ORIGINS: previewOrigins.join(','),
    SUPPORT_CONTACT: 'support@example.org',
  };

  await runPython(['-m', 'dareecha', 'migrate'], env);
  await runPython(['-m', 'seed'], { ...env, PYTHONPATH: devDirectory, SEED_PIN: testPin });

  const provider = await startService({
    command: process.execPath,
    args: ['--import', 'tsx', 'dev/signInProvider/main.ts'],
    cwd: rootDirectory,
    env,
    readinessUrl: `${issuerUrl}/.well-known/openid-configuration`,
  });
  const api = await startService({
    command: pythonPath,
    args: [
      '-m',
      'uvicorn',
      '--factory',
      'dareecha.main:create_app',
      `--host=${host}`,
      `--port=${apiPort}`,
    ],
    cwd: serverDirectory,
    env,
    readinessUrl: `${apiUrl}/ready`,
    output: apiOutput,
  }).catch(async (error: unknown) => {
    await provider.stop();
    throw error;
  });

  async function stop(): Promise<void> {
    await Promise.all([api.stop(), provider.stop()]);
  }

  return { apiUrl, issuerUrl, databaseUrl, env, stop };
}
