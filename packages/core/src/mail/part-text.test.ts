import { part, rawMail, utf8 } from '@mailsearch/testkit/raw-mail';
import { describe, expect, it } from 'vitest';
import { readRawMail } from './read-raw-mail';

const read = (text: string) => readRawMail(rawMail(text), new Date(0));
const base64 = (bytes: string) => Buffer.from(bytes, 'latin1').toString('base64');

const JIS = '\x1b$B2q5D\x1b(B';
const SHIFT_JIS = '\x89\xef\x8b\x63';
const EUC_JP = '\xb2\xf1\xb5\xc4';

const SPELLINGS = [
  ['ISO-2022-JP', JIS, '会議'],
  ['ISO-2022-JP', '\x1b$B-!-j\x1b(I1\x1b(B', '①㈱ｱ'],
  ['Shift_JIS', SHIFT_JIS, '会議'],
  ['Windows-31J', '\x87\x40', '①'],
  ['EUC-JP', EUC_JP, '会議'],
  ['gb2312', '\xbb\xe1\xd2\xe9', '会议'],
  ['Big5', '\xb7\x7c\xc4\xb3', '會議'],
  ['ks_c_5601-1987', '\xc8\xb8\xc0\xc7', '회의'],
  ['windows-1252', '\x93Th\xe9\x94 3 \x80', '“Thé” 3 €'],
  ['ISO-8859-1', 'Th\xe9', 'Thé'],
  ['UTF-8', utf8('会議 🙂'), '会議 🙂'],
];

describe('charsets', () => {
  it.each(SPELLINGS)('reads a body in %s (%#)', async (charset, bytes, text) => {
    const type = `text/plain; charset="${charset}"`;
    const encoded = part(type, base64(bytes), 'Content-Transfer-Encoding: BASE64');
    expect((await read(part(type, bytes))).bodyText).toBe(text);
    expect((await read(encoded)).bodyText).toBe(text);
  });

  it.each(SPELLINGS)('reads a subject in %s, encoded or raw (%#)', async (charset, bytes, text) => {
    const body = part(`text/plain; charset=${charset}`, 'x');
    expect((await read(`Subject: =?${charset}?B?${base64(bytes)}?=\n\n`)).subject).toBe(text);
    expect((await read(`Subject: ${bytes}\n${body}`)).subject).toBe(text);
  });

  it.each([
    ['UTF-8 under no label', '', utf8('会議'), '会議'],
    ['UTF-8 labelled US-ASCII', '; charset=us-ascii', utf8('会議'), '会議'],
    ['windows-1252 under no label', '', '\xa340', '£40'],
    ['an unknown label', '; charset=x-nonsense', utf8('Thé'), 'Thé'],
    ['a byte order mark', '; charset=utf-8', '\xef\xbb\xbfHello', 'Hello'],
  ])('reads %s', async (_kind, parameter, bytes, text) => {
    expect((await read(part(`text/plain${parameter}`, bytes))).bodyText).toBe(text);
  });

  it('believes a label', async () => {
    expect((await read(part('text/plain; charset=iso-8859-1', utf8('é')))).bodyText).toBe('Ã©');
  });

  it('decodes a header before taking it apart', async () => {
    // The bytes of あ and 社 hold a quote and an angle bracket.
    const body = part('text/plain; charset=iso-2022-jp', 'x');
    const { from } = await read(`From: \x1b$B$"<R\x1b(B <desk@example.com>\n${body}`);
    expect(from).toEqual({ name: 'あ社', address: 'desk@example.com' });
  });

  it('takes the charset of HTML from its meta tag', async () => {
    const mail = await read(part('text/html', `<meta charset="shift_jis"><p>${SHIFT_JIS}`));
    expect(mail.bodyText).toBe('会議');
  });

  it('reads UTF-16 only where IMAP can carry it', async () => {
    const type = 'text/plain; charset=utf-16le';
    const encoded = part(type, base64('O\0K\0'), 'Content-Transfer-Encoding: base64');
    expect((await read(encoded)).bodyText).toBe('OK');
    expect((await read(part(type, 'O\0K\0'))).bodyText).toBe('');
  });
});

describe('transfer encodings', () => {
  it.each([
    ['quoted-printable', 'a=3Db =e4=BC=\n=9A=', 'a=b 会'],
    ['quoted-printable', 'one \t\ntw= \no=20\nthree', 'one\ntwo \nthree'],
    ['quoted-printable', '50%41 %u0041 =u0041 a=b ==41 =3', '50%41 %u0041 =u0041 a=b =A =3'],
    ['base64', 'b25l\nIHR3bw==', 'one two'],
    ['base64', 'bw==\nbmU=\n IHR3*bx', 'one two'],
  ])('reads %s %j', async (encoding, content, text) => {
    const mail = await read(part('text/plain', content, `Content-Transfer-Encoding: ${encoding}`));
    expect(mail.bodyText).toBe(text);
  });

  it.each([
    ['format=flowed', 'one two\n> a b'],
    ['format=Flowed; delsp=yes', 'onetwo\n> ab'],
  ])('joins the lines of %s', async (parameters, text) => {
    const mail = await read(part(`text/plain; ${parameters}`, 'one \ntwo\n> a \n> b'));
    expect(mail.bodyText).toBe(text);
  });
});
