import { describe, expect, test } from 'vitest';
import { findDates } from './find-dates';
import { MAX_DATES_PER_MAIL } from './limits';

// A Thursday.
const RECEIVED = new Date(2026, 9, 1, 10);

/** "10-09" for a day in 2026, "10-09..10-11" for a span. */
function days(body: string, received = RECEIVED) {
  return findDates(body, received)
    .map(({ from, to }) => (from === to ? from : `${from}..${to}`))
    .join(' ')
    .replaceAll('2026-', '');
}

describe('October 9, however it is written', () => {
  test.each([
    'Due 10/9.',
    'Due 10/09/2026',
    'Due 10/9/26',
    'Due 2026/10/9',
    'Due 2026-10-09',
    'Due 2026.10.9',
    'Due 9.10.2026',
    'At 2026-10-09T15:00:00Z',
    'October 9',
    'OCTOBER 9TH',
    'see you oct 9',
    'Oct. 9th',
    'Oct9',
    'Oct 9, 2026',
    "Oct 9 '26",
    '9 October',
    '9th of October',
    'the 9th of Oct, 2026',
    '09-Oct-26',
    '9 Oct 26',
    '09OCT26',
    '09OCT',
    '2026-Oct-09',
    'October the ninth',
    'the ninth of October',
    'October\u00a09',
    'Friday, October 9',
    'Fri 9 Oct',
    'Fri. 10/9',
    'Friday the 9th',
    'Fri 9th at noon',
    'Fri 9/10',
    'October 9 (Friday)',
    'next Friday, October 9',
    'next Friday (10/9)',
    'Room 3 October 9',
    '10:30 October 9',
    'Arrives: Fri,9 Oct',
    'Order date: 2026-10-09',
    'Date:10/9',
    'Dinner 10/9 7pm',
    'October 9 - 3pm',
    'Oct 9, 10 people',
    'October 9, 2-4pm',
    '9 October 10-11am',
    'Your order 55120 ships 10/9',
    'Check-in 10/9 - room 4',
    'Rates change on 10/9',
    '10/9 Star party',
    'Friday 9th  October',
    'Friday morning, Oct. 9th',
    'I have 10/9 off',
    'We give out reports 10/9.',
    'the weekend of October 9',
    'Sat, October 9',
    '*10/9*',
    'on the 9th',
    '10月9日',
    '１０月９日',
    '10月 9日',
    '2026年10月9日',
    '2026年 10月 09日',
    '２０２６／１０／９',
    '26/10/09',
    '26年10月9日',
    '令和8年10月9日',
    '令和８年１０月９日',
    '令和八年十月九日',
    '㋿8年10月9日',
    'R8.10.9',
    'Ｒ８．１０．９',
    'R08/10/09',
    'R8年10月9日',
    '二〇二六年十月九日',
    '十月九日',
    '10月9日(金)',
    '10月9日（金・祝）',
    '10月9日金曜日',
    '10/9（金）',
    '10/9㈮',
    '10.9(金)',
    '10/9に伺います',
    '今月9日',
    '9日(金)',
    '9日の金曜日',
    '9日までにお願いします',
    '来週の金曜(10/9)',
    '締切:10/9',
    '2026年10/9',
    '10/9本番です',
    '第3回10月9日',
    '10/9 点検',
  ])('%s', (body) => expect(days(body)).toBe('10-09'));
});

describe('other days', () => {
  test.each([
    ['We reopen on 1/9.', '2027-01-09'],
    ['Paid on 6/30.', '06-30'],
    ['Feb 29', '2028-02-29'],
    ['next July 4', '2027-07-04'],
    ['last December 24', '2025-12-24'],
    ['It was signed on July 4, 1776.', '1776-07-04'],
    ['Back on 10-22.', '10-22'],
    ['Lunch 15/10', '10-15'],
    ['22/10/2026', '10-22'],
    ['on 22/10', '10-22'],
    ['Born 05/05/71', '1971-05-05'],
    ['May twenty-first', '05-21'],
    ['4 July nineteen ninety five', '1995-07-04'],
    ['see you may 5', '05-05'],
    ['来年1月5日', '2027-01-05'],
    ['令和元年5月1日', '2019-05-01'],
    ['平成31年4月30日', '2019-04-30'],
    ['十二月三十一日', '12-31'],
    ['来月二十日', '11-20'],
    ['the 20th of next month', '11-20'],
    ['The party is on 1/2.', '2027-01-02'],
    ['3/4 works for me', '2027-03-04'],
    ['Is 3/4 at 2pm OK?', '2027-03-04'],
    ['Can we do 3/4?', '2027-03-04'],
    ['The recital is 3/4.', '2027-03-04'],
    ['会議は3/4です。', '2027-03-04'],
    ['次回は3/4の予定です', '2027-03-04'],
    ['Notes for the 3/10 meeting', '2027-03-10'],
    ['On 3/10 parents are welcome', '2027-03-10'],
    ['Tickets go on sale 10/10', '10-10'],
  ])('%s', (body, expected) => expect(days(body)).toBe(expected));
});

