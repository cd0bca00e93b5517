// Regenerates the generated files in place and fails if that changes any of them.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '../dev/stack/paths';
import { generatedPaths, writeGeneratedFiles } from './generatedFiles';
import { runScript } from './runScript';

function listFiles(entryPath: string): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function readGeneratedFiles(): Map<string, string> {
  const filePaths = generatedPaths.flatMap((entry) => listFiles(path.join(rootDirectory, entry)));
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]));
}

runScript(async () => {
  const previousFiles = readGeneratedFiles();
  await writeGeneratedFiles();
  const currentFiles = readGeneratedFiles();

  const changedPaths = [...new Set([...previousFiles.keys(), ...currentFiles.keys()])]
    .filter((filePath) => previousFiles.get(filePath) !== currentFiles.get(filePath))
    .map((filePath) => path.relative(rootDirectory, filePath));
  if (changedPaths.length > 0) {
    throw new Error(`Outdated generated files were rewritten; commit ${changedPaths.join(', ')}`);
  }
});
