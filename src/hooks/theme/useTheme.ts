import { Appearance } from 'react-native';
import { create } from 'zustand';

import { themes, type Theme } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences';

// One listener for the app: `useColorScheme` would add one for each text, icon and style sheet.
const useSystemSchemeStore = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemSchemeStore.setState({ scheme: colorScheme }),
);

export function useTheme(): Theme {
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const systemScheme = useSystemSchemeStore(({ scheme }) => (scheme === 'dark' ? 'dark' : 'light'));
  return themes[themePreference === 'system' ? systemScheme : themePreference];
}
