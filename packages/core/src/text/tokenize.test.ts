import { hamMessages } from '@mailsearch/testkit/ham';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { locate } from './locate';
import { fold } from './normalize';
import { unfolder } from './offsets';
import { tokenize } from './tokenize';

it.each([
  ['When is the Parking contract?', ['park', 'contract']],
  ['駐車場', ['駐車', '車場', '場']],
  ['鍵', ['鍵']],
  ['𠮷田', ['𠮷田', '田']],
  ['¥24,200 on 3,4', ['24200', '3', '4']],
  ['B14号室', ['b', '14', '号室', '室']],
  ['X7K2P9', ['x7k2p9']],
  ['주차장 Договор', ['주차', '차장', '장', 'договор']],
  ['"*" NEAR( 🙂', ['near']],
])('tokenizes %s', (text, terms) => {
  expect(tokenize(text)).toEqual(terms);
});

it.each([
  ['ＰＡＲＫＩＮＧ', 'parked'],
  ['Café Straße', 'cafe strasse'],
  ['cafe\u0301', 'CAFÉ'],
  ['paid for the children', 'pay child'],
  ['ｶﾞｽ', 'がす'],
  ['チケット', 'ちけっと'],
  ['B-14', 'b14'],
  ['in\u00advoice', 'invoices'],
])('reads %s as %s', (one, other) => {
  expect(tokenize(one)).toEqual(tokenize(other));
});

it('keeps voiced kana apart', () => {
  expect(tokenize('かき')).not.toEqual(tokenize('ガキ'));
});

it('locates every term of real mail, so that nothing is indexed that cannot be ranked', () => {
  const words = new Set(
    hamMessages()
      .slice(0, 800)
      .flatMap((mail) =>
        Buffer.from(mail)
          .toString()
          .toLowerCase()
          .match(/[a-z0-9]+/g),
      ),
  );
  const lost = [...words].filter((word) =>
    tokenize(word).some((term) => locate(` ${word} `, term, 1).length === 0),
  );
  expect(words.size).toBeGreaterThan(10_000);
  expect(lost).toEqual([]);
});

it('locates whole words and numbers only', () => {
  expect(locate('carpet, scar, cars', 'car', 9)).toEqual([{ start: 14, end: 18 }]);
  expect(locate('124,200 or 24,200', '24200', 9)).toEqual([{ start: 11, end: 17 }]);
  expect(locate('11月と1月', '1月', 9)).toEqual([{ start: 4, end: 6 }]);
});

it('carries offsets back through characters that folding lengthens, joins or drops', () => {
  const piece = fc.constantFrom(
    '㈱',
    'ｶﾞ',
    'ß',
    'e\u0301',
    '\u200b',
    'İ',
    '…',
    '🙂',
    '❤️',
    '½',
    'カ\u3099',
    '\u1112\u1161\u11ab',
    'Ａ',
    ' ',
    '㌔',
    '𝐀',
    '\n',
  );
  fc.assert(
    fc.property(fc.array(piece), fc.array(piece), (before, after) => {
      const text = `${before.join('')} ﾊﾟｽ ${after.join('')}`;
      const [span] = locate(fold(text), 'ぱす', 1);
      const { start, end } = unfolder(text)(span);
      expect(text.slice(start, end)).toBe('ﾊﾟｽ');
    }),
    propertyRuns(500),
  );
});
