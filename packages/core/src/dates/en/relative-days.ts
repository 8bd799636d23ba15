import type { Span } from '../../model';
import { dayOnWeekday, nextWeekday, speaksOfThePast, weekdayInWeek } from '../calendar';
import type { Serial } from '../days';
import { ENGLISH_COUNT, numberOf } from '../numbers';
import { oneDay, type DateMeaning, type DateContext } from '../date-match';
import { MONTH, SHIFT, shiftOf, TOMORROW, WEEKDAY, weekdayNamed, WORD_ENDS } from './words';
import { dateWordCues, form, ROW_START, type Family, type Form } from '../form';

const COUNTED_FROM = `(?:\\b(${ENGLISH_COUNT}) (day|week|fortnight)s? (from |after |before |(?<=(?:\\ba week|fortnight|two weeks) )(?<!(?:for|every) \\w{1,3} \\w{4,9} )(?:on |(?=to)))|\\b(?:the )?day (after|before) )?`;

/** A day that may be counted from, as in "a week from Friday" or "the day after tomorrow". */
function countable(before: string, fromCue: string, read: Form['read']): Form {
  return form(COUNTED_FROM + before, fromCue + WORD_ENDS, (groups, context, span) => {
    const [count = '1', unit, direction, neighbour] = groups;
    const meaning = read(groups.slice(4), context, span);
    const way = direction ?? neighbour;
    if (!meaning || way === undefined) return meaning;
    const days = numberOf(count) * (unit === 'fortnight' ? 14 : unit === 'week' ? 7 : 1);
    return oneDay('relative', meaning.from + (way.startsWith('before') ? -days : days));
  });
}

function fixed(before: string, fromCue: string, daysAhead: number): Form {
  return countable(before, fromCue, (_, context) => oneDay('relative', context.today + daysAhead));
}

function shiftedWeekday(shift: string, weekday: number, context: DateContext, span: Span): Serial {
  const { today } = context;
  if (shift.includes('coming')) return nextWeekday(weekday, today + 1);
  if (shiftOf(shift) > 0) return weekdayInWeek(weekday, 1, today);
  if (shiftOf(shift) < 0) return nextWeekday(weekday, today - 7);
  // Asked on a Wednesday, "this Monday" is the one just gone; on a Saturday, the one to come.
  const inThisWeek = weekdayInWeek(weekday, 0, today);
  const isJustGone = inThisWeek < today && today - inThisWeek <= 3;
  if (context.isQuestion && isJustGone) return inThisWeek;
  return nextWeekday(weekday, today - (speaksOfThePast(context, span) ? 6 : 0));
}

function readWeekday(
  groups: (string | undefined)[],
  context: DateContext,
  span: Span,
): DateMeaning {
  const [weekBefore, shift, name = '', weekAfter, weekLater] = groups;
  const weekday = weekdayNamed(name);
  const week = weekBefore ?? weekAfter;
  if (week) return oneDay('relative', weekdayInWeek(weekday, shiftOf(week), context.today));
  if (shift) return oneDay('relative', shiftedWeekday(shift, weekday, context, span));
  if (weekLater) return oneDay('relative', nextWeekday(weekday, context.today) + 7);
  const doubtful = context.isQuestion
    ? /^(?:sun|sat|wed|mon)/.test(name) && name.length < 5
    : name.length < 4;
  const day = nextWeekday(weekday, context.today);
  return { kind: 'weekday', from: day, to: day, doubtful };
}

const AT_WEEKDAY: Family = {
  cues: dateWordCues(`${WEEKDAY}(?:(?<=day)s)?\\b`),
  forms: [
    // Fri 9, where the number is no hour and such a day is near
    form(
      '',
      `(${WEEKDAY}) (\\d{1,2})(?= (?:-|to|and|&) ${WEEKDAY}| at \\d|[.,]? ?(?:\\r?\\n|$))`,
      ([name, day], context) => dayOnWeekday(numberOf(day), weekdayNamed(name), context),
    ),
    // A calendar's rows: "Sat 17 Sports day", "17 Sat Sports day"
    form(
      ROW_START,
      `(${WEEKDAY})\\.? (\\d{1,2})(?=[ :|]{1,4}(?!${MONTH}|[ap]\\.?m\\b|to\\b|o'?c|noon)[a-z]| - [a-z])`,
      ([name, day], context) => dayOnWeekday(numberOf(day), weekdayNamed(name), context, true),
    ),
    form(`${ROW_START}(\\d{1,2}) {1,3}`, `(${WEEKDAY})(?![a-z])`, ([day, name], context) =>
      dayOnWeekday(numberOf(day), weekdayNamed(name), context, true),
    ),
    countable(
      `(?:\\b(${SHIFT}) week(?:'s|,)? (?:on )?|\\b(${SHIFT}) )?`,
      `(${WEEKDAY})(?:,? (?:of )?(?:the )?(${SHIFT}) week\\b|( week)(?=[.,!?]| at |$))?`,
      readWeekday,
    ),
  ],
};

const AT_DAY: Family = {
  cues: dateWordCues('today|yester|days(?: ago| from|(?<=in .{1,12} days))'),
  forms: [
    countable('\\b', '(to|yester)day', ([word], { today }) =>
      oneDay('relative', word === 'to' ? today : today - 1),
    ),
    form(`\\b(${ENGLISH_COUNT}) `, 'days (ago|from now)\\b', ([count, way], context) =>
      oneDay('relative', context.today + numberOf(count) * (way === 'ago' ? -1 : 1)),
    ),
    // Without such a verb it is a duration: "four flights in five days".
    form(
      `(?<=\\b(?:(?:expire|end|start|begin|renew|close|open|arrive)s?|due|is|back|you) )in (${ENGLISH_COUNT}) `,
      'days\\b',
      ([count], context) => oneDay('relative', context.today + numberOf(count)),
    ),
  ],
};

const AT_WORD: Family = {
  cues: dateWordCues(`${TOMORROW}|toni|this |last `),
  forms: [
    fixed('', TOMORROW, 1),
    fixed('', '(?:toni(?:ght|te)|this (?:morning|afternoon|evening))', 0),
    fixed('', 'last night', -1),
  ],
};

export const ENGLISH_RELATIVE_DAYS: Family[] = [AT_WEEKDAY, AT_DAY, AT_WORD];
