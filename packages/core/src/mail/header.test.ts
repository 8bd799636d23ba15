import { propertyRuns } from '@mailsearch/testkit/property-runs';
import { rawMail, utf8 } from '@mailsearch/testkit/raw-mail';
import fc from 'fast-check';
import { addressParser } from 'postal-mime';
import { describe, expect, it } from 'vitest';
import { formatPerson } from '../text/people';
import { readHeader, readPeople } from './header';
import { MAX_BULK_HEADER_LENGTH, MAX_REFERENCES } from './limits';

const read = (text: string) => readHeader(rawMail(`${text}\n\n`));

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
  ])('reads %j', (field, to) => {
    expect(read(`To: ${field}`).to.map(formatPerson)).toEqual(to);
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
      expect(readPeople(field).map(formatPerson)).toEqual(parsed.filter(Boolean));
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
    expect(read(`Message-Id:${field}`).messageIdHeader).toBe(messageId);
  });

  it('reads on past a line that is no field', () => {
    expect(read('X-Note: one\ntwo\nSubject: Lease').subject).toBe('Lease');
  });

  it('stops at the body', () => {
    expect(read('Subject: Lease\n\nMessage-ID: <1@example.com>').messageIdHeader).toBeNull();
  });

  it('gives empty values for missing fields', () => {
    expect(read('')).toEqual({
      messageIdHeader: null,
      from: { name: '', address: '' },
      to: [],
      cc: [],
      inReplyTo: null,
      references: [],
      bulkHeaders: {},
      subject: '',
      date: '',
    });
  });

  it('keeps the sender and Cc as people', () => {
    expect(read('From: "Lee <3" <ann@example.com>\nCC: Bo <bo@example.com>')).toMatchObject({
      from: { name: 'Lee <3', address: 'ann@example.com' },
      cc: [{ name: 'Bo', address: 'bo@example.com' }],
    });
  });

  it('keeps the parent, and the first and the latest references', () => {
    const ids = Array.from({ length: 50 }, (_, index) => `<${index}@example.com>`);
    const header = read(`In-Reply-To: Your note ${ids[49]}\nReferences: ${ids.join('\n ')}`);
    expect(header.inReplyTo).toBe(ids[49]);
    expect(header.references).toEqual([ids[0], ...ids.slice(1 - MAX_REFERENCES)]);
    expect(read(`References: ${ids[0]}${ids[1]}`).references).toEqual(ids.slice(0, 2));
  });

  it('keeps the start of each header that tells bulk mail', () => {
    const link = `<https://example.com/${'a'.repeat(500)}>`;
    expect(read(`Precedence: bulk\nLIST-Unsubscribe:\n ${link}\nX-Mailer: x`).bulkHeaders).toEqual({
      precedence: 'bulk',
      'list-unsubscribe': link.slice(0, MAX_BULK_HEADER_LENGTH),
    });
  });
});