test('a day that something was moved to lies ahead, though the moving is past', () => {
  expect(days('13日(土)の19時にずらしてもらったよ', new Date(2026, 5, 2))).toBe('06-13');
  expect(days('13日にずらしてもらったよ')).toBe('10-13');
});

test('a bare fraction is a date only close to the day of arrival', () => {
  expect(days('Order placed 3/8', new Date(2026, 2, 10))).toBe('03-08');
  expect(days('Use 3/8 plywood', new Date(2026, 2, 10))).toBe('');
  expect(days('Answer: 3/8')).toBe('');
});

describe('relative days count from the day of arrival', () => {
  test.each([
    ['I will call today at 5.', '10-01'],
    ['Please call me today.', '10-01'],
    ['Your parcel arrives today.', '10-01'],
    ['Please return the form today.', '10-01'],
    ["Today's lesson starts late.", '10-01'],
    ['Dinner is tonight', '10-01'],
    ['See you this evening', '10-01'],
    ['See you tomorrow!', '10-02'],
    ["Tomorrow's game is off", '10-02'],
    ['the day after tomorrow', '10-03'],
    ['It came yesterday', '09-30'],
    ['See you on Friday', '10-02'],
    ['See you Monday', '10-05'],
    ['due by Tue', '10-06'],
    ['Sat at 5?', '10-03'],
    ['this Saturday', '10-03'],
    ['this Monday', '10-05'],
    ['next Friday', '10-09'],
    ['Friday next week', '10-09'],
    ['next week on Tuesday', '10-06'],
    ['last Friday', '09-25'],
    ['a week from tomorrow', '10-09'],
    ['It was good to see you on Monday.', '09-28'],
    ['The class was moved to Monday.', '10-05'],
    ['Your trial ends in 3 days.', '10-04'],
    ['Doors open Saturday 6pm', '10-03'],
    ['Our weekly meeting is moved to Tuesday.', '10-06'],
    ['I was hoping to meet on Monday', '10-05'],
    ['She said Monday works.', '10-05'],
    ['Call the office today at 3pm.', '10-01'],
    ['a week on Friday', '10-09'],
    ['Back a fortnight today.', '10-15'],
    ['The removalists come Monday week.', '10-12'],
    ['We are away for a week tomorrow.', '10-02'],
    ['See you Sat arvo', '10-03'],
    ['Can you do Tues or Weds?', '10-06 10-07'],
    ['Are we still on for Fri?', '10-02'],
    ['How about the 14th?', '10-14'],
    ['We fly out the 17th', '10-17'],
    ['Lovely to see you on Sunday.', '09-27'],
    ['It will be lovely to see you on Sunday.', '10-04'],
    ['As I told you on Monday, it is fine.', '09-28'],
    ['Coach said practice starts Monday.', '10-05'],
    ["Sam told me the party's on Saturday.", '10-03'],
    ['I bought tickets for the show on Saturday.', '10-03'],
    ['I paid the deposit and we pick up the keys Friday.', '10-02'],
    ['Thanks for agreeing to babysit on Saturday.', '10-03'],
    ['I got Friday off.', '10-02'],
    ['Dad called to say he lands Tuesday.', '10-06'],
    ['I ordered the cake to pick up Saturday.', '10-03'],
    ['月曜に届くって連絡来た', '10-05'],
    ['日曜は楽しかったね', '09-27'],
    ['土曜のチケット届いたよ', '10-03'],
    ['17日って空いてる？', '10-17'],
    ['提出は今月末まで', '10-31'],
    ['2028年2月末日', '2028-02-29'],
    ['next Wednesday or Thursday', '10-07 10-08'],
    ['Are you free Monday or Tuesday?', '10-05 10-06'],
    ['I am away from Monday to Wednesday.', '10-05..10-07'],
    ['It is a Friday delivery, tomorrow', '10-02'],
    ['本日発送しました', '10-01'],
    ['今日は遅くなります', '10-01'],
    ['今夜電話します', '10-01'],
    ['明日伺います', '10-02'],
    ['あしたの朝', '10-02'],
    ['あすは休みです', '10-02'],
    ['明後日', '10-03'],
    ['しあさって', '10-04'],
    ['一昨日', '09-29'],
    ['金曜日にお願いします', '10-02'],
    ['今週の土曜', '10-03'],
    ['来週の金曜', '10-09'],
    ['来週金曜日', '10-09'],
    ['再来週の月曜', '10-12'],
    ['今度の木曜', '10-08'],
    ['月曜はありがとう', '09-28'],
    ['3日後に届きます', '10-04'],
    ['明日(10/2)', '10-02'],
    ['明日10月2日(金)', '10-02'],
    ['明日2日(金)', '10-02'],
    ['今日と明日', '10-01 10-02'],
  ])('%s', (body, expected) => expect(days(body)).toBe(expected));

  test('in the device time zone, on both sides of midnight', () => {
    expect(days('tomorrow', new Date('2026-10-31T14:59:00Z'))).toBe('11-01');
    expect(days('tomorrow', new Date('2026-10-31T15:00:00Z'))).toBe('11-02');
  });
});

