import { androidBudgets, listDevelopmentModules, listExceededBudgets } from './bundleRules';

test('lists modules of dev/ but not a dev directory of a dependency', () => {
  const sources = ['/src/createApp.tsx', '/dev/fakes/clipboard.ts', '/node_modules/a/dev/b.js'];

  expect(listDevelopmentModules(sources)).toEqual(['/dev/fakes/clipboard.ts']);
});

test('lists only a size that is above its budget', () => {
  const sizes = { ...androidBudgets, assetBytes: androidBudgets.assetBytes + 1 };

  expect(listExceededBudgets(sizes)).toEqual(['assetBytes']);
});
