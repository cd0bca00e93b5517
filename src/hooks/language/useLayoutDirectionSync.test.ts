import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { i18n } from '@/locales';
import { usePreferencesStore } from '@/stores/preferences';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useLayoutDirectionSync } from './useLayoutDirectionSync';

async function selectUrdu() {
  await act(async () => usePreferencesStore.getState().setLanguage('ur'));
}

test('a launch in the matching direction does not reload', async () => {
  const { services } = await renderHookWithProviders(useLayoutDirectionSync);

  expect(services.layoutDirection.reloadCount).toBe(0);
});

test('selecting Urdu reloads once, right to left', async () => {
  const { services } = await renderHookWithProviders(useLayoutDirectionSync);

  await selectUrdu();

  expect(services.layoutDirection.reloadCount).toBe(1);
  expect(services.layoutDirection.isRightToLeft()).toBe(true);
});

test('selecting Urdu switches the strings', async () => {
  await selectUrdu();

  expect(i18n.t('appName')).toBe('دریچہ');
});

test('the selected language is stored', async () => {
  await selectUrdu();

  expect(await AsyncStorage.getItem('preferences')).toContain('"language":"ur"');
});
