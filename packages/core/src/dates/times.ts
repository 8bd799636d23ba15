import type { Span } from '../model';
import { fold } from './fold';
import { KANJI_NUMERAL, numberOf } from './numbers';

export interface FoundTime extends Span {
  /** `HH:MM`, on the 24-hour clock. */
  time: string;
}

const NUMBER = `\\d{1,2}|${KANJI_NUMERAL}{1,3}`;
const HALF_OF_DAY = ' ?[ap]\\.?m\\b| in the (?:morning|afternoon|evening)| at night| tonight';
/** Groups: the part of day before, hour, minute, Japanese minute, the part of day after. */
const TIME = new RegExp(
  '(?:(午前|午後|朝|昼|夕方|深夜|夜|晩|\\b[ap]m(?= ?\\d{1,2}[:時]))の? ?)?' +
    `(?<![\\d:$£€¥]|\\d[.,/]|${KANJI_NUMERAL})(${NUMBER})` +
    `(?:(?::|\\.(?=\\d\\d(?:${HALF_OF_DAY}| ?- ?[\\d.:]{1,5} ?[ap]m)))(\\d\\d)(?::\\d\\d)?(?!\\d)` +
    `| ?時(?![間代期点的])(?:(半)|(${NUMBER})分)?| o'?clock` +
    `|(?=${HALF_OF_DAY}| ?(?:-|to) ?\\d{1,2}(?:[:.]\\d\\d)? ?[ap]m\\b)` +
    '|(?<=\\bat \\d{1,2})(?=[.,!?]?(?:\\s|$)(?![a-z\\d])| (?:on|in|at|today|tomorrow)\\b))' +
    `(${HALF_OF_DAY})?|\\b(noon|midday|midnight)\\b|(正午)`,
  'g',
);
/** In "3-5pm" the end says which half of the day the start is in. */
const END_OF_RANGE = /^ ?(?:-|to) ?(\d{1,2})(?:[:.]\d\d)? ?([ap])m\b/;
const EVENING_BEFORE = /(?:tonight|evening|afternoon)\W{1,2}(?:at |around |from )?$/;

function hourOf(
  written: string,
  partOfDay: string | undefined,
  before: string,
  after: string,
): number {
  const hour = numberOf(written);
  if (hour > 12) return hour;
  if (partOfDay) {
    if (/昼/.test(partOfDay)) return hour < 6 ? hour + 12 : hour;
    if (/夜|night/.test(partOfDay) && (hour === 12 || hour < 4)) return hour % 12;
    return (hour % 12) + (/午前|朝|a\.?m|morning/.test(partOfDay) ? 0 : 12);
  }
  const [, last, half] = END_OF_RANGE.exec(after) ?? [];
  if (half) return (hour % 12) + (half === 'p' && hour % 12 <= Number(last) % 12 ? 12 : 0);
  // Nobody meets at 3:30 in the night without saying so, or writing 03:30.
  const isAfternoon =
    (hour >= 1 && hour <= 5 && !written.startsWith('0')) || EVENING_BEFORE.test(before);
  return isAfternoon ? (hour % 12) + 12 : hour;
}

/** The times of day in text that is already folded. */
export function timesIn(text: string): FoundTime[] {
  const found: FoundTime[] = [];
  TIME.lastIndex = 0;
  for (let match = TIME.exec(text); match; match = TIME.exec(text)) {
    const [words, partBefore, hours, minutes, half, japaneseMinutes, partAfter, name] = match;
    const start = match.index;
    const end = start + words.length;
    // 一時 alone means "for a while".
    if (words === '一時') continue;
    const before = text.slice(Math.max(0, start - 20), start);
    const named = name === 'midnight' ? 0 : 12;
    const hour = hours
      ? hourOf(hours, partBefore ?? partAfter, before, text.slice(end, end + 14))
      : named;
    const minute = half ? 30 : numberOf(minutes ?? japaneseMinutes ?? '0');
    if (hour > 24 || minute > 59) continue;
    const time = `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
    found.push({ start, end, time });
  }
  return found;
}

/** 3pm, 15:00, 午後3時半 and their kin, in order. */
export function findTimes(text: string): FoundTime[] {
  return timesIn(fold(text));
}
