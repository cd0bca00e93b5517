// Exports the production entry for both platforms and checks the bundles' contents and sizes.
import execa from 'execa';
import { readFileSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { rootDirectory } from '../dev/stack/paths';
import { androidBudgets, listDevelopmentModules, listExceededBudgets } from './bundleRules';
import { runScript } from './runScript';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', PlatformExport>;
}

const outputDirectory = path.join(rootDirectory, 'dist');

// The Hermes compiler has no Linux build for Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readExportedJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));
}

function getExportedSize(filePath: string): number {
  return statSync(path.join(outputDirectory, filePath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function exportBundles(): Promise<ExportMetadata> {
  // By default Metro uses only one of two cores.
  const workerOption = `--max-workers=${availableParallelism()}`;
  const args = ['export', '--platform=android', '--platform=ios', '--source-maps', workerOption];
  await execa('expo', canCompileBytecode ? args : [...args, '--no-bytecode'], {
    cwd: rootDirectory,
    preferLocal: true,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  });
  return readExportedJson<ExportMetadata>('metadata.json');
}

function checkModules({ bundle }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(`${bundle}.map does not list /src/createApp.tsx; its path format has changed`);
  }
  const developmentModules = listDevelopmentModules(sources);
  if (developmentModules.length > 0) {
    throw new Error(`${bundle} contains development modules: ${developmentModules.join(', ')}`);
  }
}

function checkSizes({ bundle, assets }: PlatformExport): void {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const sizes = {
    bytecodeBytes: getExportedSize(bundle),
    assetBytes: assetPaths.reduce((total, assetPath) => total + getExportedSize(assetPath), 0),
  };
  console.log(
    `Android ${canCompileBytecode ? 'bytecode' : 'JavaScript'}: ${formatMegabytes(sizes.bytecodeBytes)} (budget ${formatMegabytes(androidBudgets.bytecodeBytes)})`,
  );
  console.log(
    `Android assets: ${formatMegabytes(sizes.assetBytes)} (budget ${formatMegabytes(androidBudgets.assetBytes)})`,
  );
  const exceededBudgets = listExceededBudgets(sizes);
  if (exceededBudgets.length > 0) {
    throw new Error(`The Android export exceeds its budget for ${exceededBudgets.join(', ')}`);
  }
}

runScript(async () => {
  const { android, ios } = (await exportBundles()).fileMetadata;
  checkModules(android);
  checkModules(ios);
  checkSizes(android);
});
