import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold, normalize } from '../../text/normalize';
import { UNSPACED } from '../../text/scripts';
import { tokenize } from '../../text/tokenize';
import { everydayWords, isEverydayWord, lookUp } from './lexicon';
import { parseLine, SUBJECTS } from './table';

const typed = (text) => lookUp(text).map((sense) => sense.typed);
const senseOf = (text) => lookUp(text).find((sense) => sense.typed === fold(text));

describe('English', () => {
  it('gives folded wordings in both languages, without the typed one', () => {
    const { same, related } = senseOf('Dentists');
    expect(same).toEqual(expect.arrayContaining(['dental', '歯科', 'でんたる']));
    expect(same).not.toContain('dentist');
    expect(related).toContain('hygienist');
  });

  it.each([
    ['what I bought', ['bought']],
    ['ＲＥＮＥＷＩＮＧ', ['renewing']],
    ['X-rays', ['x rays']],
    ["doctor's note", ['doctors', 'doctors note']],
    ['picked up', ['picked up']],
    ['picked a jabberwocky', []],
    ['jabの件', ['jab']],
  ])('finds whole words and phrases by stem in %s', (text, expected) => {
    expect(typed(text).sort()).toEqual(expected);
  });

  it('merges the senses of an entry', () => {
    expect(senseOf('cancel').same).toEqual(expect.arrayContaining(['中止', '解約']));
  });

  it('keeps apart two entries with one stem', () => {
    expect(senseOf('medical').same).not.toContain('prescription');
    expect(senseOf('medications').same).toContain('prescription');
  });

  it('counts the stop words of a phrase', () => {
    expect(typed('when is check-in')).toContain('check in');
    expect(typed('check the bins')).toEqual(['bins']);
  });

  it('leads from a key, but never to a key or from a related word', () => {
    expect(senseOf('shot').same).toContain('vaccine');
    expect(senseOf('vaccine').same).not.toContain('shot');
    expect(lookUp('phlebotomy')).toEqual([]);
  });
});

describe('Japanese', () => {
  it.each([
    ['歯医者の予約', ['歯医者', '予約']],
    ['日程変更', ['日程', '日程変更', '変更']],
    ['薬はどこ', ['薬']],
    ['火薬', []],
    ['3本', []],
    ['車の保険', ['車', '車の保険', '保険']],
    ['はいしゃ', ['はいしゃ']],
    ['あのはいしゃのよやくはいつ', ['はいしゃ', 'よやく']],
    ['はいしゃよやく', ['はいしゃ', 'よやく']],
    ['たしか', []],
    ['しかし', []],
    ['さがす', []],
    ['パンダ', []],
    ['電気料金', ['電気', '電気料金', '料金']],
    ['歯医者代', ['歯医者', '歯医者代']],
    ['東京都', ['東京都']],
    ['めがね', ['めがね']],
    ['ﾒｶﾞﾈ', ['めがね']],
    ['オペラント', []],
    ['プチマッサージ', ['まっさーじ']],
    ['X線', ['x線']],
  ])('finds the entries of %s', (text, expected) => {
    expect(typed(text).sort()).toEqual(expected.sort());
  });

  it('never searches for a reading', () => {
    expect(senseOf('はいしゃ').same).toContain('歯科');
    expect(senseOf('歯科').same).not.toContain('はいしゃ');
  });
});

it.each([
  ['water off', 'supply interruption'],
  ['wifi password', 'ssid'],
  ['2fa', 'one time passcode'],
  ['trainers', 'shoes'],
  ['shoes', 'boots'],
  ['cholesterol pills', 'atorvastatin'],
  ['missed school', 'absence'],
  ['conf number', 'record locator'],
  ['liz', 'elizabeth'],
  ['おかん', '母'],
  ['水が止まる', '断水'],
  ['パン代', '料金'],
  ['車屋', '整備工場'],
  ['しょくせんき', '食器洗い'],
  ['ゆふいん', '湯布院'],
  ['わたなべ', '渡邊'],
])("leads from the owner's %s to the sender's %s", (owners, senders) => {
  expect(lookUp(owners).flatMap(({ same, related }) => [...same, ...related])).toContain(senders);
});

it('covers only what the text holds, whatever the text', () => {
  const unit = fc.constantFrom(...'歯医者薬のはがカットーｶﾞß\u200b𠮷 (x', 'jab ', 'check', 'up');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), (text) =>
      typed(text).every((words) => words.split(' ').every((word) => fold(text).includes(word))),
    ),
    { seed: 1, numRuns: 300 },
  );
});

it('knows everyday words from misspellings', () => {
  expect(['Dentist', 'dentists', 'hygienist', '歯医者'].every(isEverydayWord)).toBe(true);
  expect(['dentsit', 'insurence', '歯医社', ''].some(isEverydayWord)).toBe(false);
  expect(everydayWords()).toContain('pharmacy');
});

describe('the table', () => {
  const lines = SUBJECTS.flatMap((subject) => subject.trim().split('\n'));
  const entry = `[a-z0-9${UNSPACED}]+(?: [a-z0-9]+)*`;
  const list = `${entry}(?:, ${entry})*`;
  const shape = new RegExp(`^${list}(?: \\(${list}\\))?(?: > ${list})?$`);

  it('has only well-formed lines, with no entry twice', () => {
    const faulty = lines.filter((line) => {
      const entries = Object.values(parseLine(line)).flat();
      const isSound = line === normalize(line) && entries.length > 1;
      return !isSound || new Set(entries).size < entries.length || !shape.test(line);
    });
    expect(faulty).toEqual([]);
  });

  it('searches for no Japanese so short that it lies inside unrelated words', () => {
    const searched = lines.map(parseLine).flatMap(({ same, related }) => [...same, ...related]);
    expect(
      searched.filter(
        (wording) => wording.length === 1 && !/[犬猫鍵靴母父姉兄妹弟妻娘孫薬塾歯傘]/.test(wording),
      ),
    ).toEqual([]);
  });

  it('searches for no phrase that is one word without its stop words', () => {
    const searched = lines.map(parseLine).flatMap(({ same, related }) => [...same, ...related]);
    const phrases = searched.filter((wording) => wording.includes(' '));
    expect(phrases.filter((phrase) => tokenize(phrase).length < 2)).toEqual([]);
  });

  it('searches for no word whose stem is a far commoner word', () => {
    const common = new Set(tokenize('up list account progress check year month second sat let'));
    const searched = lines.map(parseLine).flatMap(({ same, related }) => [...same, ...related]);
    const clashing = searched.filter(
      (wording) => !common.has(wording) && common.has(tokenize(wording).join(' ')),
    );
    expect(clashing).toEqual([]);
  });

  it('can reach every entry', () => {
    const wordings = lines.map(parseLine).flatMap(({ same, keys }) => [...same, ...keys]);
    expect(wordings.filter((wording) => !senseOf(wording))).toEqual([]);
  });
});
