import { ahead, behind, matchAt } from '../../text/sticky';
import { candidatesFor } from '../calendar';
import type { Serial } from '../days';
import { NUMBER_ENDS } from '../forms/month-names';
import { namesItsMonth, type Reading, type Source } from '../reading';

const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const LINK = '(?: ?[-~&・] ?| (?:to|through|thru|till|until|and|or) (?:the )?|, ?(?:and |or )?|、)';
/** A word other than these after the number shows that it counts something. */
const NOT_A_COUNT =
  '(?! (?!(?:at|in|on|for|from|and|or|to|is|are|will|with|only|inclusive|of)\\b)[a-z])';
const DAY_AFTER = ahead(
  `(${LINK})(${DAY}(?:日|${NUMBER_ENDS}(?![/\\u3041-\\u9fff](?<![はにのまでと・]))(?! ?- ?\\d{1,2}(?::\\d\\d| ?[ap]m))` +
    `(?:(?<=[a-z]|\\S[-~]\\d\\d?)|${NOT_A_COUNT}))(?:,? ((?:19|20)\\d\\d)\\b)?)`,
);
const DAY_BEFORE = behind(`(?<![\\w:./-])(${DAY})(${LINK})`);

function bareDay(
  day: Serial | undefined,
  start: number,
  end: number,
  written: Reading['written'],
): Reading | null {
  return day === undefined ? null : { kind: 'named', from: day, to: day, start, end, written };
}

function dayAfter(date: Reading, { text }: Source): Reading | null {
  const [words, link = '', , number, year] = matchAt(DAY_AFTER, text, date.end) ?? [];
  if (!words || (date.written?.year && link.includes(','))) return null;
  const written = { day: Number(number), year: year ? Number(year) : undefined };
  const day = candidatesFor({ day: written.day }, date.from).find((serial) => serial > date.from);
  // Only a span runs into the next month, and then not far: "March 30-2", but not "March 12 - 3".
  const isLater = written.day > (date.written?.day ?? 0);
  if (!isLater && !(/^[-~]$/.test(link) && day !== undefined && day - date.from <= 7)) return null;
  return bareDay(day, date.end + link.length, date.end + words.length, written);
}

function dayBefore(date: Reading, { text }: Source): Reading | null {
  const [, words, number, link = ''] = matchAt(DAY_BEFORE, text, date.start) ?? [];
  const last = date.written?.day ?? 0;
  const day = Number(number);
  if (
    !words ||
    day < 1 ||
    day >= last ||
    !/^(?:the )?\d{1,2}[a-z ]/.test(text.slice(date.start, date.end))
  )
    return null;
  // "Room 3, 12 March" and "Week 3 - 12 March" are not lists, but "11, 12 and 13 March" is.
  const isLoose = link.includes(',') || link === ' - ';
  if (
    isLoose &&
    last - day > 1 &&
    /[a-z] $/.test(text.slice(0, date.start - link.length - words.length).slice(-2))
  )
    return null;
  const end = date.start - link.length;
  return bareDay(date.from - (last - day), end - words.length, end, { ...date.written, day });
}

/** Adds the days that borrow a neighbour's month: "October 9-11", "9 and 10 October", "10/9・10". */
export function addBareDays(readings: Reading[], source: Source): Reading[] {
  const all: Reading[] = [];
  readings.forEach((reading, index) => {
    const floor = all[all.length - 1]?.end ?? 0;
    const ceiling = readings[index + 1]?.start ?? Infinity;
    const run = [reading];
    if (namesItsMonth(reading) && !reading.weak) {
      for (
        let day = dayBefore(reading, source);
        day && day.start >= floor;
        day = dayBefore(day, source)
      )
        run.unshift(day);
      for (
        let day = dayAfter(reading, source);
        day && day.end <= ceiling;
        day = dayAfter(day, source)
      )
        run.push(day);
    }
    all.push(...run);
  });
  return all;
}
