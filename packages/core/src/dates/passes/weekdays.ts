import { nearestOnWeekday, writtenDay } from '../calendar';
import { weekdayOf, type Serial } from '../days';
import { namesItsMonth, type Reading, type Source } from '../reading';
import { mergeNeighbours } from './neighbours';

const LINE_END = /^,? {0,2}\r?\n[> ]{0,4}$/;
const JOINT = /^\.?[ ,、の(-]{0,3}(?:the |on )?$/;

/** The day that `date` means, given that it is the weekday of `day`. */
function agreeingDay(date: Reading, day: Serial, source: Source): Serial | undefined {
  const agrees = (serial: Serial): boolean => weekdayOf(serial) === weekdayOf(day);
  if (agrees(date.from)) return date.from;
  if (!date.written) return undefined;
  const { year, month, day: second } = date.written;
  if (month === undefined) return nearestOnWeekday(date.written, weekdayOf(day), source);
  // "Thu 11/3" is day first if only 11 March is a Thursday.
  const isLatin =
    date.kind === 'numeric' && !/^\d{4}|[^ -~]/.test(source.text.slice(date.start, date.end + 2));
  const swapped = isLatin
    ? writtenDay('numeric', { year, month: second, day: month }, source)
    : null;
  if (!swapped || !agrees(swapped.from)) return undefined;
  const isNearer = Math.abs(swapped.from - source.today) < Math.abs(date.from - source.today);
  return isNearer ? swapped.from : undefined;
}

function rank(reading: Reading): number {
  if (namesItsMonth(reading)) return 3;
  return ['weekday', 'relative', 'dayOfMonth'].indexOf(reading.kind);
}

function merge(first: Reading, second: Reading, source: Source): Reading | null {
  const joint = source.text.slice(first.end, second.start);
  // The weekday that ends a line is dropped, so that the date is listed by its own line.
  const isWrapped = first.kind === 'weekday' && namesItsMonth(second) && LINE_END.test(joint);
  if (isWrapped) return weekdayOf(first.from) === weekdayOf(second.from) ? second : null;
  if (rank(first) === rank(second) || Math.min(rank(first), rank(second)) < 0 || !JOINT.test(joint))
    return null;
  const [date, name] = rank(first) > rank(second) ? [first, second] : [second, first];
  if (name.kind === 'dayOfMonth' || (joint.includes('-') && !namesItsMonth(date))) return null;
  const day = agreeingDay(date, name.from, source);
  // A wrong weekday is a slip, and the date stands. Other neighbours that disagree are two things.
  const isSlip =
    name.kind === 'weekday' && date.written && !joint.includes('-') && !joint.includes('、');
  if (day === undefined && !isSlip && (date.weak || !namesItsMonth(date) || joint.includes('-')))
    return null;
  const closes = joint.includes('(') && source.text[second.end] === ')';
  const from = day ?? date.from;
  const weak = day === undefined && date.weak;
  return { ...date, from, to: from, weak, start: first.start, end: second.end + (closes ? 1 : 0) };
}

/** "Friday, October 9", "10/9(金)" and "tomorrow (10/9)" each name one day. */
export function mergeWeekdays(readings: Reading[], source: Source): Reading[] {
  return mergeNeighbours(readings, (first, second) => merge(first, second, source));
}
