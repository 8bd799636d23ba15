import { file, multipart, part, rawMail } from '@mailsearch/testkit/raw-mail';
import { describe, expect, it } from 'vitest';
import { HEADER_SECTION } from './header';
import { MAX_FETCHED_PARTS, MAX_MESSAGE_BYTES } from './limits';
import type { SectionRequest } from './mime-part';
import { planSections } from './plan';
import { describeRawMail } from './raw-structure';
import { readMail } from './read-mail';

const NOW = new Date('2026-04-01T00:00:00Z');
const plain = (text: string) => part('text/plain', text);
const html = (text: string) => part('text/html', text);
const names = (requests: SectionRequest[]) => requests.map(({ section }) => section);
const total = (sizes: number[]) => sizes.reduce((sum, size) => sum + size, 0);

function serve(text: string) {
  const bytes = rawMail(text);
  const { structure, section } = describeRawMail(bytes);
  return {
    outline: { size: bytes.length, internalDate: '2026-03-06T00:00:00.000Z', structure },
    fetch: (requests: SectionRequest[]) =>
      requests.map((request) => section(request.section).subarray(0, request.maxBytes)),
  };
}

describe('planSections', () => {
  it('asks for neither the HTML alternative nor a file', () => {
    const body = multipart('alternative', plain('Hello'), html('Hello'));
    const { outline } = serve(multipart('mixed', body, file('filename=a.pdf')));
    expect(names(planSections(outline))).toEqual([HEADER_SECTION, '1.1']);
  });

  it('asks alike for messages of ordinary sizes, so that they share a command', () => {
    const plans = [
      plain('Hello'),
      html('a'.repeat(60_000)),
      multipart('alternative', plain('a'.repeat(3000)), html('Hello')),
      multipart('mixed', plain('Hello'), file('filename=a.pdf', 300_000)),
    ].map((mail) => JSON.stringify(planSections(serve(mail).outline)));
    expect(new Set(plans).size).toBe(1);
  });

  it('shares the limit among the header and several long texts', () => {
    const texts = ['a', 'b', 'c'].map((letter) => plain(letter.repeat(200_000)));
    const plan = planSections(serve(multipart('mixed', ...texts)).outline);
    expect(names(plan)).toEqual([HEADER_SECTION, '1', '2']);
    expect(total(plan.map(({ maxBytes }) => maxBytes))).toBe(MAX_MESSAGE_BYTES);
  });

  it('keeps the command short for a large message of many parts', () => {
    const texts = Array.from({ length: 100 }, () => plain('a'.repeat(3000)));
    const plan = planSections(serve(multipart('mixed', ...texts)).outline);
    expect(plan).toHaveLength(1 + MAX_FETCHED_PARTS);
  });
});

describe('readMail', () => {
  it('asks for the HTML once when the plain part is blank, within the limit', async () => {
    const { outline, fetch } = serve(multipart('alternative', plain(' '), html('a'.repeat(3e5))));
    const first = fetch(planSections(outline));
    const read = await readMail(outline, first, NOW);
    if (!('more' in read)) throw new Error('It asked for nothing');
    const sections = [...first, ...fetch(read.more)];
    expect(total(sections.map((bytes) => bytes.length))).toBe(MAX_MESSAGE_BYTES);
    expect(await readMail(outline, sections, NOW)).toMatchObject({
      content: { bodyText: 'a'.repeat(sections[2].length), truncated: true },
    });
  });

  it('reads the start of the message when the structure is unusable', async () => {
    const mail = serve(
      `Subject: Lease\n${multipart('mixed', plain('Hello'), file('filename=a.pdf', 3e5))}`,
    );
    const outline = { ...mail.outline, structure: null };
    const plan = planSections(outline);
    expect(plan).toEqual([{ section: '', maxBytes: MAX_MESSAGE_BYTES }]);
    expect(await readMail(outline, mail.fetch(plan), NOW)).toMatchObject({
      content: {
        subject: 'Lease',
        receivedAt: outline.internalDate,
        bodyText: 'Hello',
        truncated: true,
        attachmentNames: ['a.pdf'],
      },
    });
  });

  it('finds a subject that comes after a thousand recipients', async () => {
    const to = Array.from({ length: 1000 }, (_, index) => `member${index}@example.com`);
    const { outline, fetch } = serve(
      `To: ${to.join(',\n ')}\nSubject: Lease\n\n${'a'.repeat(3e5)}`,
    );
    expect(await readMail(outline, fetch(planSections(outline)), NOW)).toMatchObject({
      content: { to: to.map((address) => ({ address })), subject: 'Lease' },
    });
  });

  it('keeps the rest of a message when a file name cannot be read', async () => {
    const { outline, fetch } = serve(multipart('mixed', plain('Hello'), file('filename=a.pdf')));
    // Past postal-mime's limit for a header.
    outline.structure.children[1].dispositionParameters = { 'filename*': 'a'.repeat(2.2e6) };
    expect(await readMail(outline, fetch(planSections(outline)), NOW)).toMatchObject({
      content: { bodyText: 'Hello', attachmentNames: [] },
    });
  });
});
