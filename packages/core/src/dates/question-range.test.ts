import { afterEach, describe, expect, test, vi } from 'vitest';
import { readRange } from './question-range';

// A Wednesday.
const NOW = new Date(2027, 2, 10, 9);

/** "03-10" for a day in 2027, "03-08..03-14" for more. */
function range(question: string, now = NOW) {
  const found = readRange(question, now)?.range;
  return (
    found &&
    (found.from === found.to ? found.from : `${found.from}..${found.to}`).replaceAll('2027-', '')
  );
}

const RANGES: [string, string[]][] = [
  [
    '03-10',
    [
      'today',
      "Today's plans",
      'todays plans',
      'tonight',
      'what came this morning',
      '今日の予定',
      'きょうの予定',
      '本日',
      '今朝来たメール',
      'ｔｏｄａｙ',
      'did I order today',
      'Wednesday',
    ],
  ],
  [
    '03-11',
    [
      'tomorrow',
      'tomorrow’s plans',
      'tomorrows plans',
      'tommorow',
      'tmrw',
      '明日',
      'あした',
      'あすの予定',
      '明日のmeeting',
      '3/11',
      '３／１１の予定',
      'march 11',
      '11 Mar',
      '3月11日',
      '2027-03-11',
      '11日の予定',
      '11日',
      'the 11th',
      'thursday',
      'thu',
    ],
  ],
  [
    '03-12',
    [
      'the day after tomorrow',
      'day after tomorrow',
      'the day after',
      'あさって',
      '明後日',
      'Friday',
      'on fri',
      'this Friday',
      "friday's plans",
      'fridays plans',
      '金曜',
      '今週の金曜日',
      '今度の金曜',
      'in 2 days',
      '2日後',
      'this week on Friday',
      'friday this week',
    ],
  ],
  [
    '03-09',
    [
      'yesterday',
      'last night',
      '昨日',
      'きのう届いたメール',
      '昨夜',
      'what came on Tuesday',
      '火曜に届いたメール',
      '9日に届いた',
    ],
  ],
  [
    '03-08',
    [
      'the day before yesterday',
      'おととい',
      '一昨日',
      'last Monday',
      'this Monday',
      '2 days ago',
      'two days ago',
      '2日前',
      '今週の月曜',
    ],
  ],
  [
    '03-19',
    ['next Friday', 'Friday next week', '来週の金曜', '来週 金曜日', 'らいしゅうのきんよう'],
  ],
  ['03-04', ['3/4', '3/4 dentist', 'Thursday last week', '先週の木曜']],
  [
    '03-08..03-14',
    [
      'this week',
      "this week's plans",
      'this weeks plans',
      'THIS  WEEK',
      'plans for the week',
      '今週',
      '今週中',
      'こんしゅうの予定',
    ],
  ],
  [
    '03-15..03-21',
    [
      'next week',
      'the coming week',
      'the week of March 17',
      '3/17の週',
      '来週の予定',
      'らいしゅう',
    ],
  ],
  ['03-01..03-07', ['last week', 'a week ago', '先週', '1週間前']],
  ['03-22..03-28', ['the week after next', 'in two weeks', '再来週', '2週間後']],
  ['02-22..02-28', ['the week before last', '先々週']],
  [
    '03-13..03-14',
    [
      'this weekend',
      'the weekend',
      'weekend plans',
      'weekend',
      'this coming weekend',
      '週末',
      '今週末の予定',
      '土日の予定',
      'Saturday and Sunday',
    ],
  ],
  ['03-20..03-21', ['next weekend', '来週末', '来週の土日']],
  ['03-06..03-07', ['last weekend', '先週末']],
  [
    '03-01..03-31',
    [
      'this month',
      'in March',
      'March',
      'March plans',
      'plans for March',
      'March 2027',
      '2027/3',
      '今月',
      '3月',
      '３月の予定',
      '三月中',
      '2027年3月',
    ],
  ],
  ['04-01..04-30', ['next month', 'in April', 'next April', '来月', '4月に']],
  [
    '02-01..02-28',
    [
      'last month',
      "last month's bill",
      'last February',
      'mail from February',
      '先月届いた',
      '2月のメール',
    ],
  ],
  ['05-01..05-31', ['in May', '再来月']],
  [
    '2026-08-01..2026-08-31',
    [
      'what came in August',
      'August emails',
      '8月のメール',
      'August last year',
      '去年の8月',
      '8月に届いた',
    ],
  ],
  ['2026-01-01..2026-12-31', ['last year', 'in 2026', '去年', '昨年の保険', '2026年', '令和8年']],
  ['01-01..12-31', ['this year', '今年', 'ことし']],
  ['03-21..03-31', ['end of the month', 'late March', '今月末', '3月下旬', '月末']],
  ['04-01..04-10', ['early next month', '来月上旬']],
  [
    '03-10..03-17',
    ['next 7 days', 'in the next seven days', 'the coming days', '今後1週間', '7日以内'],
  ],
  [
    '03-03..03-10',
    ['the last 7 days', 'the past week', 'in the last week', '過去7日間', 'ここ1週間'],
  ],
  ['03-10..03-11', ['today and tomorrow', 'today or tomorrow', '今日と明日', '今日明日']],
  [
    '03-12..03-15',
    [
      'March 12-15',
      '3/12〜3/15',
      'from Friday to Monday',
      'between March 12 and March 15',
      '3月12日から15日まで',
    ],
  ],
  ['03-10..03-14', ['the rest of the week', '今日から5日間']],
  ['03-08..03-10', ['since Monday', '一昨日以降']],
  ['03-10..03-12', ['what is due by Friday', '金曜までの予定']],
  [
    '03-08..03-14',
    ["This week's and tomorrow's plans", "tomorrow's and this week's plans", '今週と明日の予定'],
  ],
  ['03-08..03-21', ['this week and next week', '今週と来週']],
  ['03-15..03-21', ['week commencing 15 March', 'w/c 15 March']],
  ['2026-10-01..2026-10-31', ['what did I buy in October', '10月に買ったもの']],
  ['2026-07-01..2026-07-31', ['rent in July', '7月に払った税金']],
  ['07-01..07-31', ['did I book the ferry in July', '7月の予定']],
  ['11-01..11-30', ['plans in November', '11月の予定']],
  ['2026-08-03', ['what did I pay on 3 August']],
  ['2026-01-01..2026-01-31', ['energy January 2026']],
  ['2026-01-01..2026-12-31', ["last year's ferry"]],
  ['03-01..05-31', ['from March to May', '3月から5月まで']],
];

