import execa from 'execa';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { serverDirectory } from './paths';
import { SetupError } from './SetupError';

export function getPythonPath(): string {
  const binDirectory = path.join(serverDirectory, '.venv/bin');
  // A failed pip install leaves an interpreter without the server's packages.
  if (!existsSync(path.join(binDirectory, 'uvicorn'))) {
    throw new SetupError(
      'server/.venv is missing or incomplete. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements-dev.txt',
    );
  }
  return path.join(binDirectory, 'python');
}

/** Runs the server's Python in `server/` and returns its standard output. */
export async function runPython(args: string[], env: Record<string, string>): Promise<string> {
  const { stdout } = await execa(getPythonPath(), args, {
    cwd: serverDirectory,
    env: { ...process.env, ...env },
  });
  return stdout;
}
