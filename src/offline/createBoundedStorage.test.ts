import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBoundedStorage } from './createBoundedStorage';

const BUDGET_BYTES = 1000;
const VALUE = 'x'.repeat(400);

test('evicts the least recently written value, also after a restart', async () => {
  const storage = createBoundedStorage('test:', BUDGET_BYTES);
  await Promise.all(['a', 'b', 'a'].map((key) => storage.setItem(key, VALUE)));

  await createBoundedStorage('test:', BUDGET_BYTES).setItem('c', VALUE);

  expect(await Promise.all(['a', 'b', 'c'].map(storage.getItem))).toEqual([VALUE, null, VALUE]);
});

test('keeps the previous value when the new one exceeds the budget in bytes', async () => {
  const storage = createBoundedStorage('test:', BUDGET_BYTES);
  await storage.setItem('a', VALUE);

  await storage.setItem('a', 'ب'.repeat(600));

  expect(await storage.getItem('a')).toBe(VALUE);
});

test('clears only its own prefix', async () => {
  const storage = createBoundedStorage('test:', BUDGET_BYTES);
  await AsyncStorage.setItem('other', VALUE);
  await storage.setItem('a', VALUE);

  await storage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
});

test('writes again after a write fails', async () => {
  const storage = createBoundedStorage('test:', BUDGET_BYTES);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await storage.setItem('a', VALUE);

  await storage.setItem('b', VALUE);

  expect(await storage.getItem('b')).toBe(VALUE);
});
