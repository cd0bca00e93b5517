// Runs the server's Python in server/ with this script's arguments.
import execa from 'execa';

import { serverDirectory } from '../dev/stack/paths';
import { getPythonPath } from '../dev/stack/python';
import { runScript } from './runScript';

runScript(() =>
  execa(getPythonPath(), process.argv.slice(2), { cwd: serverDirectory, stdio: 'inherit' }),
);
