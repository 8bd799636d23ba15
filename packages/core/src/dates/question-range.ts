import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import type { Day, DayRange, Span } from '../model';
import { INVISIBLE } from '../text/characters';
import { weekdayInWeek } from './calendar';
import type { DateContext, DateMatch } from './date-match';
import { dayOf, dayOfSerial, type Serial } from './days';
import { contextOf, readDates } from './read-dates';
import { holds, shows, widenedBy } from './signs';

dayjs.extend(customParseFormat);

export interface QuestionRange {
  range: DayRange;
  /** The range's words in the question as given. */
  spans: Span[];
  /**
   * The month or year only says which thing is meant ("August statement", "rent 2025"). Its mail
   * may arrive outside the range, and its words are worth searching for too.
   */
  isName: boolean;
}

const EXTRA_SPACE = new RegExp(`(?<=\\s)\\s|[${INVISIBLE}]`, 'g');
const LEADS_ON = /\b(?:on|in|for) $/;

/** "Since Monday" and "by Friday" reach to today, and "the week of March 15" is all of it. */
function reachOf(match: DateMatch, context: DateContext): [Serial, Serial] {
  const { from, to } = match;
  const { today } = context;
  if (holds('closedRange', context, match.start, match.end)) return [from, to];
  const isWeekend = shows('weekendOf', context, match);
  if (isWeekend || shows('weekOf', context, match))
    return [weekdayInWeek(isWeekend ? 5 : 0, 0, from), weekdayInWeek(6, 0, from)];
  if (shows('restOf', context, match) && from <= today && today <= to) return [today, to];
  if (from < today && shows('since', context, match)) return [from, Math.max(to, today)];
  if (from > today && shows('until', context, match)) return [today, to];
  return [from, to];
}

/** From offsets in the question without its extra spaces to offsets in the question. */
function restore({ start, end }: Span, question: string): Span {
  for (const { index } of question.matchAll(EXTRA_SPACE)) {
    if (index <= start) start++;
    if (index < end) end++;
  }
  return { start, end };
}

/** The days that a question asks about, in the device's time zone. The locale reads 9/10. */
export function readRange(question: string, now: Date, locale?: string): QuestionRange | null {
  const context = contextOf(question.replace(EXTRA_SPACE, ''), now, { isQuestion: true, locale });
  const matches = readDates(context);
  // In "the August statement that came last week" the month stays a word to search for.
  const ranges = matches.filter(({ kind }) => kind !== 'periodAsName');
  const [first, ...others] = ranges.length > 0 ? ranges : matches;
  if (!first) return null;
  let [from, to] = reachOf(first, context);
  let last = widenedBy('rangeFiller', context, first);
  const spans = [last];
  for (const match of others) {
    const words = widenedBy('rangeFiller', context, match);
    if (words.start < last.end) continue;
    const gap = context.text.slice(last.end, words.start).replace(LEADS_ON, '');
    const isBeside = /^[ ,、]*$/.test(gap);
    const isAdded = !isBeside && holds('listJoint', context, last.end, last.end + gap.length);
    // "This week, on Friday" narrows, "today and tomorrow" widens; any other date stays a term.
    if (!isAdded && match.from >= from && match.to <= to) [from, to] = [match.from, match.to];
    else if (isAdded || isBeside) [from, to] = [Math.min(from, match.from), Math.max(to, match.to)];
    else continue;
    spans.push((last = words));
  }
  return {
    range: { from: dayOfSerial(from), to: dayOfSerial(to) },
    spans: spans.map((span) => restore(span, question)),
    isName: ranges.length === 0,
  };
}

const DIGIT_FORMATS = ['YYYY-M-D', 'YYYY-M', 'YYYY', 'YYYYMMDD'];

/** The first day of a text that is all date, as in `after:2026/10`. Null for any other text. */
export function firstDayOf(text: string, now: Date, locale?: string): Day | null {
  const digits = text.replace(/[-/.年月](?:0(?=[1-9]))?/g, '-').replace(/[-日]$/, '');
  const date = dayjs(digits, DIGIT_FORMATS, true);
  if (date.isValid()) return dayOf(date.toDate());
  const when = readRange(text, now, locale);
  const isWhole = when?.spans[0]?.start === 0 && when.spans[0].end === text.length;
  return isWhole ? when.range.from : null;
}
