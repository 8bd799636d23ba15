import { nearestOnWeekday } from '../calendar';
import {
  joinNeighbours,
  namesItsMonth,
  type DateContext,
  type DateMatch,
  type Pass,
} from '../date-match';
import { weekdayOf, type Serial } from '../days';
import { holds } from '../signs';

const LONGEST_JOINT = 16;
const LINE_END = /^,? {0,2}\r?\n[> ]{0,4}$/;

/** The day that `date` means, given that it is the weekday of `day`. */
function agreeingDay(
  { from, written }: DateMatch,
  day: Serial,
  context: DateContext,
): Serial | undefined {
  if (weekdayOf(from) === weekdayOf(day)) return from;
  if (!written || written.month !== undefined) return undefined;
  return nearestOnWeekday(written, weekdayOf(day), context);
}

/** Whether `name` is a looser way of saying `date`. */
function canName(name: DateMatch, date: DateMatch): boolean {
  if (name.kind === 'weekday' && date.kind === 'relative') return true;
  return (name.kind === 'weekday' || name.kind === 'relative') && date.written !== undefined;
}

function join(first: DateMatch, second: DateMatch, context: DateContext): DateMatch[] | null {
  const joint = context.text.slice(first.end, second.start);
  // The weekday that ends a line is dropped, so that the date is listed by its own line.
  const isWrapped = first.kind === 'weekday' && namesItsMonth(second) && LINE_END.test(joint);
  if (isWrapped) return weekdayOf(first.from) === weekdayOf(second.from) ? [second] : null;

  const name = canName(first, second) ? first : second;
  const date = name === first ? second : first;
  if (!canName(name, date) || !holds('weekdayJoint', context, first.end, second.start)) return null;
  const day = agreeingDay(date, name.from, context);
  const isAgreed = day !== undefined;
  // A dash mostly makes a span: "Fri 9 - Sun 11".
  if (joint.includes('-') && !(isAgreed && namesItsMonth(date))) return null;
  // Where the two disagree, a date that is sure of itself stands.
  if (!isAgreed && (date.doubtful || !date.written)) return null;

  const isInBrackets = joint.includes('(') && context.text[second.end] === ')';
  const end = second.end + (isInBrackets ? 1 : 0);
  const from = day ?? date.from;
  const { kind, written } = date;
  return [
    { kind, from, to: from, written, weekday: weekdayOf(name.from), start: first.start, end },
  ];
}

/** "Friday, October 9", "10/9(金)" and "tomorrow (10/9)" each name one day. */
export const joinWeekdays: Pass = (matches, context) =>
  joinNeighbours(matches, LONGEST_JOINT, (first, second) => join(first, second, context));
