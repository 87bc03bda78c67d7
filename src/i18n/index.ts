import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en.json';
import ko from './locales/ko.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Language = 'en' | 'ko';

/** The first of the device's languages that we speak. */
export function languageFor(locales: readonly Locale[]): Language {
  const known = locales.find(({ languageCode }) => languageCode === 'ko' || languageCode === 'en');
  return known?.languageCode === 'ko' ? 'ko' : 'en';
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so no message may use `count`.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ko: { translation: ko satisfies typeof en } },
  lng: languageFor(getLocales()),
  initAsync: false,
  interpolation: { escapeValue: false },
});
