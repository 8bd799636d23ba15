import { propertyRuns } from '@mailsearch/testkit/property-runs';
import { QUIRKY_MAIL } from '@mailsearch/testkit/quirky-mail';
import { part, rawMail, utf8 } from '@mailsearch/testkit/raw-mail';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readRawMail } from './read-raw-mail';

const NOW = new Date('2026-04-01T00:00:00Z');
const HEADER = [
  'From: =?utf-8?Q?Th=C3=A9?= <desk@example.com>',
  'To: "Lee, Ann" <ann@example.com>',
  'Subject: =?iso-2022-jp?B?GyRCMnEbKEI=?=',
  'Date: Fri, 6 Mar 2026 09:00:00 +0900',
  'Message-ID: <1@example.com>',
].join('\n');

// prettier-ignore
const damage = fc.oneof(
  fc.string({ unit: fc.nat(255).map((byte) => String.fromCharCode(byte)), maxLength: 4 }),
  fc.constantFrom(
    '\n', '\n\n', '\r', '\0', '"', '\\', ';', '=', '=00', '%00', '*', '=?', '?=', '--', '<', '9999',
    '\x1b$B', '\xed\xa0\x80', '&#0;', '&#xD800;', '; charset=utf-16', '; charset=iso-2022-kr',
    '; __proto__=x', '=?utf-16be?B?2AA=?=', '\nContent-Type: message/rfc822\n',
    '\nContent-Type: text/html\n', '\nContent-Transfer-Encoding: base64\n',
  ),
);

const damagedMail = fc
  .tuple(
    fc.constantFrom(...QUIRKY_MAIL.map(([, mail]) => mail).filter((mail) => mail.length < 2000)),
    fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(8), damage), { maxLength: 8 }),
  )
  .map(([mail, edits]) =>
    edits.reduce((text, [place, removed, inserted]) => {
      const at = place % (text.length + 1);
      return text.slice(0, at) + inserted + text.slice(at + removed);
    }, `${HEADER}\n${mail}`),
  );

const escapeByte = (byte: string) => `=${byte.charCodeAt(0).toString(16).padStart(2, '0')}`;

describe('readRawMail on generated mail', () => {
  it('gives storable text for any damage', async () => {
    const property = fc.asyncProperty(damagedMail, async (text) => {
      const mail = await readRawMail(rawMail(text), NOW);
      const lines = [mail.from, mail.subject, mail.messageIdHeader, mail.to, mail.attachmentNames];
      const stored = `${lines.join()} ${mail.bodyText}`;
      expect(lines.join()).not.toContain('\n');
      expect(stored).not.toMatch(/[\0\r]/);
      // A lone surrogate would not survive UTF-8.
      expect(Buffer.from(stored).toString()).toBe(stored);
      expect(mail.receivedAt).toMatch(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
      // Which also says that no part failed to decode.
      expect(mail.truncated).toBe(false);
    });
    await fc.assert(property, propertyRuns(500));
  });

  it('undoes both transfer encodings wherever their lines break', async () => {
    const text = fc.string({ unit: fc.constantFrom('a', '3D', '=', ' ', '\n', 'é', '語', '🙂') });
    const property = fc.asyncProperty(
      text,
      fc.integer({ min: 1, max: 9 }),
      async (inner, width) => {
        const body = `[${inner}]`;
        const line = new RegExp(`.{${width}}`, 'g');
        const versions = {
          'quoted-printable': utf8(body)
            .replace(/[^!-<>-~]/g, escapeByte)
            .replace(/=..|./g, (unit, at) => (at % width ? unit : `${unit}=\n`)),
          base64: Buffer.from(body).toString('base64').replace(line, '$&\n'),
        };
        for (const [encoding, content] of Object.entries(versions)) {
          const mail = part('text/plain', content, `Content-Transfer-Encoding: ${encoding}`);
          expect((await readRawMail(rawMail(mail), NOW)).bodyText).toBe(body);
        }
      },
    );
    await fc.assert(property, propertyRuns(200));
  });
});
