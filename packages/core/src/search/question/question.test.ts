import { propertyRuns } from '@mailsearch/testkit/property-runs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readQuestion } from './question';
import { QuestionTooLongError, UnreadableDateError } from '../search-result';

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
  ['はいしゃ', ['はいしゃ']],
  ['でんきだい', ['でんきだい']],
  ['はいしゃのよやく', ['はいしゃ', 'よやく']],
  ['山田さんからもらった本', ['山田', '本']],
  ['おやつ', ['おやつ']],
  ['AT&T bill', ['at&t', 'bill']],
  ['when is the who concert', ['the who', 'concert']],
  ['order from shop.example.co.jp', ['order', 'shop', 'example']],
  ['Jo.Lee@example.org', ['jo.lee@example.org']],
  ['+81 90-1234-5678', ['+81 90-1234-5678']],
  ['０９０ー１２３４ー５６７８', ['090-1234-5678']],
  ['season 2026 2027', ['season', '2026', '2027']],
  ['check-in', ['check', 'check-in']],
  ['「3月」', ['3月']],
  ['pa\u200brking c', ['parking']],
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
  'tomorrow',
  'next week',
  '来週の金曜日',
  '来週の水曜あいてる？',
  'upcoming appointments',
  'any appointments scheduled this week',
  "what's coming up",
  "what's next",
  '次の予定は？',
  'check my schedule for tomorrow',
  'list all upcoming events',
  '来週の予定を確認したい',
  '明日の予定一覧',
  '今後の予定',
  'これからの予定を教えて',
  'ＴＯＤＡＹ’Ｓ ＰＬＡＮＳ',
])('takes %s for a schedule', (text) => {
  expect(read(text)).toMatchObject({ kind: 'schedule', rangeMeans: 'mention', words: [] });
});

