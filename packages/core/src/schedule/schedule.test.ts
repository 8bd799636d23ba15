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

const story = (from: string, ...mails: [subject: string, bodyText: string][]): MailFields[] =>
  mails.map(([subject, bodyText], at) => ({
    from,
    subject,
    bodyText,
    inReplyTo: subject.startsWith('Re:') ? '<0>' : null,
    receivedAt: `2025-10-01T0${at}:00:00.000Z`,
  }));

test('the day that a mail calls off or moves away from is no plan in that mail either', async () => {
  const table = story(
    'book@table.example',
    ['Luca', 'Table for 4 on October 10 at 7pm'],
    ['Another time', 'Your table on October 10 was released at no charge'],
  );
  const visit = story(
    'reception@clinic.example',
    ['Check-up', 'Dr Hill will see you on October 7 at 9am'],
    ['Sorry', 'Dr Hill is ill on October 7. He will see you on October 9 at 9am'],
  );
  expect(await listed(table)).toEqual([
    '10 19:00 changed Table for 4 on October 10 at 7pm',
    '10 other Your table on October 10 was released at no charge',
  ]);
  expect((await listed(visit)).map((line) => line.split(' Dr')[0])).toEqual([
    '07 09:00 changed',
    '07 other',
    '09 09:00 plan',
  ]);
});

test('a weekday in a reply is no plan for this week if its thread is about a later one', async () => {
  const mails = story(
    'ann@post.example',
    ['Book club', 'At mine on Tuesday, October 21'],
    ['Re: Book club', 'I will bake a tart for Tuesday'],
  );
  expect(await listed(mails)).toEqual(['07 other I will bake a tart for Tuesday']);
});

test('a new hour strikes the old one, if the later mail names the day again', async () => {
  const mails = story(
    'ken@post.example',
    ['送別会', '10月10日(金) 18:30から行います'],
    ['Re: 送別会', '開始を19:15に繰り下げます。\nお店は同じで、10月10日(金)です'],
  );
  expect(await listed(mails)).toEqual([
    '10 18:30 changed 10月10日(金) 18:30から行います',
    '10 plan お店は同じで、10月10日(金)です',
  ]);
});
