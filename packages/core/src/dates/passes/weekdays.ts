import { nearestOnWeekday, writtenDay } from '../calendar';
import { weekdayOf, type Serial } from '../days';
import { namesItsMonth, type Reading, type Source } from '../reading';
import { mergeNeighbours } from './neighbours';

const LINE_END = /^,? {0,2}\r?\n[> ]{0,4}$/;
const JOINT = /^(?:\.| (?:morning|afternoon|evening|night))?[ ,、の(-]{0,3}(?:the |on )?$/;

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

/** Whether `name` is a looser way of saying `date`. */
function canName(name: Reading, date: Reading): boolean {
  if (name.kind === 'weekday' && date.kind === 'relative') return true;
  return (name.kind === 'weekday' || name.kind === 'relative') && date.written !== undefined;
}

function merge(first: Reading, second: Reading, source: Source): Reading | null {
  const joint = source.text.slice(first.end, second.start);
  // The weekday that ends a line is dropped, so that the date is listed by its own line.
  const isWrapped = first.kind === 'weekday' && namesItsMonth(second) && LINE_END.test(joint);
  if (isWrapped) return weekdayOf(first.from) === weekdayOf(second.from) ? second : null;

  const [name, date] = canName(first, second) ? [first, second] : [second, first];
  if (!canName(name, date) || !JOINT.test(joint)) return null;
  const day = agreeingDay(date, name.from, source);
  const isAgreed = day !== undefined;
  // A dash mostly makes a span: "Fri 9 - Sun 11".
  if (joint.includes('-') && !(isAgreed && namesItsMonth(date))) return null;
  // Where the two disagree, a date that is sure of itself stands.
  if (!isAgreed && (date.weak || !date.written)) return null;

  const isInBrackets = joint.includes('(') && source.text[second.end] === ')';
  const end = second.end + (isInBrackets ? 1 : 0);
  const from = day ?? date.from;
  return { ...date, from, to: from, weak: false, start: first.start, end };
}

/** "Friday, October 9", "10/9(金)" and "tomorrow (10/9)" each name one day. */
export function mergeWeekdays(readings: Reading[], source: Source): Reading[] {
  return mergeNeighbours(readings, (first, second) => merge(first, second, source));
}
