import type { Language } from '@mailsearch/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './texts/en';
import * as ja from './texts/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The first of the device's languages that the app speaks. */
export const language: Language =
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'ja') ?? 'en';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then picks `_one` for 1 and `_other` for the rest in
// any language. So the Japanese texts have both keys too.
void i18n.use(initReactI18next).init({
  lng: language,
  resources: { en: { translation: { ...en } }, ja: { translation: { ...ja } satisfies typeof en } },
  initAsync: false,
  showSupportNotice: false,
  // Mail text is interpolated: it is shown as it is, never as markup or as another key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
