import AsyncStorage from '@react-native-async-storage/async-storage';

/** Puts every zustand store in the state that it has after a launch. Stored data is kept. */
export async function resetStores() {
  const stores = [...jest.requireMock('zustand').stores];

  // Resetting a persisted store also overwrites its stored value, so the values are written back.
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await Promise.all(stores.map((store) => store.setState(store.getInitialState(), true)));
  await AsyncStorage.clear();
  await Promise.all(storedEntries.map(([key, value]) => AsyncStorage.setItem(key, value)));

  await Promise.all(stores.map((store) => store.persist?.rehydrate()));
}
