import { useColorScheme } from 'react-native';

import { themes, type Theme } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences';

export function useTheme(): Theme {
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[themePreference === 'system' ? systemScheme : themePreference];
}
