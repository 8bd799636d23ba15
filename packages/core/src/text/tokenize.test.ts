import { hamMessages } from '@mailsearch/testkit/ham';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { locateInFileName, locatorOf } from './locate';
import { fold } from './normalize';
import { foldWithOffsets } from './offsets';
import { fileTermText, pacedTermText, peopleTermText, termText, tokenize } from './tokenize';

const split = (terms) => terms.split(' ').filter(Boolean);

afterEach(() => vi.restoreAllMocks());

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
  ['管理組合の総\n会です', '管理組合の総会です'],
  ['チケ\r\n> ット', 'チケット'],
  ['مُدَرِّسَة أحمد', 'مدرسة احمد'],
  ['שָׁלוֹם', 'שלום'],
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
    tokenize(word).some((term) => locatorOf(` ${word} `)(term, 1).length === 0),
  );
  expect(words.size).toBeGreaterThan(10_000);
  expect(lost).toEqual([]);
});

it('locates whole words and numbers only', () => {
  expect(locatorOf('carpet, scar, cars')('car', 9)).toEqual([{ start: 14, end: 18 }]);
  expect(locatorOf('124,200 or 24,200')('24200', 9)).toEqual([{ start: 11, end: 17 }]);
  expect(locatorOf('11月と1月')('1月', 9)).toEqual([{ start: 4, end: 6 }]);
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
    'น้ำ',
    '👨‍👩‍👧',
    '🈁',
    '🥲',
    'مُدَرِّ',
    'a\u0301\u0323\u0301',
    '𠮷',
    'ﾞ',
    'x'.repeat(500),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.array(piece), (before, after) => {
      const text = `${before.join('')} ﾊﾟｽ ${after.join('')}`;
      const [span] = locatorOf(fold(text))('ぱす', 1);
      const { start, end } = foldWithOffsets(text).unfold(span);
      expect(text.slice(start, end)).toBe('ﾊﾟｽ');
    }),
    propertyRuns(500),
  );
});

it.each([
  ['Call (610) 518-5700 24 hours', '6105185700', '610) 518-5700'],
  ['Call 610.518.5700', '5185700', '518.5700'],
  ['TEL ０９０ー１２３４ー５６７８', '09012345678', '０９０ー１２３４ー５６７８'],
  ['+81 90-1234-5678', '9012345678', '90-1234-5678'],
  ['+819012345678', '9012345678', '9012345678'],
  ['+44 (0)113 496 0123', '1134960123', '113 496 0123'],
  ['Your code is 481 516.', '481516', '481 516'],
  ['Order INV-2026-0042', '20260042', '2026-0042'],
  ['Key X7K-2P9', 'x7k2p9', 'X7K-2P9'],
  ['The Wi-Fi is on', 'wifi', 'Wi-Fi'],
  ['two check-ups', 'checkup', 'check-ups'],
  ['Your AT&T bill', 'at＆t', 'AT&T'],
  ['Your AT&T bill', 'att', 'AT&T'],
  ['See The Who live', 'the\u3000who', 'The Who'],
  ['Write to Jo.Lee@example.org.', 'jo．lee＠example．org', 'Jo.Lee@example.org'],
  ['13月と2027年03月分', '3月', '03月'],
  ['組合の総\n会', '総会', '総\n会'],
])('indexes and locates %s as %s', (text, term, marked) => {
  expect(split(termText(text))).toContain(term);
  const spans = locatorOf(fold(text))(term, 9).map(foldWithOffsets(text).unfold);
  expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual([marked]);
});

it('puts compounds after the running text, so that neighbours stay neighbours', () => {
  expect(split(termText('Wi-Fi code 518-5700 here B-14 now'))).toEqual(
    split('wi fi code 518 5700 b 14 now wifi 5185700'),
  );
});

it('joins nothing across an empty line, and takes no grammar for a name', () => {
  expect(split(termText('総\n\n会 the who. The cat'))).toEqual(['総', '会', 'cat']);
});

it('gives a person the terms of the name and the address, without its suffix', () => {
  const terms = (name, address) => split(peopleTermText([{ name, address }]));
  expect(terms('An Do', 'an.do84@shop.example.co.jp')).toEqual(
    split('an do 84 shop exampl an．do84＠shop．example．co．jp'),
  );
  expect(terms('jo@example.org', 'jo@example.org')).toEqual(['jo', 'exampl', 'jo＠example．org']);
  expect(terms('田中 太郎', '')).toContain('中太');
});

it('splits file names into words, and locates those', () => {
  const name = 'Grade3_SupplyList.pdf';
  expect(split(fileTermText([name]))).toEqual(split('grade 3 suppli list pdf supplylist'));
  expect(locateInFileName(name, 'list')).toEqual([{ start: 13, end: 17 }]);
  expect(locateInFileName(name, 'supplylist')).toEqual([{ start: 7, end: 17 }]);
});

it('composes the voicing marks that the normaliser of iOS leaves apart', () => {
  const native = String.prototype.normalize;
  vi.spyOn(String.prototype, 'normalize').mockImplementation(function (form) {
    if (form !== 'NFKC') return native.call(this, form);
    return this.split(/(?=[ﾞﾟ])/)
      .map((piece) => native.call(piece, form))
      .join('');
  });
  expect('ｶﾞｽ'.normalize('NFKC')).toBe('カ\u3099ス');
  expect(tokenize('ｶﾞｽ ﾊﾟﾝ')).toEqual(['がす', 'す', 'ぱん', 'ん']);
});

it.each(['\u0301\u0323', '\u0e48\u0e38', 'a-', 'a.', '1 ', '1-', 'a@', '総\n', '月'])(
  'reads a mail of nothing but %j in linear time',
  (piece) => {
    const text = `e${piece.repeat(130_000)} needle`;
    expect(termText(text)).toContain('needl');
    const folded = fold(text);
    expect(locatorOf(folded)('ab', 9)).toEqual([]);
    expect(foldWithOffsets(text).unfold(locatorOf(folded)('needl', 1)[0]).end).toBe(text.length);
  },
);

it('reads a long text in steps, to the same terms', async () => {
  const text = 'Wi-Fi costs 24,200 in May\n案内を送付\nします。\r\nCovid-19\n\n'.repeat(1500);
  const termsIn = (terms) => terms.split(' ').filter(Boolean).join(' ');
  let pauses = 0;
  const paced = await pacedTermText(text, async () => void pauses++);
  expect(termsIn(paced)).toBe(termsIn(termText(text)));
  expect(pauses).toBeGreaterThan(4);
});
