import { afterEach, expect, test, vi } from 'vitest';
import * as en from './texts/en';
import * as ja from './texts/ja';
import { createTranslator } from './translator';

afterEach(() => vi.unstubAllGlobals());

function variablesIn(texts) {
  if (typeof texts === 'string') return [...new Set(texts.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, variablesIn(text)]));
}

test('both languages have the same texts, with the same variables', () => {
  expect(variablesIn(ja)).toEqual(variablesIn(en));
});

test('counts read well without Intl.PluralRules, as on Hermes', () => {
  vi.stubGlobal('Intl', {
    NumberFormat: Intl.NumberFormat,
    getCanonicalLocales: Intl.getCanonicalLocales,
  });
  const counts = (language) =>
    [1, 4150].map((count) => createTranslator(language).t('common.messages', { count }));
  expect(counts('en')).toEqual(['1 message', '4,150 messages']);
  expect(counts('ja')).toEqual(['1通', '4,150通']);
});

test.each(['<b>R&D</b>', '$t(common.back)', '{{sender}}', "$& $' $1"])(
  '%s stays text',
  (sender) => {
    expect(createTranslator('en').t('search.operators.from', { text: sender })).toBe(
      `from ${sender}`,
    );
  },
);