describe('spans and lists', () => {
  test.each([
    '10/9〜10/11',
    '10/9-10/11',
    '10/9 - 10/11',
    '10/9～11',
    '10/9-11',
    '10/9(金)〜11(日)',
    '10/9(金)〜10/11(日)',
    '10/9/2026-10/11/2026',
    '2026-10-09 to 2026-10-11',
    '2026/10/9~2026/10/11',
    'October 9-11',
    'October 9–11, 2026',
    'Oct 9 - Oct 11',
    'Oct 9th through the 11th',
    '9-11 October',
    '9th to 11th October 2026',
    'from 9 to 11 Oct',
    'Fri 9 - Sun 11 October',
    'between October 9 and 11',
    'from Friday, Oct 9 to Sunday, Oct 11',
    'Oct 9 at 5pm to Oct 11 at 9am',
    'Oct 9-11 only',
    '10月9日〜11日',
    '10月9〜11日',
    '10月9日から10月11日まで',
    '10月9日(金)から11日(日)まで',
    '10月9日(金) 22:00 〜 10月11日(日) 5:00',
    '10月9日から11日にかけて',
    '10/9から3日間',
    '来週の金曜から日曜まで',
  ])('%s', (body) => expect(days(body)).toBe('10-09..10-11'));

  test.each([
    ['Dec 30 - Jan 2', '12-30..2027-01-02'],
    ['12/29〜1/3', '12-29..2027-01-03'],
    ['Dec 30 - Jan 2, 2021', '2020-12-30..2021-01-02'],
    ['10月30日〜2日', '10-30..11-02'],
    ['October 9 and 11', '10-09 10-11'],
    ['9 & 11 October', '10-09 10-11'],
    ['November 9, 16 and 23', '11-09 11-16 11-23'],
    ['11月9日、16日', '11-09 11-16'],
    ['10月14・21・28日', '10-14 10-21 10-28'],
    ['Tuesday 1st and Thursday 3rd December', '12-01 12-03'],
    ['Fri 18 - Sun 20 December', '12-18..12-20'],
    ['from the 18th to the 20th of December', '12-18..12-20'],
    ['We postpone the party on Saturday until 17 October.', '10-03 10-17'],
    ['11/9・16', '11-09 11-16'],
    ['10/9,10/11', '10-09 10-11'],
    ['We moved it from October 9 to October 16.', '10-09 10-16'],
    ['10月9日から10月16日に変更します', '10-09 10-16'],
    ['10/9→10/16', '10-09 10-16'],
    ['Cover runs April 1, 2026 to March 31, 2027', '04-01 2027-03-31'],
    ['Oct 9 - 12 seats left', '10-09'],
    ['Dates:\n- Oct 9\n- Oct 11', '10-09 10-11'],
    ['Friday\nOctober 9', '10-09'],
    ['On October 9, 2026, 28 of us met', '10-09'],
    ['The 10/12 classes are off', '10-12'],
    ['Week 3 - 12 October', '10-12'],
    ['10月9日、10時から', '10-09'],
    ['10/9、20名で', '10-09'],
    ['10月9日から90日間', '10-09'],
  ])('%s', (body, expected) => expect(days(body)).toBe(expected));
});

