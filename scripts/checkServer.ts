import execa from 'execa';

import { serverDirectory } from '../dev/stack/paths';
import { getPythonPath } from '../dev/stack/python';
import { startTestBackend } from '../dev/stack/startTestBackend';
import { runScript } from './runScript';

const ruffTargets = ['--config', 'pyproject.toml', '.', '../dev/seed'];

async function runModule(args: string[], env: Record<string, string> = {}): Promise<void> {
  await execa(getPythonPath(), ['-m', ...args], {
    cwd: serverDirectory,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
}

/** Fails when the models differ from the schema that the migrations build. */
async function checkMigrations(): Promise<void> {
  const backend = await startTestBackend();
  try {
    await runModule(['alembic', 'check'], backend.env);
  } finally {
    await backend.stop();
  }
}

runScript(async () => {
  await runModule(['ruff', 'check', ...ruffTargets]);
  await runModule(['ruff', 'format', '--check', ...ruffTargets]);
  await runModule(['mypy']);
  await checkMigrations();
});
