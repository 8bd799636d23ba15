import type { Span } from '../model';
import type { DateContext } from './date-match';
import { ENGLISH_CLOCK } from './en/times';
import { JAPANESE_CLOCK } from './ja/times';
import { numberOf } from './numbers';
import { plainForm } from './plain-form';
import { holds, shows } from './signs';

export interface FoundTime extends Span {
  /** `HH:mm`, on the 24-hour clock. */
  time: string;
}

export type PartOfDay = 'am' | 'midday' | 'pm' | 'night';

interface WrittenTime {
  hours: string | undefined;
  minute: number;
  part?: PartOfDay;
}

/** One language's ways of writing a time. */
export interface ClockForm {
  pattern: RegExp;
  read: (groups: (string | undefined)[]) => WrittenTime | null;
}

type TimeContext = Pick<DateContext, 'text' | 'original' | 'hasJapanese' | 'subjectEnd'>;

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

function readClock({ pattern, read }: ClockForm, context: TimeContext, within: Span): FoundTime[] {
  const offset = Math.max(0, within.start - LOOK_BEHIND);
  const text = context.text.slice(offset, within.end);
  const found: FoundTime[] = [];
  pattern.lastIndex = within.start - offset;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const written = read(match);
    if (!written) continue;
    const start = offset + match.index;
    const end = start + match[0].length;
    const hour = hourOf(written, context, { start, end });
    const { minute } = written;
    if (hour > 24 || minute > 59) continue;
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
  const english = readClock(ENGLISH_CLOCK, context, within);
  if (!context.hasJapanese) return english;
  const japanese = readClock(JAPANESE_CLOCK, context, within);
  if (japanese.length === 0) return english;
  // 午後3:00 holds a 3:00.
  return [...japanese, ...english]
    .sort((a, b) => a.start - b.start)
    .filter((time, index, all) => time.start >= (all[index - 1]?.end ?? 0));
}

/** 3pm, 15:00, 午後3時半 and their kin, in order. */
export function findTimes(original: string): FoundTime[] {
  const context = { original, text: plainForm(original), hasJapanese: true, subjectEnd: 0 };
  return timesIn(context, { start: 0, end: original.length });
}
