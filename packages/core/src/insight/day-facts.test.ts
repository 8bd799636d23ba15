import { afterEach, describe, expect, test, vi } from 'vitest';
import { BLANK_MAIL } from '../mail/blank-mail';
import type { DayFact, Invitation, MailContent } from '../model';
import { quotingOf } from '../text/quoting';
import { findDays } from './day-facts';

// A Thursday, at 10:00 in Tokyo, where the tests run.
const SENT = '2026-10-01T01:00:00.000Z';

function factsOf(bodyText: string, more: Partial<MailContent> = {}, locale = 'en-US'): DayFact[] {
  const mail = { ...BLANK_MAIL, receivedAt: SENT, bodyText, ...more };
  return findDays(mail, quotingOf(bodyText), locale);
}

/** "10-09 16:00, 10-11" */
function days(...given: Parameters<typeof factsOf>): string {
  return factsOf(...given)
    .map(({ from, time }) => `${from.replace('2026-', '')} ${time ?? ''}`.trim())
    .join(', ');
}

function roles(body: string, subject = ''): string {
  return factsOf(body, { subject })
    .map(({ role }) => role)
    .join(' ');
}

const from = (address: string): Partial<MailContent> => ({ from: { name: '', address } });

afterEach(() => vi.unstubAllEnvs());

describe('9/10/2026', () => {
  const MOT = 'Your MOT is on 9/10/2026.';

  test.each([
    ['another date', `Booked on 28/09/2026.\n${MOT}`, '09-28, 10-09'],
    ['its weekday', 'Your MOT is on Friday 9/10/2026.', '10-09'],
    ["another date's weekday", `Bring it in on Thu 8/10/2026. ${MOT}`, '10-08, 10-09'],
    ["the mail's own day", `Booked on 01/10/2026. ${MOT}`, '10-01, 10-09'],
    ['a date in words', `${MOT} We close on 12 October.`, '10-09, 10-12'],
    ['pounds', `${MOT} The fee is £54.85.`, '10-09'],
  ])('is in October by %s', (_, body, expected) => expect(days(body)).toBe(expected));

  test('goes by the sender, and then by the device', () => {
    expect(days(MOT, from('desk@garage.example.co.uk'))).toBe('10-09');
    expect(days(MOT, from('desk@dmv.example.gov'), 'en-GB')).toBe('09-10');
    expect(days(MOT, from('desk@garage.example.io'), 'en-GB')).toBe('10-09');
    expect(days(MOT, from('desk@garage.example.io'), 'en-US')).toBe('09-10');
  });

  test("the mail's own dates outweigh the sender and the device", () => {
    expect(days(`Booked 09/28/2026. ${MOT}`, from('a@example.uk'), 'en-GB')).toBe('09-28, 09-10');
    expect(days('Open 24/7. Due 10/9.')).toBe('10-09');
    expect(days('締切は10/9です', {}, 'en-GB')).toBe('10-09');
  });
});

describe("tomorrow counts from the sender's own day", () => {
  // Monday 10:00 in California is Tuesday in Tokyo.
  const receivedAt = '2026-10-05T17:00:00.000Z';

  test('in their zone', () => {
    expect(days('See you tomorrow at 9am', { receivedAt, sentOffset: -420 })).toBe('10-06 09:00');
  });

  test("but a server's UTC stands for the device's zone", () => {
    const mail = { receivedAt, sentOffset: 0 };
    expect(days('明日お届けします', mail)).toBe('10-07');
    expect(days('See you tomorrow', { ...mail, ...from('ann@example.co.uk') })).toBe('10-06');
  });
});

