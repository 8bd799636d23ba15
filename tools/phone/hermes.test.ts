import { composeMail } from '@mailsearch/testkit/compose-mail';
import { hamMessages } from '@mailsearch/testkit/ham';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { beforeAll, describe, expect, test } from 'vitest';
import { readSamples, recording } from './read-samples';
import { HAS_HERMES_VM, readSamplesOnHermes } from './run-on-hermes';

/** Invented sentences: charset, text, and its bytes in base64. */
const LEGACY_TEXTS = [
  [
    'iso-2022-jp',
    '10月9日(木) 14時に更新料24,200円をお支払いください。',
    'MTAbJEI3bhsoQjkbJEJGfBsoQigbJEJMWhsoQikgMTQbJEI7fiRLOTk/N05BGyhCMjQsMjAwGyRCMV8kciQqO1lKJyQkJC8kQCQ1JCQhIxsoQg==',
  ],
  ['shift_jis', 'ｶﾀｶﾅと表計算、令和7年10月10日', 'tsC2xYLGlVyMdo5agUGX35hhN5ROMTCMjjEwk/o='],
  ['euc-jp', '来週の予定は2025/10/14です。', 'zei9taTOzb3E6qTPMjAyNS8xMC8xNKTHpLmhow=='],
  ['gbk', '会议在10月9日举行', 'u+HS6dTaMTDUwjnI1b7Z0NA='],
  ['big5', '會議在10月9日舉行', 't3zEs6ZiMTCk6zmk6cF8puY='],
  ['euc-kr', '회의는 다음 주입니다', 'yLjAx7TCILTZwL0gwdbA1LTPtNk='],
  ['windows-1252', 'Café “résumé” due October 9th', 'Q2Fm6SCTculzdW3plCBkdWUgT2N0b2JlciA5dGg='],
];

const legacyMail = ([charset, , base64]) =>
  [
    'From: sender@example.com',
    `Subject: =?${charset}?B?${base64}?=`,
    'Date: Wed, 1 Oct 2025 09:00:00 +0900',
    `Content-Type: text/plain; charset=${charset}`,
    '',
    atob(base64),
  ].join('\r\n');

const INVITATION = `Date: Wed, 1 Oct 2025 09:00:00 +0000
Content-Type: text/calendar

BEGIN:VCALENDAR
BEGIN:VTIMEZONE
TZID:GMT Standard Time
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETTO:+0000
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T010000
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE
BEGIN:VEVENT
SUMMARY:Choir
DTSTART;TZID=GMT Standard Time:20251013T190000
DURATION:PT1H
RRULE:FREQ=WEEKLY;COUNT=3
EXDATE:20251020T180000Z
END:VEVENT
BEGIN:VEVENT
DTSTART;VALUE=DATE:20251101
RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30
END:VEVENT
END:VCALENDAR`;

const binary = (bytes) => Buffer.from(bytes).toString('latin1');

const samples = {
  now: '2025-10-08T03:00:00Z',
  locale: 'en-GB',
  mails: [
    ...LEGACY_TEXTS.map(legacyMail),
    INVITATION,
    ...[
      composeMail({
        from: '𠮷田 <yoshida@example.com>',
        subject: 'ＦＵＬＬ　ｗｉｄｔｈ 🚗',
        html: '<p>Renewal &amp; fee: <b>１０／９</b> 3 pm &hellip; or 9 Oct 2025 &#x1F697;</p>',
        attachments: [{ name: '契約書.pdf' }],
      }),
      composeMail({ text: 'HTML形式のメールです。', html: '<p>Behind a stub</p>' }),
      composeMail({ subject: 'Too long', text: 'あいうえお かきくけこ\n'.repeat(9000) }),
      ...hamMessages(100),
    ].map(binary),
  ],
  questions: [
    "tomorrow's plans",
    'What did Tanaka say about the parking contract next week?',
    'When is my next dentst appointment?',
    'how much is the parking fee -from:nobody after:2025/9/1',
    '"razor" colour of the latest linux kern',
    'choir has:attachment',
    '次の歯医者はいつ？',
    '今週の予定',
    '１０月９日のﾁｭｳｼｬｼﾞｮｳの料金はいくら？',
  ],
};

const COMPILE_TIMEOUT_MS = 600_000;

describe.runIf(HAS_HERMES_VM)('on the Hermes VM', () => {
  let onNode, onHermes;
  const replyTo = (question) => onHermes.replies.find(({ text }) => text === question);
  beforeAll(async () => {
    const calls = [];
    onNode = await readSamples(samples, recording(openNodeDatabase(), calls));
    onHermes = await readSamplesOnHermes(samples, calls);
  }, COMPILE_TIMEOUT_MS);

  test('mail is read, stored, ranked and marked as on Node', () => {
    expect(onHermes).toEqual(JSON.parse(JSON.stringify(onNode)));
  });

  test.each(LEGACY_TEXTS.map((row, index) => [row[0], row[1], index]))(
    '%s is decoded',
    (_, text, index) => {
      expect(onHermes.contents[index]).toMatchObject({ subject: text, bodyText: text });
    },
  );

  test('an invitation repeats in its own zone', () => {
    expect(onHermes.contents[LEGACY_TEXTS.length].invitation.starts).toEqual([
      '2025-10-13T18:00:00.000Z',
      '2025-10-27T19:00:00.000Z',
    ]);
  });

  test('a Japanese date and its time are found', () => {
    expect(replyTo('今週の予定').schedule).toContainEqual(
      expect.objectContaining({ date: '2025-10-09', time: '14:00', subject: LEGACY_TEXTS[0][1] }),
    );
  });

  test('a misspelt question finds its mail', () => {
    expect(replyTo('When is my next dentst appointment?').results[0].subject).toMatch(/dentist/i);
  });
});
