import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/constants/languages';
import type { ColorScheme } from '@/constants/theme';
import { i18n } from '@/locales';
import { getDeviceLanguage } from '@/utils/deviceLanguage';

type ThemePreference = ColorScheme | 'system';

interface PreferencesState {
  themePreference: ThemePreference;
  language: Language;
  setThemePreference: (themePreference: ThemePreference) => void;
  setLanguage: (language: Language) => void;
}

/** True once reading the stored preferences has finished, also when the read failed. */
export const useArePreferencesLoaded = create<boolean>(() => false);

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      themePreference: 'system',
      language: getDeviceLanguage(),
      setThemePreference: (themePreference) => set({ themePreference }),
      setLanguage: (language) => set({ language }),
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => useArePreferencesLoaded.setState(true),
    },
  ),
);

usePreferencesStore.subscribe(({ language }) => {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
});

/** Resolves once the current preferences are on disk. */
export async function flushPreferences(): Promise<void> {
  await usePreferencesStore.setState({});
}
