import { behind, holdsAt } from '../../text/sticky';
import { dayInMonth, dayOfMonth, fullYear, writtenDay } from '../calendar';
import type { Meaning, Source } from '../reading';
import { SHIFT, shiftOf, WEEKDAY } from './english-words';
import { form, type Family } from './form';
import { ERA, yearOfEra } from './japanese-words';

/** Not the tail of a longer number, a price or a word. */
const STARTS = '(?<![a-z\\d/$£€¥#+=_]|\\d[.,:](?<!/\\d{1,2},))';
const ENDS = '(?![\\d%_]|[a-z](?<!\\dt(?=\\d\\d:))|[/.]\\d|/[a-z])';
const FIRST = `${STARTS}(\\d?)`;
const AFTER_WEEKDAY = behind(`\\b${WEEKDAY}[.,]? `);
const JAPANESE_NEARBY = behind('[\\u3041-\\u30ff\\u4e00-\\u9fff][^\\n]{0,12}');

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

/** The cue is the last digit of the first number, so each form looks back for the others. */
export const NUMERIC: Family = {
  cue: /\d(?:[/.-] ?\d|st|nd|rd|th)/g,
  forms: [
    // R8.10.9
    form(
      `(${ERA}) ?(\\d?)`,
      `(\\d)([/.-])(\\d{1,2})\\5(\\d{1,2})${ENDS}`,
      ([era, tens, ones, , month, day], source) =>
        numeric(source, Number(month), Number(day), yearOfEra(era, Number(`${tens}${ones}`))),
    ),
    // 2026/10/9, 2026-10-09, 2026.10.9
    form(
      `${STARTS}(\\d{3})`,
      `(\\d)([/.-]) ?(\\d{1,2})\\4 ?(\\d{1,2})${ENDS}日?`,
      ([head, last, , month, day], source) =>
        numeric(source, Number(month), Number(day), Number(`${head}${last}`)),
    ),
    // 10/9/2026, 21-04-2026, 9.10.2026
    form(
      FIRST,
      `(\\d)([/.-])(\\d{1,2})(?:\\4|, ?(?<=/\\d{1,2}, ?))((?:19|20)\\d\\d)${ENDS}`,
      ([tens, ones, mark, second, year], source) => {
        const [a, b] = [Number(`${tens}${ones}`), Number(second)];
        const monthFirst = numeric(source, a, b, Number(year));
        const dayFirst = numeric(source, b, a, Number(year));
        return mark === '.' ? (dayFirst ?? monthFirst) : (monthFirst ?? dayFirst);
      },
    ),
    // 10/9/26, 26/10/09; with dots it is mostly a version, and with dashes a Japanese address
    form(
      FIRST,
      `(\\d)([/.-])(\\d{1,2})\\4(\\d\\d)${ENDS}`,
      ([tens, ones, mark, b, c], source, span) => {
        const meaning = withShortYear(
          source,
          Number(`${tens}${ones}`),
          Number(b),
          Number(c),
          mark !== '.',
        );
        const isAddress = mark === '-' && holdsAt(JAPANESE_NEARBY, source.text, span.start);
        return mark === '.' || isAddress ? weakened(meaning) : meaning;
      },
    ),
    // 10/9, 22/04, 2026年10/9
    form(
      `(?:(\\d{4})年 ?)?${FIRST}`,
      `(\\d)/ ?(\\d{1,2})${ENDS}(?:日(?![帰程曜本分間]))?`,
      ([fourDigits, tens, ones, second = ''], source) => {
        const [a, b] = [Number(`${tens}${ones}`), Number(second)];
        const year = fourDigits ? Number(fourDigits) : undefined;
        if (a <= 12) return numeric(source, a, b, year);
        const dayFirst = numeric(source, b, a, year);
        return second.startsWith('0') ? dayFirst : weakened(dayFirst);
      },
    ),
    // 10.9(金), on 10-9.
    form(
      FIRST,
      `(\\d)(?:[.-](?=\\d{1,2} ?\\((?:[月火水木金土日]|mon|tue|wed|thu|fri|sat|sun))|-(?<=\\bon \\d\\d?-)(?=\\d\\d?(?:[.,]?(?:\\s|$)(?![a-z])| at )))(\\d{1,2})`,
      ([tens, ones, day], source) => numeric(source, Number(`${tens}${ones}`), Number(day)),
    ),
    // the 20th of next month
    form(
      `(?:\\bthe )?${FIRST}`,
      `(\\d)(?:st|nd|rd|th)(?: day)? of (?:the )?(${SHIFT}) month\\b`,
      ([tens, ones, shift], source) => dayInMonth(shiftOf(shift), Number(`${tens}${ones}`), source),
    ),
    // the 20th, unless a noun follows, as in "the 20th floor"
    form(
      `(\\bthe )?${FIRST}`,
      '(\\d)(?:st|nd|rd|th)\\b(?!-[a-z]|\\s{1,2}(?!(?:at|from|to|until|till|through|and|or|but|so|if|for|in|as|is|works|then|instead|please|around|between|with|when|because|[iw]e?)\\b)[a-z])',
      ([article, tens, ones], source, span) => {
        const meaning = dayOfMonth(Number(`${tens}${ones}`), source, span);
        return article || holdsAt(AFTER_WEEKDAY, source.text, span.start)
          ? weakened(meaning)
          : null;
      },
    ),
  ],
};
