import { propertyRuns } from '@mailsearch/testkit/property-runs';
import { rawMail, utf8 } from '@mailsearch/testkit/raw-mail';
import fc from 'fast-check';
import { addressParser } from 'postal-mime';
import { describe, expect, it } from 'vitest';
import { readAddresses } from './addresses';
import { readHeader } from './header';

const read = (text: string) => readHeader(rawMail(`${text}\n\n`), null);

describe('subject', () => {
  it.each([
    ['a fold', 'Lease\n\t renewal', 'Lease renewal'],
    ['Q encoding', '=?iso-8859-1?q?Th=E9_time?= today', 'Thé time today'],
    ['a character split between padded words', '=?utf-8?B?5Lya6A==?=\n =?UTF-8?B?rbA=?=', '会議'],
    ['a character split between B and Q', '=?utf-8?B?5Lya6A==?= =?utf-8?Q?=AD=B0?=', '会議'],
    ['whole ISO-2022-JP words', '=?iso-2022-jp?B?GyRCMnEbKEI=?= '.repeat(2), '会会'],
    ['a split ISO-2022-JP word', '=?iso-2022-jp?B?GyRCMg==?= =?iso-2022-jp?B?cRsoQg==?=', '会'],
    ['a word that was cut short', '=?utf-8?B?5Lya6A==?= =?utf-8?B?rbDo?=', '会議\ufffd'],
    ['raw UTF-8', utf8('会議　のお知らせ'), '会議　のお知らせ'],
    ['raw windows-1252', 'Only \xa340', 'Only £40'],
    ['encoded control characters', '=?utf-8?Q?a=00b=0D=0Ac?=', 'a b c'],
  ])('reads %s', (_kind, field, subject) => {
    expect(read(`SUBJECT: ${field}`).subject).toBe(subject);
  });
});

describe('addresses', () => {
  it.each([
    ['ann@example.com', ['ann@example.com']],
    ['<ann@example.com>,\n bo@example.com', ['ann@example.com', 'bo@example.com']],
    ['"Lee, Ann" <ann@example.com>', ['Lee, Ann <ann@example.com>']],
    ['Lee, Ann <ann@example.com>', ['Lee, Ann <ann@example.com>']],
    ['ann@example.com (Ann Lee)', ['Ann Lee <ann@example.com>']],
    ['=?utf-8?B?5Y+X5LuY?= <desk@example.com>', ['受付 <desk@example.com>']],
    ['Team: ann@example.com, bo@example.com;', ['ann@example.com', 'bo@example.com']],
    ['undisclosed-recipients:;', []],
    ['Mail Delivery System', ['Mail Delivery System']],
    // The bytes of あ and 社 hold a quote and an angle bracket.
    ['\x1b$B$"<R\x1b(B <desk@example.com>', ['あ社 <desk@example.com>']],
  ])('reads %j', (field, to) => {
    expect(read(`To: ${field}`).to).toEqual(to);
  });

  it('reads every To field', () => {
    expect(read('To: ann@example.com\nTo: bo@example.com').to).toHaveLength(2);
  });

  it('gives the same with and without the full grammar', () => {
    const piece = fc.constantFrom('a', "O'B", '.', ' ', '-', '+', ', ', ' <a@b.c>', 'a@b', '>');
    const property = fc.property(fc.string({ unit: piece, maxLength: 8 }), (field) => {
      const parsed = addressParser(field, { flatten: true }).map(({ name, address }) =>
        name && address ? `${name} <${address}>` : address || name,
      );
      expect(readAddresses(field)).toEqual(parsed.filter(Boolean));
    });
    fc.assert(property, propertyRuns(1000));
  });
});

describe('header', () => {
  it.each([
    ['\n <1@example.com>', '<1@example.com>'],
    [' <1@example.com> (added by the relay)', '<1@example.com>'],
    [' 1@example.com', '1@example.com'],
    ['', null],
  ])('reads the Message-ID %j', (field, messageId) => {
    expect(read(`Message-Id:${field}`).messageId).toBe(messageId);
  });

  it('reads on past a line that is no field', () => {
    expect(read('X-Note: one\ntwo\nSubject: Lease').subject).toBe('Lease');
  });

  it('gives empty values for missing fields', () => {
    expect(read('')).toEqual({ messageId: null, from: '', to: [], subject: '', date: '' });
  });
});
