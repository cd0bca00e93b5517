interface BundleSizes {
  bytecodeBytes: number;
  assetBytes: number;
}

export const androidBudgets: BundleSizes = { bytecodeBytes: 6_400_000, assetBytes: 2_500_000 };

/** `sources` are a source map's paths, which are relative to the repository root. */
export function listDevelopmentModules(sources: string[]): string[] {
  return sources.filter((source) => /^\/?(dev|tests|e2e)\//.test(source));
}

export function listExceededBudgets(sizes: BundleSizes): (keyof BundleSizes)[] {
  const names = ['bytecodeBytes', 'assetBytes'] as const;
  return names.filter((name) => sizes[name] > androidBudgets[name]);
}