test.each([
  ['Lessons on January 5 at 4 PM and January 8 at 5 PM', '2027-01-05 16:00, 2027-01-08 17:00'],
  ['4 PM on October 5 and 5 PM on October 8', '10-05 16:00, 10-08 17:00'],
  ['October 5 at 4 PM, October 8', '10-05 16:00, 10-08'],
  ['October 6, 8 and 10', '10-06, 10-08, 10-10'],
  ['October 6, 8 and 10 at 4pm', '10-06 16:00, 10-08 16:00, 10-10 16:00'],
  ['Check-in Oct 9 from 3pm, check-out Oct 11 by 11am', '10-09 15:00, 10-11 11:00'],
  ['チェックイン 10/9 15:00 チェックアウト 10/11 10:00', '10-09 15:00, 10-11 10:00'],
  ['Oct 9 at 5pm to Oct 11 at 9am', '10-09 17:00'],
  ['October 6 - 1:00 PM', '10-06 13:00'],
  ['October 9 in the afternoon', '10-09'],
  ['Sunday 11 October, 12.30 at the inn', '10-11 12:30'],
  ['Due October 9, 12.30 in all', '10-09'],
  ['Date: January 7\nTime: 8:00 AM', '2027-01-07 08:00'],
  ['Date: October 7\r\nPlace: Room 4\r\nStart time: 8:00 AM', '10-07 08:00'],
  ['Date\nOctober 7\n\nTime\n8:00 AM', '10-07 08:00'],
  ['Time: 8:00 AM\nDate: October 7', '10-07 08:00'],
  ['Oct 7\n9:00 Welcome\nOct 8\n10:00 Tour', '10-07 09:00, 10-08 10:00'],
  ['Oct 7\n9:00 on Oct 8', '10-07, 10-08 09:00'],
  ['Pay by October 7\nPhone lines: 9am-5pm', '10-07'],
  ['Pay by October 7\nHelpline 9am-5pm', '10-07'],
  ['Tue, Nov 24\nLeeds (LBA) 7:05 AM\nDublin (DUB) 8:15 AM', '11-24 07:05'],
  ['10月20日(火)\nさくら541号\n博多 9:30発', '10-20 09:30'],
  ['日付：10月7日\n時間：8:00〜', '10-07 08:00'],
  ['日時：10月7日(水)\n　　　午前8時から', '10-07 08:00'],
  ['期限：10月7日\n受付時間：9:00〜17:00', '10-07'],
  ['Dinner at 7:30 on Friday', '10-02 19:30'],
  ['Dinner on October 9 at 7:30', '10-09 19:30'],
  ['tomorrow night at 8', '10-02 20:00'],
  ['Friday at 7 for dinner', '10-02 19:00'],
  ['tomorrow morning at 5:30', '10-02 05:30'],
  ['Party Saturday at 7', '10-03 19:00'],
  ['Party Saturday at 10', '10-03 10:00'],
  ['Breakfast on Friday at 7:30', '10-02 07:30'],
  ['金曜の飲み会は7時から', '10-02 19:00'],
  ['See you Sat at half seven for dinner', '10-03 19:30'],
  ['Table booked for Saturday at 7:30', '10-03 19:30'],
  ['Soccer practice Tuesday at 6:00', '10-06 18:00'],
  ['Your flight leaves October 12 at 6:45', '10-12 06:45'],
  ['Shall we say Friday around 6?', '10-02 18:00'],
  ['Game Sat 10/10 @ 4 vs Hawks', '10-10 16:00'],
  ['Pay by midnight on October 9.', '10-09 23:59'],
  ['You see Dr Patel at 10:40am at the Riverside Surgery on Wednesday 14 October.', '10-14 10:40'],
  ['We close at 5pm. See you on 14 October.', '10-14'],
  ['Your visit on Oct 14 has moved from 2pm to 4pm.', '10-14 16:00'],
  ['It has moved to Oct 14 from 2pm to 4pm.', '10-14 14:00'],
  ['10月14日の面談は14時から16時に変更になりました。', '10-14 16:00'],
  ['運動会は10月10日(土)です。8時45分に開会します。', '10-10 08:45'],
  ['10/9 7:30 出発 18:00 夕食', '10-09 07:30'],
])('%j is on %s', (body, expected) => expect(days(body)).toBe(expected));

test('an evening in the subject makes 7 the evening', () => {
  expect(days('10月9日 7時から', { subject: '飲み会のお知らせ' })).toBe('10-09 19:00');
});

test.each([
  ['When: Friday, October 9, 3-5pm in the hall', 'Friday, October 9', '3-5pm'],
  ['日時：１０月９日（金）午後３時〜４時です', '１０月９日（金）', '午後３時〜４時'],
  ['Date: Fri 9 Oct\nTime: 8:00 AM sharp', 'Fri 9 Oct', '8:00 AM'],
])('the day and time of %j are marked exactly', (body, day, time) => {
  const [fact] = factsOf(body, { subject: 'Hello' });
  const words = [fact, fact?.timeSpan].map((span) => body.slice(span?.start, span?.end));
  expect(words).toEqual([day, time]);
});

test.each([
  ['The 9:40 on October 20 is cancelled. You fly on the same day at 11:15.', '10-20 11:15'],
  ['10月20日の732便は運休となりました。\n同日の734便(11:15発)をご用意しました。', '10-20 11:15'],
  ['Order by October 20. We ship on the same day.', '10-20'],
])('"the same day" with an hour names the day before it again: %s', (body, expected) => {
  expect(days(body).split(', ').pop()).toBe(expected);
  expect(roles(body).split(' ').pop()).toBe('plan');
});

