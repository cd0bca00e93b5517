// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/constants/languages';
import { getDeviceLanguage } from '@/utils/deviceLanguage';

import { en } from './en';
import { ur } from './ur';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, ur };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  showSupportNotice: false,
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the language that strings are currently translated into. */
export function getActiveLanguage(): Language {
  return i18n.language === 'ur' ? 'ur' : 'en';
}
