import { expect, test } from 'vitest';
import { hostAfterAddress, portAfterTls, suggestDomains, withDomain } from './presets';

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

test('the host follows the address, and is blank for an unknown domain', () => {
  expect(hostAfterAddress('', '', 'Kai＠Gmail.com ')).toBe('imap.gmail.com');
  expect(hostAfterAddress('imap.gmail.com', 'a@gmail.com', 'a@me.com')).toBe('imap.mail.me.com');
  expect(hostAfterAddress('imap.gmail.com', 'a@gmail.com', 'a@example.com')).toBe('');
});

test("the owner's own host and port are never overwritten", () => {
  expect(hostAfterAddress('mail.example.com', 'a@gmail.com', 'a@me.com')).toBe('mail.example.com');
  expect(portAfterTls('1993', false)).toBe('1993');
});

test('the usual port follows the TLS setting', () => {
  expect(portAfterTls('993', false)).toBe('143');
  expect(portAfterTls('143', true)).toBe('993');
});
