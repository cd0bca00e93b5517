import { LANGUAGE_DIRECTIONS, type Direction, type Language } from '@/constants/languages';
import { usePreferencesStore } from '@/stores/preferences';

export function useLanguage(): Language {
  return usePreferencesStore((state) => state.language);
}

export function useLayoutDirection(): Direction {
  return LANGUAGE_DIRECTIONS[useLanguage()];
}