describe('the subject', () => {
  test('lends its time to the same day in the body', () => {
    expect(
      days('Bring a rug on October 9. Reply by October 5.', { subject: 'Picnic Oct 9 at noon' }),
    ).toBe('10-09 12:00, 10-09 12:00, 10-05');
  });

  test('gives a day that the body lacks', () => {
    expect(factsOf('See you there.', { subject: 'Picnic on Oct 9 at noon' })).toMatchObject([
      {
        field: 'subject',
        from: '2026-10-09',
        time: '12:00',
        start: 10,
        line: { start: 0, end: 23 },
      },
    ]);
  });

  test('of a reply is quoted, so its "tomorrow" is no day', () => {
    expect(days('Fine.', { subject: 'Re: Lunch tomorrow' })).toBe('');
    expect(factsOf('Fine.', { subject: 'RE: Lunch Oct 9' })).toMatchObject([{ quoted: true }]);
  });
});

describe("a calendar's rows", () => {
  test.each([
    ['10月\n17日 土 運動会', '10-17'],
    ['【11月の予定】\n3日 文化祭\n17日 遠足\n\n■12月\n1日 発表会', '11-03, 11-17, 12-01'],
    ['12月\n5(土) 餅つき\n19(土) 大掃除', '12-05, 12-19'],
    ['11月28日 遠足\n30日 参観', '11-28, 11-30'],
    ['November\nSat 7 Fair\n12 Thu Photos\n20th - Concert', '11-07, 11-12, 11-20'],
    ['10月\n| 17 | 土 | 運動会 |\n24\t土\t遠足', '10-17, 10-24'],
    ['17日 土 運動会', '10-17'],
    ['10月のお薬\n1日2回', ''],
    ['17日 運動会', ''],
  ])('%j', (body, expected) => expect(days(body)).toBe(expected));

  test('take their month from the subject too', () => {
    expect(days('17日 遠足', { subject: '12月の予定' })).toBe('12-17');
  });
});

test.each([
  ['17 monthly periods', 'Period: March 1 to March 31, 2025\n'.repeat(17)],
  ['1,000 part numbers', 'Part 12-345-67, kit AB-10-12-26, rev 1.2.3\n'.repeat(1000)],
])('a date after %s is found', (_, before) => {
  expect(factsOf(`${before}Delivery is on 10/9.`).pop()?.from).toBe('2026-10-09');
});

describe('an invitation', () => {
  const body = 'Choir\nWhen: 2026-10-09 (Fri) 14:00-15:00\nBring the form by October 5.';
  const invitation = (starts: string[], cancelled = false): Invitation => ({
    uid: 'choir',
    sequence: 0,
    cancelled,
    starts,
    when: { start: 6, end: 40 },
  });

  test("gives each start, in the device's zone", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const starts = [
      '2026-10-09T05:00:00Z',
      '2026-11-06T05:00:00Z',
      '2026-11-13T09:30:00',
      '2026-11-20',
    ];
    expect(days(body, { invitation: invitation(starts) })).toBe(
      '10-08 22:00, 11-05 21:00, 11-13 09:30, 11-20, 10-05',
    );
  });

  test('that is cancelled drops its days', () => {
    const facts = factsOf(body, { invitation: invitation(['2026-10-09T05:00:00Z'], true) });
    expect(facts.map(({ role }) => role)).toEqual(['dropped', 'plan']);
  });
});

test.each([
  'How are you today?',
  'Have a great Friday!',
  'Enjoy your Sunday.',
  'Hope your Monday is going well',
  "Hope you're well today.",
  '本日はありがとうございました',
  '今日は寒いですね',
])('%s is small talk', (body) => expect(days(body)).toBe(''));

