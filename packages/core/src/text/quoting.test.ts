import { describe, expect, test } from 'vitest';
import { quotingOf } from './quoting';

function quoted(body: string) {
  return quotingOf(body).quoted.map(({ start, end }) => body.slice(start, end));
}

describe('an older mail without marks runs to the end', () => {
  test.each([
    'On Tue, Sep 29, 2026 at 8:15 AM Ann <ann@example.com> wrote:',
    'On Tue, Sep 29, 2026 at 8:15 AM Ann Example\r\n<ann@example.com> wrote:',
    'Am 29.09.2026 um 08:15 schrieb Ann:',
    '2026年9月29日(火) 8:15 花子 <hanako@example.com>:',
    '2026/09/29 8:15、花子 <hanako@example.com>のメール：',
    '-----Original Message-----',
    '---------- Forwarded message ---------',
    '------ Forwarded by Ann on 09/29/2026 08:15 AM ------',
    'Begin forwarded message:',
    '-------- 転送メッセージ --------',
    'From: Ann\nSent: Tuesday\nTo: Bo\nSubject: Keys',
    '*From:* Ann <ann@example.com>\n*Date:* 29 September\n*Subject:* Keys',
    '差出人：花子\n送信日時：2026年9月29日\n件名：鍵',
    '09/29/2026 08:15 AM\nTo: Bo\ncc:\nSubject: Keys',
  ])('%j', (header) => {
    const older = `${header}\n\nWhere are the keys?\n`;
    expect(quoted(`In the drawer.\n\n${older}`)).toEqual([older]);
  });
});

test('answers between and below marked lines are the writer’s own', () => {
  const body = 'On 9/29/26, Ann wrote:\n\n> Tea?\n>> Or not\nYes.\n＞ ケーキは?\nNo.';
  expect(quoted(body)).toEqual(['On 9/29/26, Ann wrote:\n\n> Tea?\n>> Or not', '＞ ケーキは?']);
});

test.each([
  '',
  'If 3 > 2, go on.',
  'As the poet wrote:\nthe sea is wide',
  '>From here on it is easy.',
  'From: Haneda\nTo: Naha\nDate: October 9\nEnjoy the flight.',
  'To: All staff\nFrom: The office\nSubject: Lifts\n\nThe lifts stop tomorrow.',
  '担当: 山田 <yamada@example.com>\n明日伺います。',
])('%j quotes nothing', (body) => expect(quoted(body)).toEqual([]));
