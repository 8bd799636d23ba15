import { QUIRKY_MAIL } from '@mailsearch/testkit/quirky-mail';
import { file, multipart, part, rawMail, utf8 } from '@mailsearch/testkit/raw-mail';
import { describe, expect, it } from 'vitest';
import { BLANK_MAIL } from './blank-mail';
import { MAX_MESSAGE_BYTES, MAX_MIME_DEPTH } from './limits';
import { readRawMail } from './read-raw-mail';

const NOW = new Date('2026-04-01T00:00:00Z');
const read = (text: string) => readRawMail(rawMail(text), NOW);
const plain = (text: string) => part('text/plain', text);

describe('readRawMail', () => {
  it.each(QUIRKY_MAIL)('reads %s', async (_kind, mail, bodyText, attachmentNames) => {
    expect(await read(mail)).toMatchObject({ bodyText, attachmentNames });
    const withLf = Uint8Array.from(Buffer.from(mail, 'latin1'));
    expect(await readRawMail(withLf, NOW)).toMatchObject({ bodyText, attachmentNames });
  });

  it.each([
    ['nothing', ''],
    ['a byte order mark', '\xef\xbb\xbf'],
    ['an mbox line', 'From desk@example.com Fri Mar  6 00:00:00 2026\n'],
  ])('reads a file that starts with %s', async (_kind, prefix) => {
    const header = [
      'From: Desk <desk@example.com>',
      'To: owner@example.com',
      'Subject: Lease',
      'Date: Fri, 6 Mar 2026 09:00:00 +0900',
      'Message-ID: <1@example.com>',
    ];
    expect(await read(`${prefix}${header.join('\n')}\n\nOne\nTwo\n`)).toEqual({
      ...BLANK_MAIL,
      messageIdHeader: '<1@example.com>',
      from: { name: 'Desk', address: 'desk@example.com' },
      to: [{ name: '', address: 'owner@example.com' }],
      sentOffset: 540,
      subject: 'Lease',
      receivedAt: '2026-03-06T00:00:00.000Z',
      bodyText: 'One\nTwo',
      truncated: false,
      attachmentNames: [],
    });
  });

  it('keeps the header and the upper parts of a message nested without end', async () => {
    let mail = part('text/plain', 'Bottom');
    for (let level = 0; level < MAX_MIME_DEPTH * 10; level++) mail = multipart('mixed', mail);
    const top = multipart('mixed', part('text/plain', 'Top'), mail);
    expect(await read(`Subject: Deep\n${top}`)).toMatchObject({ subject: 'Deep', bodyText: 'Top' });
  });
});

describe('locked text', () => {
  const winmail = part('application/ms-tnef; name=winmail.dat', 'x');
  const pgp = [
    part('application/pgp-encrypted', 'Version: 1'),
    part('application/octet-stream', 'x'),
  ];

  it.each([
    ['winmail.dat', multipart('mixed', plain(''), winmail), 'winmail'],
    ['winmail.dat beside the text', multipart('mixed', plain('Hello'), winmail), null],
    ['smime.p7m', part('application/pkcs7-mime; name=smime.p7m', 'x'), 'smime'],
    ['a signed document', part('application/pkcs7-mime; name=deed.pdf.p7m', 'x'), null],
    ['PGP/MIME', multipart('encrypted', ...pgp), 'encrypted'],
    ['inline PGP', plain('-----BEGIN PGP MESSAGE-----\n\nx'), 'encrypted'],
    ['a pasted PGP block', plain('Like this:\n-----BEGIN PGP MESSAGE-----'), null],
    ['an inline signature', plain('-----BEGIN PGP SIGNED MESSAGE-----\n\nHello'), null],
    [
      'a signature',
      multipart('signed', plain(''), part('application/pkcs7-signature; name=smime.p7s', 'x')),
      null,
    ],
    [
      'an attached encrypted message',
      part(
        'message/rfc822',
        multipart('encrypted', ...pgp),
        'Content-Disposition: attachment; filename=a.eml',
      ),
      null,
    ],
  ])('of %s', async (_kind, mail, locked) => {
    expect((await read(mail)).locked).toBe(locked);
  });
});

describe('the cut', () => {
  const header = 'Subject: Long\r\n\r\n';
  const room = MAX_MESSAGE_BYTES - header.length;

  it('keeps a message of exactly the limit whole', async () => {
    const mail = await read(`${header}${'a'.repeat(room - 1)}z`);
    expect([mail.truncated, mail.bodyText.length, mail.bodyText.slice(-1)]).toEqual([
      false,
      room,
      'z',
    ]);
  });

  it('cuts one byte more', async () => {
    const mail = await read(`${header}${'a'.repeat(room)}z`);
    expect([mail.truncated, mail.bodyText.length, mail.bodyText.slice(-1)]).toEqual([
      true,
      room,
      'a',
    ]);
  });

  it('marks a message whose file alone is over the limit', async () => {
    const mail = multipart('mixed', part('text/plain', 'Hello'), file('filename=a.pdf', 300_000));
    expect(await read(mail)).toMatchObject({ truncated: true, textCut: false, bodyText: 'Hello' });
  });

  it.each([
    ['the text', [plain('a'.repeat(3e5))], true],
    ['a text that is never reached', [plain('a'.repeat(MAX_MESSAGE_BYTES)), plain('b')], true],
    [
      'the HTML that is not read',
      [multipart('alternative', plain('a'), part('text/html', 'a'.repeat(3e5)))],
      false,
    ],
    ['a file after the text', [plain('a'), file('filename=a.pdf', 3e5)], false],
  ])('says whether text was lost when the limit falls in %s', async (_kind, parts, textCut) => {
    const bytes = rawMail(multipart('mixed', ...parts));
    expect(await readRawMail(bytes, NOW)).toMatchObject({ truncated: true, textCut });
    const onServer = { size: bytes.length, internalDate: null, structure: null };
    const start = bytes.subarray(0, MAX_MESSAGE_BYTES);
    expect(await readRawMail(start, NOW, onServer)).toMatchObject({ truncated: true, textCut });
  });

  it.each([
    ['8bit', utf8('語').repeat(100_000)],
    ['quoted-printable', '=E8=AA=9E=\n'.repeat(30_000)],
    ['base64', '6Kqe'.repeat(80_000)],
  ])('leaves no piece of a character in %s, wherever it falls', async (encoding, content) => {
    for (let shift = 0; shift < 12; shift++) {
      const fields = [`Content-Transfer-Encoding: ${encoding}`, `Subject: x${'x'.repeat(shift)}`];
      const { bodyText } = await read(part('text/plain', content, ...fields));
      expect(bodyText.length).toBeGreaterThan(20_000);
      expect(bodyText.replaceAll('語', '')).toBe('');
    }
  });

  it('cuts again when decoding makes the text larger', async () => {
    const mail = await read(part('text/plain; charset=shift_jis', '\xb1'.repeat(200_000)));
    expect(mail).toMatchObject({ truncated: true, textCut: true });
    expect(mail.bodyText).toBe('ｱ'.repeat(Math.floor(MAX_MESSAGE_BYTES / 3)));
  });

  it('never cuts between the halves of a surrogate pair', async () => {
    const content = `${'\xb1'.repeat(87_380)}a${'&#x1F642;'.repeat(2)}`;
    const mail = await read(part('text/html; charset=shift_jis', content));
    expect(mail.bodyText.slice(-2)).toBe('ｱa');
  });
});