describe('what is no date', () => {
  test.each([
    'クラス内順位は10/18です。',
    'レビュー平均 10/12。',
    'We are here 24/7.',
    'Support on 24/7 basis',
    '24/7/365',
    'Add 1/2 cup of milk',
    'Use 1 1/2 onions',
    '1/2 onion, chopped',
    '3/4 tsp salt',
    'Cut it by 1/2 inch',
    'a 3/8" bolt',
    'About 2/3 of us',
    'Everything is 1/2 price',
    'in 3/4 time',
    'Rated 4/5',
    'I give the film 9/10.',
    '4.5/5',
    'Overall: 8/10',
    'A solid 8/10!',
    '9/10 dentists agree',
    'You got 7/10 on the quiz',
    'Page 2/12',
    '(1/3)',
    '[PATCH 2/7]',
    'split 50/50',
    'the 2026/27 season',
    '18/10 steel',
    'Sizes 10/12',
    'Call 03-1234-5678',
    'Call 555-10-2026',
    'Order 2026-10-9-0042',
    'Order #10-09-2026',
    'Ref: AB-10/9-77',
    'Invoice no. 2026/10/09',
    'Version 2.10.26',
    'v1.10.2026',
    '192.168.10.9',
    '$10/12',
    'We won 3-1.',
    'Prices are reduced by 1/3.',
    'Only 3/12 seats left',
    'So far 11/24 families have replied',
    'A swarm of 10, 11 or 12 may come',
    'Flat 3/12',
    '正解は8/12問',
    'Today only! Free shipping',
    '本日限定の特価',
    'on 2-3 occasions',
    'It runs on 7.3.',
    '倍率は1.25になります',
    'https://example.com/2026/10/9/news',
    'example.com/today',
    'https://example.com/?d=2026-10-09',
    'friday@example.com',
    'report_2026-10-09.pdf',
    '2/30',
    'February 30',
    '2027-02-29',
    '13/13',
    '4月31日',
    'It may 3x your speed',
    'Step 2 may fail',
    'The 2nd may be better',
    'In March 2027',
    'March 20,000 steps',
    'In May 10% left',
    'We sat in the sun',
    'Thus, on SATs',
    'May I ask?',
    'on the 3rd floor',
    'the 21st century',
    'on the 1st of every month',
    'Order today!',
    'Shop the sale today',
    'Sign up today and save',
    'Get yours today.',
    'Upgrade your plan today for $5',
    "In today's world",
    'the leaders of tomorrow',
    'USA Today',
    'Black Friday deals',
    'Happy Friday!',
    'every Friday',
    'on Fridays',
    'every Monday and Thursday',
    'Open Monday to Friday',
    'Mon-Fri 9am-5pm',
    'Hours:\nSaturday 10:00-16:00',
    'the first Monday of the month',
    'four trips in five days',
    '砂糖は大さじ1/2',
    'にんじん1/2本',
    'キャベツ 1/4',
    '通常の1/2の時間で',
    '費用が1/3に減ります',
    '評価は4/5です',
    '6/8拍子',
    '注文番号:2026-10-09',
    '港区芝公園4-2-18',
    '明日香さん',
    '今日子です',
    '説明日程',
    '日本日程',
    'きょうだい',
    'とうきょうの',
    'あすかです',
    '毎週金曜日',
    '第2土曜日',
    '毎月27日に引き落とし',
    '月曜〜金曜',
    '水曜定休',
    '定休日:水曜日',
    '3日間',
    '1日2回',
    '3日に1回',
    '7日以内',
    '最大14日まで',
    '2泊3日の旅',
    '3日前までに',
    '接種の2日後',
    '3か月10日',
    '(月)',
    '今日から始める英会話',
    '2〜3日で届きます',
  ])('%s', (body) => expect(days(body)).toBe(''));
});

