import execa from 'execa';
import getPort from 'get-port';
import path from 'node:path';

import { testLogins, testPin } from './signInProvider/testLogins';
import { getConfiguredDatabaseUrl } from './stack/database';
import { devDirectory, rootDirectory } from './stack/paths';
import { SetupError } from './stack/SetupError';
import { startBackend } from './stack/startBackend';

const deviceHost = process.env.DEV_HOST;

function printSummary(previewUrl: string, apiUrl: string): void {
  const lines = [
    '',
    `Preview   ${previewUrl}`,
    `API       ${apiUrl}`,
    '',
    `Test logins (PIN ${testPin})`,
    ...testLogins.map(({ label, description }) => `  ${label.padEnd(22)}${description}`),
    '',
  ];
  process.stdout.write(`${lines.join('\n')}\n`);
}

function startMetro(port: number, apiUrl: string): execa.ExecaChildProcess {
  const hostType = deviceHost ? 'lan' : 'localhost';
  return execa(
    'expo',
    ['start', 'dev', '--dev-client', '--host', hostType, '--port', String(port)],
    {
      cwd: rootDirectory,
      preferLocal: true,
      stdio: 'inherit',
      reject: false,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: deviceHost,
      },
    },
  );
}

async function runDevStack(): Promise<void> {
  const host = deviceHost ?? '127.0.0.1';
  const metroPort = await getPort({ port: 8081 });
  const previewUrl = `http://localhost:${metroPort}`;

  process.stdout.write('Preparing the database and starting the API...\n');
  const backend = await startBackend({
    databaseUrl: getConfiguredDatabaseUrl(),
    mediaDirectory: path.join(devDirectory, '.media'),
    host,
    previewOrigins: [previewUrl, `http://${host}:${metroPort}`],
    preferredPorts: { api: 8000, issuer: 9400 },
    apiOutput: process.stdout,
  });
  printSummary(previewUrl, backend.apiUrl);

  const metro = startMetro(metroPort, backend.apiUrl);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => metro.kill());
  const { failed, killed } = await metro;
  await backend.stop();
  if (failed && !killed) process.exitCode = 1;
}

runDevStack().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
