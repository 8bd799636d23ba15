import { expect, it } from 'vitest';
import { serverFormSchema } from './server-form';

const NONE = { enabled: false, url: null, hasSecret: false };
const SAVED = { enabled: true, url: 'https://home.example.com/ask', hasSecret: true };

function parse(form, saved = NONE) {
  const typed = { enabled: true, url: SAVED.url, secret: '', removeSecret: false, ...form };
  const { data, error } = serverFormSchema(saved).safeParse(typed);
  return data ?? error.issues.map(({ path, message }) => `${path}: ${message}`);
}

it.each([
  [' HTTPS://Home.Example.com/Ask\n', 'https://home.example.com/Ask'],
  ['ｈｔｔｐｓ：／／ｈｏｍｅ．example.com/ask', 'https://home.example.com/ask'],
  ['home.example.com:8443/ask', 'https://home.example.com:8443/ask'],
])('cleans the URL %j', (typed, url) => {
  expect(parse({ url: typed })).toMatchObject({ url });
});

it.each([
  ['', 'urlRequired'],
  ['http://home.example.com', 'urlNotHttps'],
  ['javascript:alert(1)', 'urlNotHttps'],
  ['https://', 'urlInvalid'],
  ['my server', 'urlInvalid'],
  [`https://example.com/${'a'.repeat(2000)}`, 'urlInvalid'],
  ['https://me:password@home.example.com', 'urlHasLogin'],
])('refuses the URL %j', (url, code) => {
  expect(parse({ url })).toEqual([`url: ${code}`]);
});

it('needs no URL while it is off', () => {
  expect(parse({ url: ' ', enabled: false })).toMatchObject({ url: '' });
});

it('takes a pasted secret, but none that a header cannot carry', () => {
  expect(parse({ secret: ' Bearer abc.DEF\n' })).toMatchObject({ secret: 'abc.DEF' });
  expect(parse({ secret: 'a\r\nX-Other: b' })).toEqual(['secret: secretInvalid']);
  expect(parse({ secret: '合言葉' })).toEqual(['secret: secretInvalid']);
});

it('needs the secret again for another host or port, but not for another path', () => {
  const url = 'https://other.example.com/ask';
  expect(parse({ url }, SAVED)).toEqual(['secret: secretNeeded']);
  expect(parse({ url: 'https://home.example.com:8443' }, SAVED)).toEqual(['secret: secretNeeded']);
  expect(parse({ url: 'https://HOME.example.com:443/v2' }, SAVED)).toMatchObject({ secret: '' });
  expect(parse({ url, secret: 'new' }, SAVED)).toMatchObject({ url });
  expect(parse({ url, removeSecret: true }, SAVED)).toMatchObject({ url });
});
