import { composeMail } from '@mailsearch/testkit/compose-mail';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addDays, dayOf } from '../dates/days';
import { sampleMessages } from './sample-messages';

const WEDNESDAY = new Date('2025-10-08T09:00:00+09:00');

async function load(language, now = WEDNESDAY) {
  const archive = await openTestArchive({ now: () => now });
  onTestFinished(archive.close);
  await archive.sample.load(language);
  return archive;
}

describe.each([
  ['en', "tomorrow's plans", "this week's plans", 'When do I sign the parking contract?', '$185'],
  ['ja', '明日の予定', '今週の予定', '駐車場の契約はいつ？', '16,500円'],
])('sample mail in %s', (language, tomorrow, thisWeek, parking, fee) => {
  const dentist = language === 'ja' ? '歯医者はいつ？' : 'When is the dentist?';

  it('names Monday, 10/9 and Friday when loaded on Wednesday 2025-10-08', async () => {
    const { search } = await load(language);
    const next = await search.find(tomorrow, WEDNESDAY);
    expect(next.schedule).toMatchObject([{ lineText: expect.stringContaining('10/9') }]);
    const days = (await search.find(thisWeek, WEDNESDAY)).schedule.map(({ date }) => date);
    expect(days).toEqual(['2025-10-06', '2025-10-09', '2025-10-10', '2025-10-11']);
  });

  // A week that crosses the new year, loaded just after midnight.
  it.each([0, 1, 2, 3, 4, 5, 6])(
    'has plans, and no mail from the future, on day %i',
    async (day) => {
      const now = new Date(`${addDays('2025-12-29', day)}T00:01:00+09:00`);
      const { search } = await load(language, now);
      const next = await search.find(tomorrow, now);
      expect(next.schedule.map(({ date }) => date)).toContain(addDays(dayOf(now), 1));
      const days = (await search.find(thisWeek, now)).schedule.map(({ date }) => date);
      expect(days).toEqual(expect.arrayContaining(['2025-12-29', '2026-01-02']));
      expect((await search.overview()).newest[0].receivedAt < now.toISOString()).toBe(true);
    },
  );

  it.each([0, 1, 2, 3, 4, 5, 6])(
    'has a moved appointment and a promotion on day %i',
    async (day) => {
      const now = new Date(`${addDays('2025-12-29', day)}T00:01:00+09:00`);
      const { search } = await load(language, now);
      const [moved, ...rest] = (await search.find(dentist, now)).results;
      const booked = rest.find(({ promotion }) => !promotion);
      expect(rest.filter(({ promotion }) => promotion)).toHaveLength(1);
      expect((await search.story(booked.id)).changedBy).toEqual(moved);
      expect(await search.story(moved.id)).toEqual({ others: [booked], changedBy: null });
    },
  );

  it('has a parking contract with a date, an amount and a PDF', async () => {
    const { search } = await load(language);
    const [top] = (await search.find(parking, WEDNESDAY)).results;
    const [message] = await search.messages([top.id]);
    expect(message.bodyText).toContain(fee);
    expect(message.extractedDates).toMatchObject([{ date: '2025-10-17' }]);
    expect(message.attachmentNames[0]).toMatch(/\.pdf$/);
  });

  it('uses only example addresses, and leaves no placeholder', () => {
    for (const { from, to, bodyText } of sampleMessages(language, WEDNESDAY)) {
      for (const { address } of [from, ...to])
        expect(address).toMatch(/[@.]example\.(com|org|net)$/);
      expect(bodyText).not.toMatch(/[{}]|Invalid Date/);
    }
  });
});

it('is still 12 messages in one sample mailbox after loading again', async () => {
  const { sample, mailboxes, importer } = await load('en');
  await Promise.all([sample.load('en'), sample.load('ja')]);
  expect(await mailboxes.list()).toMatchObject([{ isSample: true, messageCount: 12 }]);
  expect(await importer.refresh()).toMatchObject({ mailboxes: 0 });
});

it('leaves other mail alone when it is removed', async () => {
  const { sample, search, addMail } = await load('en');
  const real = await addMail(composeMail({ subject: 'Parking ticket' }));
  await sample.remove();
  expect((await search.find('parking', WEDNESDAY)).results).toMatchObject([{ id: real.id }]);
  expect((await search.overview()).messageCount).toBe(1);
});
