import execa from 'execa';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { serverDirectory } from './paths';
import { SetupError } from './SetupError';

export function getPythonPath(): string {
  const pythonPath = path.join(serverDirectory, '.venv/bin/python');
  if (!existsSync(pythonPath)) {
    throw new SetupError(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install --retries 0 -r server/requirements-dev.txt',
    );
  }
  return pythonPath;
}

/** Runs the server's Python in `server/` and returns its standard output. */
export async function runPython(args: string[], env: Record<string, string>): Promise<string> {
  const { stdout } = await execa(getPythonPath(), args, {
    cwd: serverDirectory,
    env: { ...process.env, ...env },
  });
  return stdout;
}
