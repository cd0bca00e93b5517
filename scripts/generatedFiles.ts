import execa from 'execa';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';

import { rootDirectory } from '../dev/stack/paths';
import { runPython } from '../dev/stack/python';

const locationsPath = 'src/constants/locations.json';

/** Relative to the repository root. */
export const generatedPaths = ['server/openapi.json', 'src/api/generated', locationsPath];

export async function writeGeneratedFiles(): Promise<void> {
  await runPython(['-m', 'dareecha.openapi'], {});
  await execa('openapi-ts', { cwd: rootDirectory, preferLocal: true });
  await copyFile(
    path.join(rootDirectory, 'server/dareecha/locations/locations.json'),
    path.join(rootDirectory, locationsPath),
  );
}
