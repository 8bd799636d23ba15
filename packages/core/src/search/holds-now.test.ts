import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { describe, expect, it } from 'vitest';

// All mail here is invented.

const WEDNESDAY = new Date('2025-10-08T09:00:00+09:00');
const on = (day) => `${day.length > 5 ? '' : '2025-'}${day}T01:00:00.000Z`;

/** Each mail is named by its key, and lies in its `folder`. */
async function mailbox(mails) {
  const index = await openMailIndex();
  for (const [name, { folder, day = '10-01', ...mail }] of Object.entries(mails)) {
    await index.add([mailContent({ messageIdHeader: name, receivedAt: on(day), ...mail })], folder);
  }
  const find = (request) => index.search.find(request, WEDNESDAY);
  const names = async (request) => (await find(request)).results.map((it) => it.messageIdHeader);
  return { find, names, first: async (request) => (await names(request))[0] };
}

const adverts = (count, subject, text = '') =>
  Object.fromEntries(
    Array.from({ length: count }, (_, at) => [
      `advert${at}`,
      {
        from: 'Bright Deals <offers@brightdeals.example>',
        subject: `${subject}: ${20 + at}% off, today only`,
        bodyText: `${subject}! ${text} Shop now and save ${20 + at}%. Limited time offer.\n\nUnsubscribe`,
        day: '10-07',
      },
    ]),
  );

describe('promotions', () => {
  const MAILS = {
    visit: { from: 'Elm Clinic <desk@elm.example>', bodyText: 'The dentist will see you soon.' },
    ...adverts(8, 'Dentist whitening'),
  };

  it('follow other mail that matches as well, and are never left out', async () => {
    const { results, count } = await (await mailbox(MAILS)).find('dentist');
    expect(results.map(({ promotion }) => promotion)).toEqual([false, ...Array(8).fill(true)]);
    expect(count).toBe(9);
  });

  it('follow mail that has the word only in other words, even one alone', async () => {
    const { first } = await mailbox({
      visit: {
        from: 'しらかば <desk@shirakaba.example>',
        bodyText: '歯科検診のご予約を承りました。',
      },
      ...adverts(1, '歯医者いらずのホワイトニング'),
    });
    expect(await first('歯医者')).toBe('visit');
  });

  it('lead when an offer is asked for', async () => {
    expect(await (await mailbox(MAILS)).first('dentist discount')).toMatch(/^advert/);
  });

  it('do not bring their own days to a range', async () => {
    const { find } = await mailbox({
      flight: { subject: 'Your flight', bodyText: 'It leaves on November 20.' },
      ...adverts(1, 'Flight', 'Book by October 15.'),
    });
    const { results, nothingInRange } = await find('my flight next week');
    expect([results[0].messageIdHeader, nothingInRange]).toEqual(['flight', true]);
  });
});

