import { QUIRKY_MAIL } from '@mailsearch/testkit/quirky-mail';
import { file, multipart, part, rawMail } from '@mailsearch/testkit/raw-mail';
import { describe, expect, it } from 'vitest';
import type { MailContent } from '../model';
import { BLANK_MAIL } from './blank-mail';
import { completeMail, planCompletion } from './complete-mail';
import { HEADER_SECTION } from './header';
import { describeRawMail } from './raw-structure';
import { readRawMail } from './read-raw-mail';

const ARRIVED = '2026-03-06T00:00:00.000Z';
const HEADER = 'Cc: bo@example.com\nList-Id: <club.example.com>\nDate: 6 Mar 2026 09:00 +0900\n';
const STUB = 'This is an HTML email.';
const CALENDAR = part(
  'text/calendar',
  'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Fair\nDTSTART;VALUE=DATE:20260509\nEND:VEVENT\nEND:VCALENDAR',
);
const plain = (text: string) => part('text/plain', text);
const html = part('text/html', 'Rich');

async function complete(text: string, kept: Partial<MailContent>) {
  const bytes = rawMail(text);
  const { structure, section } = describeRawMail(bytes);
  const outline = { size: bytes.length, internalDate: ARRIVED, structure };
  const stored = { ...BLANK_MAIL, receivedAt: ARRIVED, ...kept };
  const plan = planCompletion(outline, stored);
  const sections = plan.map((it) => section(it.section).subarray(0, it.maxBytes));
  return {
    asked: plan.map((it) => it.section),
    content: await completeMail(outline, stored, sections),
    imported: await readRawMail(bytes, new Date(ARRIVED), outline),
  };
}

describe('completing what the first release stored', () => {
  const attached = part(
    'message/rfc822',
    multipart('mixed', plain('Old'), file('filename=map.pdf')),
    'Content-Disposition: attachment; filename=a.eml',
  );

  it.each([
    ['plain mail', multipart('alternative', plain('Hello'), html), 'Hello', []],
    ['HTML behind a blank part', multipart('alternative', plain(' '), html), 'Rich', []],
    ['a stub', multipart('alternative', plain(STUB), html), STUB, ['2']],
    [
      'a stub above a footer',
      multipart('mixed', multipart('alternative', plain(STUB), html), plain('Bye')),
      `${STUB}\n\nBye`,
      ['1.1', '2', '1.2'],
    ],
    ['two texts', multipart('mixed', plain('Hello'), plain('Bye')), 'Hello\n\nBye', []],
    ['an invitation', CALENDAR, '', ['1']],
    ['an invitation with text', multipart('alternative', plain('Hello'), CALENDAR), 'Hello', ['2']],
    ['an attached message', multipart('mixed', plain('Hello'), attached), 'Hello', []],
  ])('makes %s what an import gives', async (_kind, mail, bodyText, parts) => {
    const { asked, content, imported } = await complete(HEADER + mail, { bodyText });
    expect(asked).toEqual([HEADER_SECTION, ...parts]);
    expect(content).toEqual(imported);
    expect(content).toMatchObject({ cc: [{ address: 'bo@example.com' }], sentOffset: 540 });
  });

  it.each(QUIRKY_MAIL)('changes nothing when it is done again for %s', async (_kind, mail) => {
    const { imported } = await complete(mail, {});
    expect((await complete(mail, imported)).content).toEqual(imported);
  });

  it.each([
    [multipart('mixed', plain('a'), file('filename=a.pdf', 3e5)), false],
    [plain('a'.repeat(3e5)), true],
  ])('tells a cut text from a large file (%#)', async (mail, textCut) => {
    const { content } = await complete(mail, { bodyText: 'a', truncated: true });
    expect(content).toMatchObject({ bodyText: 'a', truncated: true, textCut });
  });

  it('keeps the text and file names of a message that the server now gives as empty', async () => {
    const kept = { bodyText: 'Hello', attachmentNames: ['map.pdf'] };
    expect((await complete('', kept)).content).toMatchObject(kept);
  });

  it('keeps the stored time, unless it is 1970', async () => {
    const timeOf = async (receivedAt: string) =>
      (await complete(HEADER + plain('a'), { receivedAt })).content.receivedAt;
    expect(await timeOf('2020-01-01T00:00:00.000Z')).toBe('2020-01-01T00:00:00.000Z');
    expect(await timeOf('1970-01-01T00:00:00.000Z')).toBe(ARRIVED);
  });
});
