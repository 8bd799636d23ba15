import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const WEDNESDAY = new Date('2025-10-08T09:00:00+09:00');
const on = (day) => `2025-${day}T01:00:00.000Z`;

/** Each mail is named by its key, and a string is its body. */
async function mailbox(mails) {
  const index = await openMailIndex();
  const add = (more) =>
    index.add(
      Object.entries(more).map(([name, mail]) =>
        mailContent({
          messageIdHeader: name,
          ...(typeof mail === 'string' ? { bodyText: mail } : mail),
        }),
      ),
    );
  await add(mails);
  const find = (text) => index.search.find(text, WEDNESDAY);
  const names = async (text) => (await find(text)).results.map((result) => result.messageIdHeader);
  return { add, find, names };
}

describe('ranking', () => {
  it('puts the subject before the sender before the body', async () => {
    const { names } = await mailbox({
      subject: { subject: 'Harbor', receivedAt: on('09-01') },
      sender: { from: 'Harbor <a@example.com>', receivedAt: on('09-02') },
      body: { bodyText: 'Harbor', receivedAt: on('09-03') },
      other: 'Garden',
    });
    expect(await names('harbor')).toEqual(['subject', 'sender', 'body']);
  });

  it('lists the newest 50 of mails that tie', async () => {
    const bills = Array.from({ length: 120 }, (_, index) => [
      `bill${index}`,
      {
        subject: 'Gas bill',
        bodyText: `Total ${index * 97}`,
        receivedAt: new Date(1e12 + index * 1e9).toISOString(),
      },
    ]);
    const { names } = await mailbox(Object.fromEntries(bills));
    expect(await names('gas bill')).toEqual(
      bills
        .map(([name]) => name)
        .reverse()
        .slice(0, 50),
    );
  });

  it('lifts a mention in the range over any number of plain matches', async () => {
    const others = Array.from({ length: 400 }, (_, index) => [`m${index}`, { subject: 'Dentist' }]);
    const { names } = await mailbox({
      ...Object.fromEntries(others),
      due: 'The dentist is on 10/9.',
    });
    expect((await names('dentist tomorrow'))[0]).toBe('due');
  });

  it('prefers the month that is named to the month that a bill falls due in', async () => {
    const { names } = await mailbox({
      august: { subject: 'August bill', bodyText: 'Due on September 20', receivedAt: on('09-01') },
      september: { subject: 'September bill', bodyText: 'Due on October 20' },
      ...Object.fromEntries(Array.from({ length: 30 }, (_, index) => [index, 'Garden'])),
    });
    expect((await names("last month's bill"))[0]).toBe('september');
  });

  it('prefers words that stand together, and the sender’s own words', async () => {
    const filler = 'Nothing of note happened. '.repeat(10);
    const { names } = await mailbox({
      together: { bodyText: `Parking contract. ${filler}`, receivedAt: on('09-01') },
      scattered: `Parking. ${filler} Contract.`,
      own: { bodyText: 'The gate code is 4.\n> Hello', receivedAt: on('09-01') },
      quoted: 'Thanks!\n> The gate code is 4.',
    });
    expect(await names('parking contract')).toEqual(['together', 'scattered']);
    expect(await names('gate code')).toEqual(['own', 'quoted']);
  });

  it('does not let a newsletter win by repeating a word', async () => {
    const { names } = await mailbox({
      news: { subject: 'Parking news', bodyText: 'Parking tips. '.repeat(60) },
      contract: { subject: 'Your lease', bodyText: 'The parking contract ends in spring.' },
    });
    expect((await names('parking contract'))[0]).toBe('contract');
  });

  it('finds a word deep in a long mail, and in a file name', async () => {
    const { names } = await mailbox({
      long: `${'words and more words '.repeat(10_000)} zebra`,
      file: { attachmentNames: ['roadside_assistance.pdf', '調査票.xlsx'] },
    });
    expect(await names('zebra')).toEqual(['long']);
    expect(await names('roadside')).toEqual(['file']);
    expect(await names('調査票')).toEqual(['file']);
  });

  it('finds the only mail with a rare word, however long it is', async () => {
    const meetings = Array.from({ length: 100 }, (_, index) => [
      `m${index}`,
      { subject: 'Meeting' },
    ]);
    const others = Array.from({ length: 600 }, (_, index) => [`o${index}`, 'Garden']);
    const { names } = await mailbox({
      ...Object.fromEntries([...meetings, ...others]),
      long: { subject: 'Quokka', bodyText: `${'words '.repeat(40_000)} meeting` },
    });
    expect((await names('quokka meeting'))[0]).toBe('long');
  });

  it('lists copies once, but not different mails that share a Message-ID', async () => {
    const copy = { messageIdHeader: 'same', bodyText: 'Rent is 100' };
    const { names } = await mailbox({
      a: copy,
      b: { ...copy, receivedAt: on('10-02') },
      c: { ...copy, bodyText: 'Rent is 200' },
    });
    expect(await names('rent')).toEqual(['same', 'same']);
  });

  it('counts a word again once mail has come', async () => {
    const { add, names } = await mailbox({ a: 'Garden' });
    expect(await names('zebra ')).toEqual([]);
    await add({ b: 'Zebra' });
    expect(await names('zebra ')).toEqual(['b']);
  });
});

