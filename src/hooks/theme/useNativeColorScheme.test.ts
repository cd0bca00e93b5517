import { renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { useNativeColorScheme } from './useNativeColorScheme';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s theme sets the native colour scheme to %s', (themePreference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  usePreferencesStore.setState({ themePreference });

  renderHook(useNativeColorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