describe('replies and forwards', () => {
  test.each([
    'On Wed, Sep 30, 2026 at 8:15 AM Ann <ann@example.com> wrote:\n> Is tomorrow OK?',
    'On Wed, Sep 30, 2026 at 8:15 AM Ann Example <\nann@example.com> wrote:\n\nIs tomorrow OK?',
    '> On 9/30/26, Ann wrote:\n>> today',
    '-----Original Message-----\nFrom: Ann\nSent: Tuesday, September 29, 2026 4:02 PM\nSubject: Hi\n\nOn Friday?',
    '---------- Forwarded message ---------\nFrom: Ann <ann@example.com>\nDate: Tue, Sep 29, 2026\nSubject: Hi\n\nTonight!',
    'Sent: Tuesday, September 29, 2026',
    'On Tue, 29 Sep 2026 15:01, Ann put it so:\n\n> today',
    '2026年9月28日(月) 9:00 花子 <hanako@example.com>:\n> 明日は?',
    '2026/09/28 9:00、花子のメール:\n\n本日お願いします',
    '差出人: 花子\n送信日時: 2026年9月28日 9:00\n件名: 確認\n\n来週の金曜です',
  ])('%j adds no day', (quote) => expect(days(`10/9 works.\n\n${quote}`)).toBe('10-09'));

  test('a written date in quoted text is kept, and marked', () => {
    expect(findDates('> Is October 9 OK?\nYes, or tomorrow.', RECEIVED)).toMatchObject([
      { from: '2026-10-09', quoted: true },
      { from: '2026-10-02', quoted: false },
    ]);
  });

  test.each(['From: Haneda\nTo: Naha\nDate: October 9', '件名:定例会\n日時:10月9日'])(
    '%j is no header',
    (body) => expect(days(body)).toBe('10-09'),
  );
});

describe('times', () => {
  test.each([
    ['October 9 at 3pm', '15:00'],
    ['Fri 9 Oct, leaves gate 3 at 08:50', '08:50'],
    ['3-5pm on Friday', '15:00'],
    ['at 7:30 pm tomorrow', '19:30'],
    ['tonight at 8', '20:00'],
    ['10月9日(金) 午後3時半', '15:30'],
    ['１０月９日　９：００〜１２：００', '09:00'],
    ['今夜8時', '20:00'],
    ['October 9 is fine. Our desk opens at 9:00.', null],
    ['October 9', null],
  ])('%s', (body, time) => expect(findDates(body, RECEIVED)[0]?.time).toBe(time));

  test('each date of a line gets its own', () => {
    const found = findDates('Oct 9 at 10:00 or Oct 12 at 14:00 or Oct 13', RECEIVED);
    expect(found.map(({ time }) => time)).toEqual(['10:00', '14:00', null]);
  });
});

describe('offsets', () => {
  test('point into the body as given', () => {
    const body = 'İ㈱ ﬁ ｶﾞ 😀\r\n集合は１０月９日（金）です\r\n以上';
    const [{ start, end, line }] = findDates(body, RECEIVED);
    expect(body.slice(start, end)).toBe('１０月９日（金）');
    expect(body.slice(line.start, line.end)).toBe('集合は１０月９日（金）です');
  });

  test('a date runs over a wrapped line, but not over a short one', () => {
    const body = 'We have now agreed with all of the parents to meet on October\n9 in the hall.';
    expect(findDates(body, RECEIVED)).toMatchObject([
      { from: '2026-10-09', line: { start: 0, end: body.length } },
    ]);
    expect(days('October\n9 new titles')).toBe('');
  });
});

test('a list of days does not run on from month to month', () => {
  expect(
    findDates(`October 1${'~5~10~15~20~25~28~1'.repeat(10_000)}`, RECEIVED).length,
  ).toBeLessThan(60);
});

test('a message gives a limited number of days', () => {
  expect(findDates('October 9\n'.repeat(5000), RECEIVED)).toHaveLength(MAX_DATES_PER_MAIL);
});
