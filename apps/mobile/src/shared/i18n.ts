import type { Language } from '@mailsearch/core';
import { getLocales } from 'expo-localization';
import { createTranslator } from './translator';

/** The first of the device's languages that the app speaks. */
export const language: Language =
  getLocales()
    .map((locale) => locale.languageCode)
    .find((code) => code === 'en' || code === 'ja') ?? 'en';

export const locale = getLocales()[0].languageTag;

export const i18n = createTranslator(language);