describe('a story', () => {
  const bill = (month, day) => ({
    from: 'Vale Water <bills@valewater.example>',
    subject: `Your ${month} water bill`,
    bodyText: `Your water bill is $${40 + month.length}.00.`,
    day,
  });
  const BILLS = {
    july: bill('July', '07-28'),
    august: bill('August', '08-28'),
    september: bill('September', '09-28'),
  };

  it.each([
    ['water bill', 'september'],
    ['latest water bill', 'september'],
    ['last water bill', 'september'],
    ['最新の water bill', 'september'],
    ['first water bill', 'july'],
    ['August water bill', 'august'],
  ])('gives %s the mail of %s', async (text, name) => {
    expect(await (await mailbox(BILLS)).first(text)).toBe(name);
  });

  it.each([
    'when is my dentist appointment',
    'dentist appointment next week',
    'dentist appointment on October 14',
    'from:elm dentist appointment',
  ])('leads with the change for "%s", though it repeats few of the words', async (text) => {
    const clinic = 'Elm Dental <desk@elmdental.example>';
    const { find } = await mailbox({
      booked: {
        from: clinic,
        subject: 'Your dentist appointment is booked',
        bodyText: 'Your dentist appointment is on October 14 at 3pm.',
      },
      moved: {
        from: clinic,
        subject: 'Appointment moved',
        bodyText: 'We have moved you from October 14 to October 21 at 4pm.',
        day: '10-05',
      },
    });
    const { results } = await find(text);
    expect(results.map((it) => [it.messageIdHeader, it.changedBy?.messageIdHeader])).toEqual([
      ['moved', undefined],
      ['booked', 'moved'],
    ]);
  });

  it('lists a change without the words once, and only if it meets the conditions', async () => {
    const from = 'Rosa <desk@rosa.example>';
    const { find, names } = await mailbox({
      booked: {
        from,
        subject: 'Reservation confirmed',
        bodyText: 'Terrace table on October 11 at 7pm.',
      },
      off: {
        from,
        subject: 'Reservation cancelled',
        bodyText: 'October 11 has been cancelled.',
        day: '10-05',
      },
    });
    expect(await names('terrace on Saturday')).toEqual(['off', 'booked']);
    expect(await find('terrace on Saturday')).toMatchObject({ count: 2, rangeOnly: 0 });
    expect(await names('terrace on Saturday -cancelled')).toEqual(['booked']);
  });

  it('gives the soonest plan ahead for "next" and one that is over for "last", whenever booked', async () => {
    const flight = (code, date, day) => ({
      from: 'Tern Air <trips@ternair.example>',
      subject: `Flight booking ${code}`,
      bodyText: `Booking reference ${code}. Your flight leaves on ${date} at 9am.`,
      day,
    });
    const { first } = await mailbox({
      over: flight('QK41ZP', 'September 2', '08-01'),
      soon: flight('MV77RD', 'October 20', '09-01'),
      later: flight('HB20XT', 'December 20', '10-01'),
    });
    expect(await first('next flight')).toBe('soon');
    expect(await first("when's my flight")).toBe('soon');
    expect(await first('latest flight')).toBe('later');
    for (const text of ['my last flight', 'previous flight', '前回のフライト'])
      expect(await first(text)).toBe('over');
  });
});

it('does not let a newer mail of another story pass a better match', async () => {
  const { names } = await mailbox({
    better: { from: 'a@one.example', subject: 'Trellis', day: '2023-01-01' },
    newer: { from: 'b@two.example', bodyText: 'Trellis' },
  });
  expect(await names('trellis')).toEqual(['better', 'newer']);
});

it('prefers mail that covers every idea to mail that repeats one', async () => {
  const { first } = await mailbox({
    both: { bodyText: 'The animal hospital has sent your invoice.', day: '09-01' },
    one: { subject: 'Bill, bill, bill', bodyText: 'A bill about a bill.' },
  });
  expect(await first('vet bill')).toBe('both');
});

it('lists mail that is only in Junk or Trash after the rest', async () => {
  const { names } = await mailbox({
    real: { bodyText: 'A parcel came.', day: '09-01' },
    junk: { subject: 'Parcel', bodyText: 'Parcel parcel', folder: 'Junk' },
  });
  expect(await names('parcel')).toEqual(['real', 'junk']);
});

it('lists words with the range, then words, then the range alone', async () => {
  const { find, names } = await mailbox({
    both: { from: 'a@one.example', bodyText: 'The ferry sails on October 15.' },
    words: { from: 'b@two.example', subject: 'Ferry', bodyText: 'Ferry news' },
    range: { from: 'c@three.example', bodyText: 'Choir is on October 16.' },
  });
  expect(await names('ferry next week')).toEqual(['both', 'words', 'range']);
  expect(await find('ferry next week')).toMatchObject({ rangeOnly: 1, nothingInRange: false });
  expect(await names('zzqx next week')).toEqual([]);
});

