import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

/** Applies the theme preference to the views that the system draws, such as the date dialog. */
export function useNativeColorScheme(): void {
  const themePreference = usePreferencesStore((state) => state.themePreference);

  useEffect(() => {
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);
}
