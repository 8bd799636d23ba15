import type { Span } from '../../model';
import { ahead, behind, holdsAt, matchAt } from '../../text/sticky';
import { candidatesFor } from '../calendar';
import { NUMBER_ENDS } from '../en/named-days';
import { namesItsMonth, oneDay, type DateMatch, type DateContext, type Pass } from '../date-match';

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
const STARTS_WITH_ITS_DAY = ahead('(?:the )?\\d{1,2}[a-z ]');
/** In characters. "30-2-5-8…" would otherwise run on from month to month. */
const LONGEST_LIST = 120;
const WORD_BEFORE = behind('[a-z] ');

function dayAfter(date: DateMatch, { text }: DateContext): DateMatch | null {
  const found = matchAt(DAY_AFTER, text, date.end);
  if (!found) return null;
  const [words, link = '', , number, year] = found;
  if (date.written?.year && link.includes(',')) return null;
  const written = { day: Number(number), year: year ? Number(year) : undefined };
  const day = candidatesFor({ day: written.day }, date.from).find((serial) => serial > date.from);
  if (day === undefined) return null;
  // Only a span runs into the next month, and then not far: "March 30-2", but not "March 12 - 3".
  const isSameMonth = written.day > (date.written?.day ?? 0);
  if (!isSameMonth && !(/^[-~]$/.test(link) && day - date.from <= 7)) return null;
  return {
    ...oneDay('named', day),
    written,
    start: date.end + link.length,
    end: date.end + words.length,
  };
}

function dayBefore(date: DateMatch, { text }: DateContext): DateMatch | null {
  if (!holdsAt(STARTS_WITH_ITS_DAY, text, date.start)) return null;
  const found = matchAt(DAY_BEFORE, text, date.start);
  if (!found) return null;
  const [, words, number, link = ''] = found;
  const day = Number(number);
  const distance = (date.written?.day ?? 0) - day;
  if (!words || day < 1 || distance < 1) return null;
  const end = date.start - link.length;
  const start = end - words.length;
  // "Room 3, 12 March" and "Week 3 - 12 March" are not lists, but "on 11, 12 and 13 March" is.
  const isLoose = link.includes(',') || link === ' - ';
  if (isLoose && distance > 1 && holdsAt(WORD_BEFORE, text, start)) return null;
  return {
    ...oneDay('named', date.from - distance),
    written: { ...date.written, day },
    start,
    end,
  };
}

/** Each day leads to the next, for as long as they stay in `room`. */
function chain(
  date: DateMatch,
  step: typeof dayAfter,
  room: Span,
  context: DateContext,
): DateMatch[] {
  const day = step(date, context);
  if (!day || day.start < room.start || day.end > room.end) return [];
  return [day, ...chain(day, step, room, context)];
}

/** Adds the days that borrow a neighbour's month: "October 9-11", "9 and 10 October", "10/9・10". */
export const addBareDays: Pass = (matches, context) => {
  const all: DateMatch[] = [];
  matches.forEach((date, index) => {
    if (!namesItsMonth(date) || date.doubtful) return void all.push(date);
    const room = {
      start: all[all.length - 1]?.end ?? 0,
      end: Math.min(matches[index + 1]?.start ?? Infinity, date.end + LONGEST_LIST),
    };
    for (const day of chain(date, dayBefore, room, context).reverse()) all.push(day);
    all.push(date);
    for (const day of chain(date, dayAfter, room, context)) all.push(day);
  });
  return all;
};
