import AsyncStorage from '@react-native-async-storage/async-storage';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test('returns the stored token', async () => {
  await tokenStorage.setToken('secret');

  expect(await tokenStorage.getToken()).toBe('secret');
});

test('discards a token that the keychain kept from an earlier installation', async () => {
  await tokenStorage.setToken('secret');
  await AsyncStorage.clear();

  expect(await tokenStorage.getToken()).toBeNull();
});
