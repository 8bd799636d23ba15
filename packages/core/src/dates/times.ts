import type { Span } from '../model';
import type { DateContext } from './date-match';
import { ENGLISH_CLOCK, SPOKEN_CLOCK } from './en/times';
import { JAPANESE_CLOCK } from './ja/times';
import { numberOf } from './numbers';
import { JAPANESE, plainForm } from './plain-form';
import { holds, shows } from './signs';

export interface FoundTime extends Span {
  /** `HH:mm`, on the 24-hour clock. */
  time: string;
}

export type PartOfDay = 'am' | 'midday' | 'pm' | 'night';

interface WrittenTime {
  hours: string | undefined;
  /** Negative before the hour: "quarter to six". */
  minute: number;
  part?: PartOfDay;
}

/** One language's ways of writing a time. */
export interface ClockForm {
  /** What a text needs for the pattern to be worth trying. */
  hint: RegExp;
  pattern: RegExp;
  read: (groups: (string | undefined)[]) => WrittenTime | null;
}

type TimeContext = Pick<DateContext, 'text' | 'original' | 'hasJapanese' | 'subjectEnd'>;

const IN_ENGLISH = [SPOKEN_CLOCK, ENGLISH_CLOCK];
const IN_BOTH = [JAPANESE_CLOCK, ...IN_ENGLISH];

/** As far as a clock's pattern looks back. */
const LOOK_BEHIND = 16;
/** A party at 10 may well be in the morning. */
const LATEST_EVENING_START = 8;
const EVENT_REACH = 60;
const SENTENCE_OR_TIME = /[!?。\n時]|\. |:\d/;

/** Which half of the day a bare "7:30" is in. */
function isAfterNoon(hour: number, context: TimeContext, span: Span): boolean {
  if (shows('morning', context, span)) return false;
  // Nobody meets at 3:30 in the night without saying so, or writing 03:30.
  if (hour <= 5 || shows('evening', context, span)) return true;
  if (hour > LATEST_EVENING_START) return false;
  const lead = context.text.slice(Math.max(0, span.start - EVENT_REACH), span.start);
  const sentence = span.start - (lead.split(SENTENCE_OR_TIME).pop()?.length ?? 0);
  // Japanese mail counts to 24, and so means the morning by 6:00.
  if (
    hour === 6 &&
    !context.hasJapanese &&
    !holds('earlyStart', context, sentence, span.end + EVENT_REACH)
  )
    return !holds('earlyStart', context, 0, context.subjectEnd);
  return (
    holds('eveningEvent', context, sentence, span.start) ||
    holds('eveningEvent', context, 0, context.subjectEnd)
  );
}

function hourOf({ hours = '', part }: WrittenTime, context: TimeContext, span: Span): number {
  const hour = numberOf(hours);
  if (hour > 12) return hour;
  if (part === 'midday') return hour < 6 ? hour + 12 : hour;
  if (part === 'night' && (hour === 12 || hour < 4)) return hour % 12;
  if (part) return (hour % 12) + (part === 'am' ? 0 : 12);
  const isOpen = hour > 0 && hour < 12 && !hours.startsWith('0');
  return isOpen && isAfterNoon(hour, context, span) ? hour + 12 : hour;
}

/** `text` starts at `offset` in the context's, and the pattern's `lastIndex` is set. */
function readClock(
  { pattern, read }: ClockForm,
  text: string,
  offset: number,
  context: TimeContext,
): FoundTime[] {
  const found: FoundTime[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const written = read(match);
    if (!written) continue;
    const start = offset + match.index;
    const end = start + match[0].length;
    const hour = hourOf(written, context, { start, end }) - (written.minute < 0 ? 1 : 0);
    const minute = written.minute < 0 ? written.minute + 60 : written.minute;
    if (hour < 0 || hour > 24 || minute > 59) continue;
    found.push({
      start,
      end,
      time: `${hour < 10 ? '0' : ''}${hour}:${minute < 10 ? '0' : ''}${minute}`,
    });
  }
  return found;
}

/** The times of day in a part of the text, in order. */
export function timesIn(context: TimeContext, within: Span): FoundTime[] {
  const clocks = context.hasJapanese ? IN_BOTH : IN_ENGLISH;
  const offset = Math.max(0, within.start - LOOK_BEHIND);
  const text = context.text.slice(offset, within.end);
  let times: FoundTime[] = [];
  for (let index = 0; index < clocks.length; index++) {
    const clock = clocks[index]!;
    clock.hint.lastIndex = clock.pattern.lastIndex = within.start - offset;
    if (!clock.hint.test(text)) continue;
    const found = readClock(clock, text, offset, context);
    times = times.length === 0 ? found : merged(times, found);
  }
  return times;
}

/** In order, and without overlaps: 午後3:00 holds a 3:00. */
function merged(first: FoundTime[], second: FoundTime[]): FoundTime[] {
  return [...first, ...second]
    .sort((a, b) => a.start - b.start)
    .filter((time, index, all) => time.start >= (all[index - 1]?.end ?? 0));
}

/** 3pm, 15:00, 午後3時半 and their kin, in order. */
export function findTimes(original: string): FoundTime[] {
  const hasJapanese = JAPANESE.test(original);
  const context = { original, text: plainForm(original), hasJapanese, subjectEnd: 0 };
  return timesIn(context, { start: 0, end: original.length });
}
