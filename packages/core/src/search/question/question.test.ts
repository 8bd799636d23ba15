import { expect, it } from 'vitest';
import { readQuestion } from './question';
import { QuestionTooLongError } from '../search-result';

const WEDNESDAY = new Date('2025-10-08T09:00:00+09:00');
const read = (text) => readQuestion(text, WEDNESDAY);
const meant = (text) =>
  read(text)
    .words.filter((word) => !word.hint)
    .map((word) => word.typed);

it.each([
  ['when is my parking contract', ['parking', 'contract']],
  ["show me the emails about Mia's passport", ['mia', 'passport']],
  ['dentist tomorrow', ['dentist']],
  ['駐車場はいつですか', ['駐車', '車場']],
  ['家賃を教えて', ['家賃']],
  ['鍵はどこ?', ['鍵']],
  ['かぎはどこ', ['かぎ']],
  ['はがき', ['はがき']],
  ['来週のZoom会議について', ['zoom', '会議']],
  ['田中さんからのメール', ['田中']],
  ['information', ['information']],
  ['what is the', []],
])('finds the words of %s', (text, words) => {
  expect(meant(text)).toEqual(words);
});

it.each([
  "this week's plans",
  'my schedule for next week',
  "what's on tomorrow?",
  'anything happening this weekend',
  'what do I have on Friday',
  'what am I doing tomorrow',
  'am I free on Saturday',
  'what have I got tomorrow',
  'what have I got today',
  '今週の予定',
  '来週のスケジュールを教えて',
  '明日は何がある?',
  '今日何かあったっけ',
  '週末なにする',
  'ＴＯＤＡＹ’Ｓ ＰＬＡＮＳ',
])('takes %s for a schedule', (text) => {
  expect(read(text)).toMatchObject({ kind: 'schedule', rangeMeans: 'mention', words: [] });
});

it.each([
  'tomorrow',
  '明日',
  'my plans',
  'what time is the dentist tomorrow',
  '明日の歯医者は何時',
  'which books are due next week',
])('takes %s for a lookup', (text) => {
  expect(read(text)).toMatchObject({ kind: 'lookup', rangeMeans: 'mention' });
});

it.each([
  'what came yesterday',
  'what did I get last week',
  "today's mail",
  'emails from yesterday',
  '先月届いた',
  '昨日のメール',
  '今日来た請求書',
])('takes %s for the day of arrival', (text) => {
  expect(read(text)).toMatchObject({ kind: 'lookup', rangeMeans: 'arrival' });
});

it.each([
  'what arrives tomorrow',
  '今日届く荷物',
  'what did Owen say about this week',
  'mail about yesterday',
])('takes %s for the day named', (text) => {
  expect(read(text).rangeMeans).toBe('mention');
});

it('leaves range words in quotes as text', () => {
  expect(read('"tomorrow never dies"')).toMatchObject({
    range: null,
    phrases: ['tomorrow never dies'],
  });
});

it('refuses more than 500 characters, an emoji being one', () => {
  expect(read('🙂'.repeat(500)).words).toEqual([]);
  expect(() => read('a'.repeat(501))).toThrow(QuestionTooLongError);
});