describe('words', () => {
  const MAILS = {
    fee: 'The fee is ¥24,200 for order QX7L2M.',
    visit: 'Your appointment with the dentist',
    key: '合鍵をお渡しします',
    drill: '防災訓練のお知らせ',
    piano: 'ピアノのメニュー',
    korean: '주차장은 닫습니다',
    invoice: 'An invoice',
    bill: { bodyText: 'A bill', receivedAt: on('09-01') },
    lease: '賃料の改定',
  };

  it.each([
    ['24200', ['fee']],
    ['２４，２００', ['fee']],
    ['qx7l', ['fee']],
    ['dent', ['visit']],
    ['appointme', ['visit']],
    ['鍵', ['key']],
    ['ぴあの', ['piano']],
    ['주차장', ['korean']],
    ['bill', ['bill', 'invoice']],
    ['家賃', ['lease']],
    ['スキューバ', []],
    ['zzzz', []],
    ['what is the', []],
    ['', []],
  ])('%s finds %j', async (text, expected) => {
    expect(await (await mailbox(MAILS)).names(text)).toEqual(expected);
  });

  it.each([
    ['dentsit', 'dentist', 'visit'],
    ['apointment', 'appointment', 'visit'],
    ['appoyntmant', 'appointment', 'visit'],
    ['防炎訓練', '防災訓練', 'drill'],
    ['ピヤノ', 'ピアノ', 'piano'],
  ])('tries %s as %s and says so', async (typed, used, name) => {
    const { corrections, results } = await (await mailbox(MAILS)).find(typed);
    expect(corrections).toEqual([{ typed, used }]);
    expect(results[0].messageIdHeader).toBe(name);
  });

  it('requires a quoted phrase', async () => {
    const { names } = await mailbox({
      exact: 'the Gate\ncode',
      loose: 'gate of the code',
      ja: '駐車場の契約書',
      other: '契約の駐車場',
    });
    expect(await names('"gate code"')).toEqual(['exact']);
    expect(await names('“code gate”')).toEqual([]);
    expect(await names('「駐車場の契約」')).toEqual(['ja']);
  });

  it('requires a quoted phrase of small words beside a range', async () => {
    const { names } = await mailbox({ band: 'The Who play on 10/9', other: 'Dentist on 10/9' });
    expect(await names('"the who" tomorrow')).toEqual(['band']);
  });

  it('takes any text', async () => {
    const { find } = await mailbox(MAILS);
    const piece = fc.oneof(
      fc.constantFrom(
        '"',
        '*',
        'NEAR(',
        ' OR ',
        'sender:',
        '-',
        '^',
        '\0',
        '\ud83d',
        '「',
        '」',
        'から',
        'from ',
        '明日',
        '鍵',
        'ー',
        'bill ',
        '10/9',
        "'",
        '__proto__',
        'constructor ',
      ),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
        expect((await find(pieces.join(''))).text).toBe(pieces.join(''));
      }),
      propertyRuns(500),
    );
  });
});

describe('senders and ranges', () => {
  const MAILS = {
    old: {
      from: 'Owen Park <op@example.org>',
      bodyText: 'Owen here, about the ladder',
      receivedAt: on('09-10'),
    },
    new: {
      from: 'Owen Park <op@example.org>',
      bodyText: 'See you on 10/9',
      receivedAt: on('10-07'),
    },
    about: {
      subject: 'Owen and Owen',
      bodyText: 'The flight from Haneda',
      receivedAt: on('10-06'),
    },
    tanaka: { from: '田中 花 <t@example.jp>', bodyText: 'こんにちは' },
    aboutTanaka: { subject: '田中さんの件' },
  };

  it.each([
    ['emails from Owen', 'Owen', ['new', 'old', 'about']],
    ['from op@example.org', 'op@example.org', ['new', 'old']],
    ['from Owen (op@example.org)', 'Owen (op@example.org)', ['new', 'old']],
    ['what did Owen say about the ladder', 'Owen', ['old']],
    ['田中さんから', '田中', ['tanaka', 'aboutTanaka']],
    ['田中花さんから', '田中花', ['tanaka', 'aboutTanaka']],
    ['flight from Haneda', null, ['about']],
  ])('reads the sender of %s', async (text, sender, first) => {
    const { find, names } = await mailbox(MAILS);
    expect((await find(text)).sender).toBe(sender);
    expect((await names(text)).slice(0, first.length)).toEqual(first);
  });

  it.each([
    ['tomorrow', ['new']],
    ['what came yesterday', ['new']],
    ['先月届いた', ['old']],
    ['next month', []],
    ['last month', ['old']],
    ['zebra last month', []],
  ])('%s finds %j', async (text, expected) => {
    expect(await (await mailbox(MAILS)).names(text)).toEqual(expected);
  });
});

describe('schedule', () => {
  it('lists each line once, by day and time, as written', async () => {
    const original = {
      messageIdHeader: 'original',
      bodyText: 'Hello\nDinner on 10/10 at 7pm\nLunch on １０／１０ at 12:30',
    };
    const { find } = await mailbox({
      original,
      copy: original,
      reply: 'Fine!\n> Dinner on 10/10 at 7pm\n> Market on October 11',
      span: 'Closed October 4-7',
      later: 'Due October 20',
    });
    const { schedule } = await find("this week's plans");
    expect(schedule.map((line) => [line.date, line.lineText, line.messageIdHeader])).toEqual([
      ['2025-10-06', 'Closed October 4-7', 'span'],
      ['2025-10-10', 'Lunch on １０／１０ at 12:30', 'original'],
      ['2025-10-10', 'Dinner on 10/10 at 7pm', 'original'],
      ['2025-10-11', '> Market on October 11', 'reply'],
    ]);
  });

  it('covers all mail, not only the 50 listed', async () => {
    const { find } = await mailbox(
      Object.fromEntries(Array.from({ length: 80 }, (_, index) => [index, 'Due on October 9'])),
    );
    const { schedule, results } = await find('明日の予定');
    expect([schedule.length, results.length]).toEqual([80, 50]);
  });
});