it.each(['invoice in the past week', 'invoice since Monday', '過去7日間'])(
  'counts mail that came in a range that ends today: %s',
  async (text) => {
    const { find } = await mailbox({
      old: { from: 'a@one.example', subject: 'Invoice', day: '08-01' },
      fresh: { from: 'b@two.example', bodyText: 'Your invoice', day: '10-07' },
    });
    const { results, nothingInRange } = await find(text);
    expect([results[0].messageIdHeader, nothingInRange]).toEqual(['fresh', false]);
  },
);

it('finds the mail that names a month when the month is all that is typed', async () => {
  const { names } = await mailbox({
    bill: { from: 'a@one.example', subject: '3月の電気料金', day: '03-10' },
    apart: { from: 'b@two.example', bodyText: '傘 3点 月額', day: '09-01' },
    ahead: { from: 'c@three.example', bodyText: '卒業式は2026/3/18です。' },
  });
  expect(await names('3月')).toEqual(['ahead', 'bill']);
  expect(await names('3月の予定')).toEqual(['ahead']);
});

describe('what people type', () => {
  const MAILS = {
    roof: {
      subject: 'Invoice',
      bodyText: 'For the roof',
      attachmentNames: ['Roof_Quote2.pdf'],
      day: '2024-12-01',
    },
    gutter: { from: 'Pat Lowe <pat@lowe.example>', subject: 'Gutter', bodyText: 'The invoice' },
    phone: { bodyText: 'Ring 610-555-0170 about the Wi-Fi at AT&T' },
    copied: { bodyText: 'Keys', cc: ['Marisol Vane <mv@vane.example>'] },
    told: { bodyText: 'The ladder is yours', to: ['Greg Ito <g@ito.example>'], folder: 'Sent' },
    asked: { from: 'Greg Ito <g@ito.example>', bodyText: 'May I have the ladder?' },
    wrapped: { bodyText: '来月の管理組合の定例の総\n会についてお知らせします。' },
    vet: { from: 'Elm Animal Hospital <desk@elm.example>', bodyText: 'Ring 312-555-0142' },
    draft: { from: 'a@one.example', bodyText: 'A draft for your review' },
    book: { from: 'b@two.example', subject: 'The Who', bodyText: 'A book review' },
    letter: { subject: '学校だより', day: '09-01' },
  };

  it.each([
    ['has:attachment', ['roof']],
    ['filename:quote', ['roof']],
    ['invoice -roof', ['gutter']],
    ['subject:invoice', ['roof']],
    ['invoice from:pat', ['gutter']],
    ['invoice before:2025/01/01', ['roof']],
    ['invoice after:2025/01/01', ['gutter']],
    ['review -"for your review"', ['book']],
    ['subject:"the who"', ['book']],
    ["the vet's phone number", ['vet']],
    ['to:greg', ['told']],
    ['6105550170', ['phone']],
    ['wifi', ['phone']],
    ['AT&T', ['phone']],
    ['Marisol', ['copied']],
    ['mv@vane.example', ['copied']],
    ['what did I tell Greg', ['told', 'asked']],
    ['my email about the ladder', ['told', 'asked']],
    ['総会', ['wrapped']],
  ])('%s finds %j', async (text, expected) => {
    expect(await (await mailbox(MAILS)).names(text)).toEqual(expected);
  });

  it('marks the words of filename: and subject:', async () => {
    const { focus } = await (
      await mailbox(MAILS)
    ).find('filename:quote subject:invoice -subject:x');
    expect(focus.terms.map(({ term }) => term)).toEqual(['quot', 'invoic']);
  });

  it('reads no sender into 学校だより', async () => {
    const { find } = await mailbox({ ...MAILS, school: { from: '学校 <a@example.jp>' } });
    const { sender, results } = await find('学校だより');
    expect([sender, results[0].messageIdHeader]).toEqual([null, 'letter']);
  });
});
