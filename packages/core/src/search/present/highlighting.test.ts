import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { expect, it } from 'vitest';
import { markMessage } from './marks';

const FILLER = 'Nothing much is said here.\n'.repeat(300);

async function opened(fields, question) {
  const { add, search } = await openMailIndex();
  await add([mailContent(fields)]);
  const { results, focus } = await search.find(question, new Date('2025-10-08T09:00:00+09:00'));
  const [message] = await search.messages([results[0].id]);
  const [preview] = await search.previews([message.id], focus);
  return { message, focus, preview };
}

const marked = (text, highlights) =>
  highlights.map(({ start, end, kind }) => `${kind} ${text.slice(start, end)}`);

it('marks the characters as written, whatever folding did to their length', async () => {
  const { message, focus } = await opened(
    { bodyText: '㈱ﾊﾟｰｷﾝｸﾞの駐車場は１０月９日まで。10月20日は休み' },
    '明日のパーキング 駐車場',
  );
  expect(marked(message.bodyText, markMessage(message, focus).body)).toEqual([
    'term ﾊﾟｰｷﾝｸﾞ',
    'term 駐車場',
    'date １０月９日',
  ]);
});

it('opens at the passage with most of the words', async () => {
  const { message, focus } = await opened(
    { bodyText: `Parking.\n${FILLER}Parked under contract.` },
    'parking contract',
  );
  const { opening } = markMessage(message, focus);
  expect(message.bodyText.slice(opening.start, opening.end)).toBe('Parked under contract.');
});

it('marks the words in the subject and the snippet', async () => {
  const { preview } = await opened(
    { subject: 'Gates', bodyText: `${FILLER}${'-'.repeat(60)}\nThe   gate code is 4` },
    'gate code',
  );
  expect(preview.snippet.text).toBe('The gate code is 4');
  expect(marked(preview.snippet.text, preview.snippet.highlights)).toEqual([
    'term gate',
    'term code',
  ]);
  expect(marked('Gates', preview.subject.highlights)).toEqual(['term Gates']);
});

it('shows the file name when only that matched', async () => {
  const { preview, message, focus } = await opened(
    { bodyText: 'Attached.', attachmentNames: ['a.png', 'lease.pdf'] },
    'lease',
  );
  expect(preview.snippet.text).toBe('lease.pdf … Attached.');
  expect(markMessage(message, focus).files).toEqual([[], [{ start: 0, end: 5, kind: 'term' }]]);
});
