import type { Language } from '@mailsearch/core';
import { createInstance, type i18n } from 'i18next';
import * as en from './texts/en';
import * as ja from './texts/ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules, and i18next then picks `_one` for 1 and `_other` for the rest in
// any language. So the Japanese texts have both keys too.
export function createTranslator(language: Language): i18n {
  const texts: typeof en = language === 'ja' ? ja : en;
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: { ...texts } } },
    initAsync: false,
    showSupportNotice: false,
    // Mail text is interpolated: it is shown as it is, never as markup or as another key.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return translator;
}
