import { mailContent, openMailIndex, type MailFields } from '@mailsearch/testkit/mail-index';
import { expect, test } from 'vitest';
import { toQueryRun } from '../answer/answers';
import { scheduleFor } from './schedule';

const WEEK = { from: '2025-10-06', to: '2025-10-12' };

async function indexOf(mails: MailFields[]) {
  const index = await openMailIndex();
  await index.add(
    mails.map((mail, at) =>
      mailContent({ messageIdHeader: `<${at}>`, from: `sender${at}@example.com`, ...mail }),
    ),
  );
  return index;
}

async function listed(mails: MailFields[], topicSerials: Set<number> | null = null) {
  const { store } = await indexOf(mails);
  return (await scheduleFor(store, WEEK, topicSerials)).map(({ date, time, state, lineText }) =>
    [date.slice(-2), time, state, lineText].filter(Boolean).join(' '),
  );
}

test('a line stands under each of its days, with its own time', async () => {
  const bodyText = 'Lessons on October 7 at 4 PM and October 9 at 5 PM';
  expect(await listed([{ bodyText }, { bodyText: 'Swim October 6, 8 and 20' }])).toEqual([
    '06 plan Swim October 6, 8 and 20',
    `07 16:00 plan ${bodyText}`,
    '08 plan Swim October 6, 8 and 20',
    `09 17:00 plan ${bodyText}`,
  ]);
});

test('a time on the next line sorts its date', async () => {
  const mails = [
    { bodyText: 'Lunch October 7 at noon' },
    { bodyText: 'Date: October 7\nTime: 8:00 AM' },
  ];
  expect(await listed(mails)).toEqual([
    '07 08:00 plan Date: October 7',
    '07 12:00 plan Lunch October 7 at noon',
  ]);
});

test('a span that began earlier stands under the first day, without its time', async () => {
  expect(await listed([{ bodyText: 'Fair October 4-7, 9am' }])).toEqual([
    '06 plan Fair October 4-7, 9am',
  ]);
});

test("a paragraph is kept whole, and quoted by its date's sentence", async () => {
  const filler = 'The children have settled well. '.repeat(4);
  const bodyText = `${filler}The fair is on Oct. 8 at 2pm. ${filler}`.trim();
  const { store } = await indexOf([{ bodyText }, { bodyText: 'Hello. Tea on October 9.' }]);
  expect(await scheduleFor(store, WEEK)).toMatchObject([
    { lineText: bodyText, quote: '…The fair is on Oct. 8 at 2pm. …' },
    { quote: 'Hello. Tea on October 9.' },
  ]);
});

test('a subject is a line only for a day that the body does not name', async () => {
  const mails = [
    { subject: 'Picnic Oct 11', bodyText: 'Bring a rug.' },
    { subject: 'Choir Oct 12', bodyText: 'We sing on October 12.' },
  ];
  expect(await listed(mails)).toEqual(['11 plan Picnic Oct 11', '12 plan We sing on October 12.']);
});

test('records and dropped days are kept, and are no plans', async () => {
  const mails = [
    { bodyText: 'Order placed on October 6', receivedAt: '2025-10-06T03:00:00.000Z' },
    { bodyText: 'Moved from October 7 to October 8' },
    { bodyText: 'Moved from October 9 at 9am to October 9 at 2pm' },
  ];
  expect(await listed(mails)).toEqual([
    '06 other Order placed on October 6',
    '07 changed Moved from October 7 to October 8',
    '08 plan Moved from October 7 to October 8',
    '09 14:00 plan Moved from October 9 at 9am to October 9 at 2pm',
  ]);
});

test('a day that a later mail changed leads to that mail, and a promotion is no plan', async () => {
  const { store, search } = await indexOf([
    { bodyText: 'Dentist on October 7' },
    { bodyText: 'Come on October 8' },
    { bodyText: 'Sale on October 9' },
  ]);
  await store.exec(`UPDATE fact SET changed_by = 2 WHERE serial = 1;
    UPDATE mail SET promotion = 1 WHERE serial = 3`);
  const found = await search.find("this week's plans", new Date(2025, 9, 8));
  const [changed, plan, offer] = found.schedule;
  expect([changed?.state, plan?.state, offer?.state]).toEqual(['changed', 'plan', 'other']);
  expect(changed?.changedBy).toBe(plan?.messageId);
  expect(toQueryRun(found, null).sourceIds).toEqual([plan?.messageId]);
});

test('with a topic, the lines of other mail fold', async () => {
  const mails = [{ bodyText: 'Dentist on October 7' }, { bodyText: 'Choir on October 8' }];
  expect(await listed(mails, new Set([1]))).toEqual([
    '07 plan Dentist on October 7',
    '08 other Choir on October 8',
  ]);
});

test('a quoted line is listed once, and only without its original', async () => {
  const reply = { bodyText: 'Yes!\n> Tea on October 7\n> Market on October 11' };
  expect(await listed([{ bodyText: 'Tea on October 7' }, reply, reply])).toEqual([
    '07 plan Tea on October 7',
    '11 plan > Market on October 11',
  ]);
});
