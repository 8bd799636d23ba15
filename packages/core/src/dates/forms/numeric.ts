import { behind, holdsAt } from '../../text/sticky';
import { dayInMonth, dayOfMonth, fullYear, writtenDay } from '../calendar';
import type { Meaning, Source } from '../reading';
import { patternCues } from './cues';
import { SHIFT, shiftOf, WEEKDAY } from './english-words';
import { form, type Family } from './form';
import { ERA, WEEKDAY_KANJI, yearOfEra } from './japanese-words';

/** Not the tail of a longer number, a price or a word. */
const STARTS = '(?<![a-z\\d/$£€¥#+=_]|\\d[.,:](?<!/\\d{1,2},))';
const ENDS = '(?![\\d%_]|[a-z](?<!\\dt(?=\\d\\d:))|[/.]\\d|/[a-z])';
const FIRST = `${STARTS}(\\d{1,2})`;
/** 7.3 is a version or a score, wherever it stands. */
const SHORT_PAIR = '\\d{1,2}(?:-\\d|[.-]\\d\\d)';
const AFTER_WEEKDAY = behind(`\\b${WEEKDAY}[.,]? `);
const NOT_A_NOUN =
  'at|from|to|until|till|through|and|or|but|so|if|for|in|as|is|works|then|instead|please|' +
  'around|between|with|when|because|i|we';
const PLACE_NAME = behind('[\\u30a1-\\u30ff\\u4e00-\\u9fff] ?');
/** 24/7, 18/10 steel, a 16/9 screen */
const KNOWN_PAIR = /^(?:24\/[57]|18\/(?:8|10)|(?:16|21)\/9|20\/10)$/;

function numeric(source: Source, month: number, day: number, year?: number): Meaning | null {
  return writtenDay('numeric', { year, month, day }, source);
}

function weakened(meaning: Meaning | null): Meaning | null {
  return meaning && { ...meaning, weak: true };
}

/** Month first where that is a date; else the nearer of day first and year first. */
function withShortYear(
  source: Source,
  a: number,
  b: number,
  c: number,
  monthFirst: boolean,
): Meaning | null {
  const american = monthFirst ? numeric(source, a, b, fullYear(c, source)) : null;
  if (american) return american;
  const dayFirst = numeric(source, b, a, fullYear(c, source));
  const yearFirst = numeric(source, b, c, fullYear(a, source));
  if (!dayFirst || !yearFirst) return dayFirst ?? yearFirst;
  const distance = (meaning: Meaning): number => Math.abs(meaning.from - source.today);
  return distance(yearFirst) < distance(dayFirst) ? yearFirst : dayFirst;
}

const LAST_DIGITS = patternCues(/\d(?:[/.-] ?\d|st|nd|rd|th)/g);

/** The cue is what follows the first number. */
export const NUMERIC: Family = {
  cues: (text) => LAST_DIGITS(text).map((offset) => offset + 1),
  forms: [
    // R8.10.9
    form(
      `(${ERA}) ?(\\d{1,2})`,
      `([/.-])(\\d{1,2})\\4(\\d{1,2})${ENDS}`,
      ([era, first, , month, day], source) =>
        numeric(source, Number(month), Number(day), yearOfEra(era, Number(first))),
    ),
    // 2026/10/9, 2026-10-09, 2026.10.9
    form(
      `${STARTS}((?:19|20)\\d\\d)`,
      `([/.-]) ?(\\d{1,2})\\3 ?(\\d{1,2})${ENDS}日?`,
      ([year, , month, day], source) => numeric(source, Number(month), Number(day), Number(year)),
    ),
    // 10/9/2026, 21-04-2026, 9.10.2026
    form(
      FIRST,
      `([/.-])(\\d{1,2})(?:\\3|, ?(?<=/\\d{1,2}, ?))((?:19|20)\\d\\d)${ENDS}`,
      ([first, mark, second, year], source) => {
        const [a, b] = [Number(first), Number(second)];
        const monthFirst = numeric(source, a, b, Number(year));
        const dayFirst = numeric(source, b, a, Number(year));
        return mark === '.' ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
      },
    ),
    // 10/9/26, 26/10/09; with dots it is mostly a version, and with dashes a Japanese address
    form(FIRST, `([/.-])(\\d{1,2})\\3(\\d\\d)${ENDS}`, ([first, mark, b, c], source, span) => {
      const meaning = withShortYear(source, Number(first), Number(b), Number(c), mark !== '.');
      const isAddress = mark === '-' && holdsAt(PLACE_NAME, source.text, span.start);
      return mark === '.' || isAddress ? weakened(meaning) : meaning;
    }),
    // 10/9, 22/04, 2026年10/9
    form(
      `(?:(\\d{4})年 ?)?${FIRST}`,
      `/ ?(\\d{1,2})${ENDS}(?:日(?![帰程曜本分間]))?`,
      ([fourDigits, first, second = ''], source) => {
        const [a, b] = [Number(first), Number(second)];
        const year = fourDigits ? Number(fourDigits) : undefined;
        if (a <= 12) return numeric(source, a, b, year);
        const dayFirst = numeric(source, b, a, year);
        return KNOWN_PAIR.test(`${a}/${second}`) ? weakened(dayFirst) : dayFirst;
      },
    ),
    // With a dot or a dash, a pair needs more to go by: 10.9(金), "on 10-9.", "は10-9に"
    form(
      FIRST,
      `[.-](\\d{1,2})(?:(?= ?\\((?:[${WEEKDAY_KANJI}]|${WEEKDAY}))` +
        `|(?<=\\bon ${SHORT_PAIR})(?=[.,]?(?:\\s(?![a-z\\d])|$)| at )` +
        `|(?<=は${SHORT_PAIR})(?=に(?![な上下増減す]|変|更新|アップ)))`,
      ([first, day], source) => numeric(source, Number(first), Number(day)),
    ),
    // the 20th of next month
    form(
      `(?:\\bthe )?${FIRST}`,
      `(?:st|nd|rd|th)(?: day)? of (?:the )?(${SHIFT}) month\\b`,
      ([first, shift], source) => dayInMonth(shiftOf(shift), Number(first), source),
    ),
    // the 20th, unless a noun follows, as in "the 20th floor"
    form(
      `(\\bthe )?${FIRST}`,
      `(?:st|nd|rd|th)\\b(?!-[a-z]|\\s{1,2}(?!(?:${NOT_A_NOUN})\\b)[a-z])`,
      ([article, first], source, span) => {
        const meaning = dayOfMonth(Number(first), source, span);
        return article || holdsAt(AFTER_WEEKDAY, source.text, span.start)
          ? weakened(meaning)
          : null;
      },
    ),
  ],
};