describe('roles', () => {
  test('"this morning" is over by the afternoon', () => {
    const at = (receivedAt: string) => factsOf('Good talk this morning', { receivedAt })[0]?.role;
    expect([at('2026-09-30T22:00:00Z'), at('2026-10-01T06:00:00Z')]).toEqual(['plan', 'record']);
  });

  test.each([
    'Your parcel arrives today.',
    'Your parcel will be delivered today.',
    "I've got a table today at 1pm.",
    'Free cancellation until October 9.',
    'If you need to cancel your visit on October 9, call us.',
    'The match on October 9 is cancelled if it rains.',
    "Friday's lesson has been moved to room 4.",
    'Friday is off-peak.',
    'No school on October 12.',
    'Prices change from October 9.',
    'The fair has been postponed until October 9.',
    'We moved the meeting to Friday.',
    'The train leaves today at 16:32.',
    'Need to cancel your Oct 14 visit? Call us.',
    'If you cannot attend on 14 October, please call.',
    'Old Town walking tour: October 14',
    '10月27日(火)に口座振替となります。',
    '本日お届け予定です',
    '今日は残業になった',
    'キャンセルは10月9日までにお願いします',
    '10月9日の遠足は雨天の場合中止となります',
    '10月9日の会議は会場を変更します',
    '会議は10月9日に変更しました',
    '運動会は10月9日に延期します',
  ])('%s: a plan', (body) => expect(roles(body)).toBe('plan'));

  test.each([
    'Order placed on September 4',
    'Order placed on October 1',
    'Thanks so much for coming today!',
    'Statement date: October 1',
    'Your parcel was delivered today.',
    'New sign-in: October 1, 9:43 AM',
    'Approved on 10/1/26 4:31:26 PM',
    'Dear neighbours,\n\n  October 1, 2026\n',
    'Billing period: Sep 15 - Oct 14',
    "Sorry, I can't make Friday.",
    'ご注文日：10月1日',
    '本日発送しました',
    '10月9日は都合が悪いです',
  ])('%s: a record', (body) => expect(roles(body)).toBe('record'));

  test.each([
    'Your visit on October 9 has been cancelled.',
    'We have had to cancel your lesson on Friday.',
    "Friday's game is off.",
    'I am sorry to tell you that I have to cancel my interview with you\nscheduled on Oct 9th.',
    'The Friday talk has to be cancelled.',
    'October 9: Choir (cancelled)',
    'Cancelled: Yoga on Oct 14 at 6pm',
    "Your 9 October appointment can't go ahead.",
    'This replaces your appointment on 9 October.',
    '10月20日の説明会は中止し、資料を配布します。',
    'Netball is off this Saturday due to the heat.',
    'We are unable to run the class on 14 October.',
    '10月14日の便は欠航となりました。',
    'The concert on October 9 is postponed.',
    '10月9日の公演は中止となりました。',
    '10月9日のご予約を取り消しました。',
    '9日の出張はなくなりました。',
  ])('%s: dropped', (body) => expect(roles(body)).toBe('dropped'));

  test.each([
    'The class moved from October 3 to October 10.',
    "We've moved your October 3 visit to October 10.",
    'Your visit on October 3 at 2pm has been rescheduled for October 10.',
    'We had to move your check-up from 3 October.\nNew time: 10 October',
    'Your visit on Oct 3 at 3pm is now on Oct 10 at 4pm.',
    'Was Oct 3, now Oct 10',
    "We need to reschedule Friday's session. How about Monday?",
    'Your parcel, due Oct 3, is delayed. New estimate: Oct 10',
    'Old date: October 3\nNew date: October 10',
    'Instead of Saturday, come on October 10.',
    'Practice on October 3 is cancelled, but the game on October 10 is on.',
    'Date change: 10/3 → 10/10',
    '10月3日から10月10日に変更します',
    '10月3日の会議は10日に延期します',
    '10月3日のご予約を変更しました。\n日時：10月10日',
    '【変更前】\n日時：10月3日\n【変更後】\n日時：10月10日',
    '10月3日ではなく10月10日です',
    '10月20日は誤りで、正しくは10月27日です。',
    '10月20日の配達は10月22日に遅れる見込みです。',
    'Game on Oct 10 rained out; makeup on Oct 17.',
    '土曜のランチ、日曜に変更でお願い！',
  ])('%j: dropped, then a plan', (body) => expect(roles(body)).toBe('dropped plan'));

  test.each([
    ['October 6 and 8 are cancelled.', '', 'dropped dropped'],
    ['Can we push Friday to Saturday?', '', 'plan plan'],
    ['The Oct 20 class has moved rooms. Next class is Oct 27.', '', 'plan plan'],
    ['10月20日の遠足の持ち物を変更します。提出は10月15日まで。', '', 'plan plan'],
    ['We moved Emma up a group, so from Oct 6 to Oct 27 she swims at 5.', '', 'plan'],
    ['面談を14日から21日にずらせますか？', '', 'plan plan'],
    ['10月10日は遠足ですが、17日の参観は体育館に変更します', '', 'plan plan'],
    ['We are back on October 15.', 'Choir cancelled', 'plan'],
    ['The play is on Oct 9 and we moved the rehearsal to Oct 8.', '', 'plan plan'],
    ['Your stay: Oct 9 → Oct 11', '', 'plan plan'],
    ['運動会は10月3日です。雨天の場合は10月4日に延期します。', '', 'plan plan'],
    [
      'Check-in: Oct 9\nCheck-out: Oct 11\nRefund by Oct 20',
      'Booking cancelled',
      'dropped dropped plan',
    ],
    ['You keep access until October 30.', 'Your plan was cancelled', 'plan'],
    ['How about October 9?', 'Re: Lunch cancelled', 'plan'],
    ['■日時：10月9日', 'キャンセル完了のお知らせ', 'dropped'],
    [
      'Sorry, Oct 9 is cancelled.\n\n> See you on Oct 9',
      'Re: Lunch Oct 9',
      'dropped dropped dropped',
    ],
  ])('%j under %j: %s', (body, subject, expected) => expect(roles(body, subject)).toBe(expected));
});
