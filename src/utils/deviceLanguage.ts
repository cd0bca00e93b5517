import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/constants/languages';

/** Returns the phone's most preferred language that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
