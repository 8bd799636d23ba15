import type { DayRange, Span } from '../model';
import { quotingOf } from '../text/quoting';
import { lineAround } from '../text/lines';
import { dayOfSerial } from './days';
import { MAX_DAYS_PER_MESSAGE } from './limits';
import { isSlogan } from './passes/slogans';
import { timeOf } from './passes/time-of-day';
import { DAY_FORMS, readDates } from './read-dates';
import { namesItsMonth, sourceOf } from './reading';

export interface FoundDate extends DayRange, Span {
  /** `HH:MM`, when the line gives a time for the day. */
  time: string | null;
  /** The line that holds the date, without its line end; two lines if the date was wrapped. */
  line: Span;
  /** In quoted or forwarded text. */
  quoted: boolean;
}

/** The same length, so that offsets hold. */
function blankOut(text: string, spans: Span[]): string {
  let kept = '';
  for (const { start, end } of spans) kept = (kept + text.slice(kept.length, start)).padEnd(end);
  return kept + text.slice(kept.length);
}

/** Tells, for offsets asked in rising order, whether one of the spans holds them. */
function walk(spans: Span[]): (offset: number) => boolean {
  let index = 0;
  return (offset) => {
    while ((spans[index]?.end ?? Infinity) <= offset) index++;
    return (spans[index]?.start ?? Infinity) <= offset;
  };
}

/** The days that a mail's body names, in order. Offsets point into the body as given. */
export function findDates(body: string, receivedAt: Date, quoting = quotingOf(body)): FoundDate[] {
  const source = sourceOf(blankOut(body, quoting.headers), receivedAt, false);
  const readings = readDates(DAY_FORMS, source);
  const isQuoted = walk(quoting.quoted);
  const found: FoundDate[] = [];
  let line: Span = { start: 0, end: -1 };
  let days = 0;
  for (const [index, reading] of readings.entries()) {
    const { start, end } = reading;
    const quoted = isQuoted(start);
    // Relative words in quoted text count from a day that is not known.
    if (quoted && !namesItsMonth(reading)) continue;
    if (isSlogan(reading, source)) continue;
    if (start > line.end) line = lineAround(body, start);
    if (end > line.end) line = { start: line.start, end: lineAround(body, end - 1).end };
    days += reading.to - reading.from + 1;
    if (days > MAX_DAYS_PER_MESSAGE) break;
    const room = {
      start: Math.max(line.start, readings[index - 1]?.end ?? 0),
      end: Math.min(line.end, readings[index + 1]?.start ?? Infinity),
    };
    const from = dayOfSerial(reading.from);
    const to = reading.to === reading.from ? from : dayOfSerial(reading.to);
    found.push({ from, to, start, end, time: timeOf(reading, room, source), line, quoted });
  }
  return found;
}