describe.each(RANGES)('%s', (expected, questions) => {
  test.each(questions)('%s', (question) => expect(range(question)).toBe(expected));
});

test.each([
  'mail from May',
  'May',
  'May I park here',
  'this may be late',
  "April's recipe",
  "the link in June's mail",
  'Sun',
  'sun cream',
  'SAT scores',
  'Black Friday',
  'weekend bag',
  'monthly fee',
  '1/2 cup',
  '24/7',
  'order 2026',
  'may I pay the bill',
  'invoice from April',
  'lunch with June',
  'march for science',
  '2025',
  '$2025 refund',
  '明日香',
  '今日子さんから',
  'あすかのメール',
  'きょうとのホテル',
  '3年生',
  '2026年度',
  '毎週金曜',
  '月見荘',
  '3日間',
  '',
])('%j has no range', (question) => expect(range(question)).toBeUndefined());

test.each([
  ["tomorrow's plans", ["tomorrow's"]],
  ['tomorrows plans', ['tomorrows']],
  ['my  dentist   Next  Week ?', ['Next  Week']],
  ['lunch tomorrow morning at 9', ['tomorrow morning']],
  ['ﾊﾟﾝ教室は来週の金曜日ですか', ['来週の金曜日']],
  ['明日の朝ごはん', ['明日']],
  ['today and tomorrow', ['today', 'tomorrow']],
])('the words of %s', (question, words) => {
  expect(
    readRange(question, NOW)?.spans.map(({ start, end }) => question.slice(start, end)),
  ).toEqual(words);
});

test.each([
  ['August statement', '2026-08-01..2026-08-31'],
  ['December credit card statement', '2026-12-01..2026-12-31'],
  ['May statement', '2026-05-01..2026-05-31'],
  ["March's bill", '03-01..03-31'],
  ['water bill apr', '2026-04-01..2026-04-30'],
  ['August holiday', '08-01..08-31'],
  ['rent 2025', '2025-01-01..2025-12-31'],
  ['8月の電気代', '2026-08-01..2026-08-31'],
  ['4月分', '2026-04-01..2026-04-30'],
  ['5月の旅行', '05-01..05-31'],
])('%s names a thing of %s', (question, expected) => {
  expect([range(question), readRange(question, NOW)?.isName]).toEqual([expected, true]);
});

test('a month that names a thing gives way to a range', () => {
  expect(readRange('the January bill that came last week', NOW)).toMatchObject({
    range: { from: '2027-03-01', to: '2027-03-07' },
    isName: false,
  });
});

test.each([
  ['en-US', '9/4', '09-04'],
  ['en-GB', '9/4', '04-09'],
  ['en-GB', '4/22', '04-22'],
  ['en-GB', '9/4の予定', '09-04'],
  ['fr', '9/4', '04-09'],
  ['zh-Hant-TW', '9/4', '09-04'],
])('on a device set to %s, %s is %s', (locale, question, day) => {
  expect(readRange(question, NOW, locale)?.range.from).toBe(`2027-${day}`);
});

describe('edges of the calendar', () => {
  afterEach(() => vi.unstubAllEnvs());

  test.each([
    ['Asia/Tokyo', '2027-03-14T23:59:00+09:00', 'this week', '03-08..03-14'],
    ['Asia/Tokyo', '2027-03-15T00:00:00+09:00', 'this week', '03-15..03-21'],
    ['Asia/Tokyo', '2027-03-14T12:00:00+09:00', 'the weekend', '03-13..03-14'],
    ['Asia/Tokyo', '2027-01-31T12:00:00+09:00', 'next month', '02-01..02-28'],
    ['Asia/Tokyo', '2027-12-31T12:00:00+09:00', 'tomorrow', '2028-01-01'],
    ['America/New_York', '2027-03-13T23:30:00-05:00', 'tomorrow', '03-14'],
    ['America/New_York', '2027-11-07T00:30:00-04:00', 'tomorrow', '11-08'],
    ['America/Santiago', '2027-09-04T23:30:00-04:00', 'next 2 days', '09-04..09-06'],
    ['Pacific/Kiritimati', '2027-03-31T10:30:00Z', 'last month', '03-01..03-31'],
  ])('%s at %s: %s', (zone, now, question, expected) => {
    vi.stubEnv('TZ', zone);
    expect(range(question, new Date(now))).toBe(expected);
  });
});
