import { expect, test } from 'vitest';
import { portAfterTls, suggestDomains, withDomain } from './presets';

test('suggests the domains that continue the address, by language', () => {
  expect(suggestDomains('kai', 'en')).toContain('gmail.com');
  expect(suggestDomains('kai@Y', 'en')).toEqual(['yahoo.com']);
  expect(suggestDomains('ｋａｉ＠ｙ', 'ja')).toEqual(['yahoo.co.jp']);
  expect(suggestDomains('kai@gmail.com', 'en')).toEqual([]);
  expect(suggestDomains('', 'en')).toEqual([]);
  expect(suggestDomains('kai@example', 'en')).toEqual([]);
});

test('a domain replaces only what follows the @', () => {
  expect(withDomain(' Kai ', 'me.com')).toBe('kai@me.com');
  expect(withDomain('kai＠gm', 'gmail.com')).toBe('kai@gmail.com');
});

test('the usual port follows the TLS setting, and no other does', () => {
  expect(portAfterTls('1993', false)).toBe('1993');
  expect(portAfterTls('993', false)).toBe('143');
  expect(portAfterTls('143', true)).toBe('993');
});
