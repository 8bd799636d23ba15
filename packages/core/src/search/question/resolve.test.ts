import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { beforeAll, expect, it } from 'vitest';
import { matchFilter } from '../../store/match-expression';
import { anyMatches } from '../../store/vocabulary';
import { readQuestion } from './question';
import { resolveQuestion } from './resolve';

const NOW = new Date('2025-10-08T09:00:00+09:00');
let store;

beforeAll(async () => {
  const index = await openMailIndex();
  store = index.store;
  await index.add(
    [
      ...Array.from({ length: 20 }, (_, n) => ({
        bodyText: `Shutting, keeling, alum, password ${n}`,
      })),
      { bodyText: 'The shuttle, a kettle and the plumber. An appointment. Color. Bottle, battle.' },
      { bodyText: 'Your check up, the wi fi and Wi-Fi on AT&T. Ask Kimberly Halloway.' },
      { bodyText: '駐車場使用料と防災訓練のお知らせ。ピアノの保育園。料金は総\n会で' },
      { from: 'Will Ames <w@shop.example.co.jp>', to: ['Greg Oda <greg@example.org>'] },
      { from: 'An Tran <t@example.com>', attachmentNames: ['Grade3_SupplyList.pdf'] },
    ].map(mailContent),
  );
});

const resolve = (request) => resolveQuestion(store, readQuestion(request, NOW));
const standIns = async (request, kind) =>
  (await resolve(request)).words
    .flatMap((word) => word.standIns)
    .filter((standIn) => standIn.kind === kind)
    .map((standIn) => standIn.word);

it.each([
  ['shutle', ['shuttle']],
  ['ketle', ['kettle']],
  ['plumer', ['plumber']],
  ['appoyntmant', ['appointment']],
  ['bittle', ['battle', 'bottle']],
  ['haloway', ['halloway']],
  ['kimbrely', ['kimberly']],
  ['mortage', ['mortgage']],
  ['ピヤノ', ['ピアノ']],
  ['防炎訓練', ['防災訓練']],
  ['passport', []],
  ['cattle', []],
  ['駐車場代', []],
  ['駐車場飼', []],
  ['保育園料金', []],
])('corrects %s to %j', async (typed, words) => {
  expect([...new Set(await standIns(`${typed} `, 'correction'))].sort()).toEqual(words);
});

it('corrects nothing when asked to search as typed', async () => {
  expect(await standIns({ text: 'shutle ピヤノ', exact: true }, 'correction')).toEqual([]);
});

it('completes the last word only, also past its stem', async () => {
  expect(await standIns('kett plumb', 'completion')).toEqual(['plumber']);
  expect(await standIns('appointme', 'completion')).toEqual(['appoint']);
  expect(await standIns('plumb ', 'completion')).toEqual([]);
});

it.each(['kett ', 'kett?', 'kett*', 'kett tomorrow'])(
  'completes the half word of "%s"',
  async (text) => {
    expect(await standIns(text, 'completion')).toEqual(['kettl']);
  },
);

it.each([
  ['checkup', [['check', 'up']]],
  ['wifi', [['wi', 'fi']]],
  ['colour', [['color']]],
  ['shuttle kettle', []],
])('keeps the other spellings of %s that the mail has', async (text, variants) => {
  expect((await resolve(text)).words[0].variants).toEqual(variants);
});

it.each([
  ['from will', [['from', 'will']], ['will']],
  ['mail from Will about the kettle', [['from', 'Will']], ['will', 'kettle']],
  ['from Will Ames kettle', [['from', 'Will Ames']], ['will', 'ames', 'kettle']],
  ['kettle from An', [['from', 'An']], ['an', 'kettle']],
  ['kettle from an airline', [], ['kettle', 'airline']],
  ['what did I tell Greg', [['to', 'Greg']], ['greg']],
  ['greg@example.org', [['any', 'greg@example.org']], ['greg@example.org']],
  ['from Greg', [], ['greg']],
])('confirms the people of %s', async (text, people, words) => {
  const question = await resolve(text);
  expect(question.people.map(({ role, name }) => [role, name])).toEqual(people);
  expect(question.words.filter((word) => !word.hint).map((word) => word.typed)).toEqual(words);
});

it.each([
  ['from', 'sender', 'Ames, Will', true],
  ['from', 'sender', 'W@shop.example.co.jp', true],
  ['from', 'sender', '@shop.example.co.jp', true],
  ['from', 'sender', 'An', true],
  ['from', 'sender', 'jp', false],
  ['to', 'recipients', 'greg@example.com', false],
  ['filename', 'files', 'SupplyList.pdf', true],
  ['filename', 'files', '*.pdf', true],
  ['word', 'body', 'at&t', true],
  ['word', 'body', 'は総 会で', true],
  ['word', 'body', '" OR *', false],
])('matches the filter %s in %s for %s: %s', async (kind, column, text, found) => {
  const expression = `{${column}} : ${matchFilter({ kind, text })}`;
  expect(await anyMatches(store, [expression])).toEqual([found]);
});

it('reads the mail that a rebuild has not reached too', async () => {
  const { store: sql } = await openMailIndex();
  await sql.exec(`INSERT INTO old_term_index (rowid, subject, sender, body)
    VALUES (1, 'gutter', 'owen op exampl org', 'ladder')`);
  const { people, words } = await resolveQuestion(
    sql,
    readQuestion('guter to Greg from Owen, op@example.org ladd', NOW),
  );
  expect(people.map(({ name }) => name)).toEqual(['Owen']);
  expect(words.flatMap((word) => word.standIns.map((each) => each.word))).toEqual([
    'gutter',
    'ladder',
  ]);
  expect(words.flatMap((word) => word.variants)).toEqual([['op', 'exampl', 'org']]);
});