it.each([
  'yesterday',
  'this year',
  'since Monday',
  '過去7日間',
  'next appointment',
  'tomorrow from:owen',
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
  'anything from the school this week',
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

it('looks a month ahead for what is coming up, and keeps the topic of a schedule', () => {
  expect(read('今後の予定').range).toEqual({ from: '2025-10-08', to: '2025-11-07' });
  expect(read('dentist schedule this week').kind).toBe('schedule');
  expect(meant('dentist schedule this week')).toEqual(['dentist']);
});

it.each([
  ['check up', 'checkup'],
  ['log in', 'login'],
  ['wi-fi', 'wifi'],
  ['518-5700', '5185700'],
  ['+81 90-1234-5678', '09012345678'],
  ['09012345678', '9012345678'],
  ['16105185700', '6105185700'],
  ['spreadsheet', 'xlsx'],
  ['写真', 'jpg'],
])('gives %s the variant %s', (text, term) => {
  expect(read(text).words[0].variants).toContainEqual([term]);
});

describe('people', () => {
  it.each([
    ['what did I tell Greg', 'to', 'Greg', true, ['greg']],
    ['what did I send to Marisol about the keys', 'to', 'Marisol', true, ['marisol', 'keys']],
    ['my email to the school', 'to', 'school', true, ['school']],
    ['email I forwarded to Dana', 'to', 'Dana', true, ['dana']],
    ['my reply to Dr. Okafor', 'to', 'Okafor', true, ['dr', 'okafor']],
    ["Dana's reply", 'from', 'Dana', false, ['dana']],
    ['what did Dana tell me', 'from', 'Dana', false, ['dana']],
    ['mail from will', 'from', 'will', false, ['mail', 'will']],
    ['emails with Dana', 'any', 'Dana', false, ['dana']],
    ['佐野さんに送ったメール', 'to', '佐野', true, ['佐野']],
    ['佐野さんに何て返信した', 'to', '佐野', true, ['佐野']],
    ['はなこさんに送った', 'to', 'はなこ', true, ['はなこ']],
    ['先生に送った届', 'to', '先生', true, ['先生', '届']],
    ['学校へのメール', 'to', '学校', true, ['学校']],
    ['母からのメール', 'from', '母', false, ['母']],
    ['佐野さんの返事', 'from', '佐野', false, ['佐野']],
    ['佐野さんが送ったメール', 'from', '佐野', false, ['佐野', '送']],
    ['佐野さん', 'any', '佐野', false, ['佐野']],
  ])('reads %s', (text, role, name, wroteIt, words) => {
    expect(read(text)).toMatchObject({ people: [{ role, name }], wroteIt });
    expect(meant(text)).toEqual(words);
  });

  it.each([
    'the code I was sent',
    '学校から送られてきた書類',
    '私に送ってくれた写真',
    'flight to Oslo',
  ])('does not take %s for the owner’s mail', (text) => {
    expect(read(text).wroteIt).toBe(false);
    expect(read(text).people.map(({ role }) => role)).not.toContain('to');
  });

  it.each(['what did I send yesterday', '昨日送ったメール'])('lists own mail for %s', (text) => {
    expect(read(text)).toMatchObject({ wroteIt: true, rangeMeans: 'arrival', words: [] });
  });
});

describe('operators', () => {
  it.each([
    ['from:Owen', { kind: 'from', text: 'Owen' }],
    ['FROM: "Owen Park"', { kind: 'from', text: 'Owen Park' }],
    ['ｔｏ：佐野', { kind: 'to', text: '佐野' }],
    ['cc:jo@example.org', { kind: 'to', text: 'jo@example.org' }],
    ['subject:“next week”', { kind: 'subject', text: 'next week' }],
    ['件名:「ｶﾞｽ 料金」', { kind: 'subject', text: 'ガス 料金' }],
    ['filename:pdf', { kind: 'filename', text: 'pdf' }],
    ['has:attachment', { kind: 'hasFiles' }],
    ['-Has:Attachments', { kind: 'hasFiles', negated: true }],
    ['in:sent', { kind: 'sent' }],
    ['from:me', { kind: 'sent' }],
    ['before:2027/1/31', { kind: 'before', day: '2027-01-31' }],
    ['after:２０２４', { kind: 'after', day: '2024-01-01' }],
    ['after:2024-03', { kind: 'after', day: '2024-03-01' }],
    ['after:20240305', { kind: 'after', day: '2024-03-05' }],
    ['after:yesterday', { kind: 'after', day: '2025-10-07' }],
    ['before:"March 3, 2025"', { kind: 'before', day: '2025-03-03' }],
    ['-gutter', { kind: 'word', text: 'gutter', negated: true }],
    ['ー広告', { kind: 'word', text: '広告', negated: true }],
    ['-"gate code"', { kind: 'word', text: 'gate code', negated: true }],
  ])('reads %s, and where it stands', (typed, filter) => {
    const text = `㈱　roof ${typed} repair`;
    const source = { start: 7, end: 7 + typed.length };
    expect(read(text)).toMatchObject({ range: null, phrases: [] });
    expect(read(text).filters).toEqual([{ ...filter, source }]);
    expect(meant(text)).toEqual(['株', 'roof', 'repair']);
  });

  it.each([
    'wi-fi',
    'roof - repair',
    '-5 degrees',
    'https://example.org',
    'has:zebra',
    'from:',
    '"a -b"',
  ])('finds no operator in %s', (text) => expect(read(text).filters).toEqual([]));

  it.each(['before:soon', 'after:2027/02/30'])(
    'names %s as the date that it cannot read',
    (typed) => {
      expect(() => read(`roof ${typed}`)).toThrow(new UnreadableDateError(typed));
    },
  );

  it('takes the request’s own filters and choices', () => {
    const request = { text: 'roof next week -tile', filters: [{ kind: 'sent' }] };
    const question = read({ ...request, ignoreRange: true, exact: true });
    expect(question).toMatchObject({ range: null, exact: true, words: [{ typed: 'roof' }] });
    expect(question.filters.map(({ kind }) => kind)).toEqual(['sent', 'word']);
  });
});

it.each([
  ['my next flight', 'next', ['flight']],
  ['upcoming dentist visit', 'next', ['dentist', 'visit']],
  ['次の歯科', 'next', ['歯科']],
  ['most recent mail about the boiler', 'latest', ['boiler']],
  ['when did I last order toner', 'latest', ['order', 'toner']],
  ['latest email', 'latest', []],
  ['最新の明細', 'latest', ['明細']],
  ['この前の病院', 'previous', ['病院']],
  ['この前の病院の請求', 'latest', ['病院', '請求']],
  ["when's my flight", 'next', ['flight']],
  ['when is my flight to Reno', null, ['flight', 'reno']],
  ['when is my parcel due', null, ['parcel', 'due']],
  ['前回の健診', 'previous', ['健診']],
  ['first invoice', 'first', ['invoice']],
  ['最初の見積', 'first', ['見積']],
  ['last name', null, ['last', 'name']],
  ['first class ticket', null, ['first', 'class', 'ticket']],
  ['next door', null, ['next', 'door']],
  ['how long does the permit last here', null, ['long', 'permit', 'last']],
  ['order from next', null, ['order', 'next']],
  ['next', null, ['next']],
  ['"last call"', null, ['last', 'call']],
  ['目次の案', null, ['目次', '案']],
])('picks for %s: %s', (text, pick, words) => {
  expect([read(text).pick, meant(text)]).toEqual([pick, words]);
});

it.each([
  ['how much is the rent', 'amount', ['rent']],
  ['roof cost', 'amount', ['roof']],
  ['家賃はいくら', 'amount', ['家賃']],
  ['what time is the recital', 'day', ['recital']],
  ['when does the price go up', 'day', ['go']],
  ['recital date', 'day', ['recital']],
  ['遠足は何時から', 'day', ['遠足']],
  ['tracking number', 'code', ['tracking']],
  ['where is the door code', 'code', ['door', 'code']],
  ["the plumber's phone number", 'phone', ['plumber']],
  ['number for the vet', 'phone', ['vet']],
  ['time off', null, ['time']],
  ['なつやすみ いつから', 'day', ['なつやすみ']],
  ['歯科の電話番号', 'phone', ['歯科']],
  ['phone number', 'phone', ['phone', 'number']],
  ['where is the recital', 'place', ['recital']],
  ['式場の住所', 'place', ['式場']],
  ['zoom link', 'link', ['zoom']],
  ['phone bill', null, ['phone', 'bill']],
  ['where is my parcel', null, ['parcel']],
  ['dress code', null, ['dress', 'code']],
])('reads %s as asking for: %s', (text, kind, words) => {
  expect([read(text).asksFor, meant(text)]).toEqual([kind, words]);
});

it.each([
  ['pizza coupon', true, false],
  ['anything on sale', true, false],
  ['靴のセール', true, false],
  ['job offer', false, false],
  ['bill of sale for the car', false, false],
  ['the lease pdf', false, true],
  ['attached quote', false, true],
  ['運動会の写真', false, true],
  ['見積の添付ファイル', false, true],
  ['how to file taxes', false, false],
])('tells whether %s wants an offer or a file', (text, wantsOffer, wantsFile) => {
  expect(read(text)).toMatchObject({ wantsOffer, wantsFile });
});

it('reads any text, and gives each filter a span of it', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'from:|to |-|"|「|(|did I tell |さんに|送った|next |the who|3月|1 |+|@|&|.|ー|\ud83d| '.split(
        '|',
      ),
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      const text = pieces.join('');
      const { filters, words } = read(text);
      for (const { source } of filters) expect(source.end).toBeLessThanOrEqual(text.length);
      for (const word of words) expect(word.terms.join('')).toMatch(/^[^ "]+$/);
    }),
    propertyRuns(500),
  );
});

it('takes a month that names a thing for neither its day of arrival nor a schedule', () => {
  expect(read('the August statement that came')).toMatchObject({
    kind: 'lookup',
    rangeMeans: 'mention',
    period: ['august', '8月'],
  });
  expect(read('what came in August')).toMatchObject({ rangeMeans: 'arrival' });
});

it.each(['去年起きた事故', '先月出来た写真'])('hears no arrival in the ending of %s', (text) => {
  expect(read(text).rangeMeans).toBe('mention');
});
