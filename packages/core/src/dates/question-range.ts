import type { DayRange, Span } from '../model';
import { ahead, behind, holdsAt, matchAt } from '../text/sticky';
import { weekdayInWeek } from './calendar';
import { dayOfSerial, type Serial } from './days';
import { ENGLISH_PERIODS } from './forms/english-periods';
import { JAPANESE_PERIODS } from './forms/japanese-periods';
import { DAY_FORMS, readDates } from './read-dates';
import { sourceOf, type Reading, type Source } from './reading';

export interface QuestionRange {
  range: DayRange;
  /** The range's words in the question as given. */
  spans: Span[];
}

const FORMS = [...DAY_FORMS, ENGLISH_PERIODS, JAPANESE_PERIODS];
/** Words that go with a range and say nothing about the mail: 's, "morning", の朝, 中. */
const TRAILER = ahead(
  "(?:'s|s'?)?(?: (?:morning|afternoon|evening|night))?(?:'?s)?(?![a-z])" +
    '(?:の?(?:午前中?|午後|夕方|[朝昼夜晩])(?![\\u4e00-\\u9fff\\d]|ご)|中(?![\\u4e00-\\u9fff])|以[降来]|まで|の週(?!末))?',
);
const LEADER = behind(
  '\\b((?:(?:the )?rest of|(?:the )?week(?:end)? of|earlier|later|since|until|till|between) )',
);
const SINCE_BEFORE = behind('\\bsince ');
const SINCE_AFTER = ahead('以[降来]');
const UNTIL_BEFORE = behind('\\b(?:until|till|by) ');
const UNTIL_AFTER = ahead('まで');
const EXTRA_SPACE = /(?<=\s)\s|[\u200b-\u200d\ufeff]/g;
const REST_BEFORE = behind('\\brest of ');
const WEEK_BEFORE = behind('\\bweek(end)? of ');
const WEEK_AFTER = ahead('の週(?!末)');
const ALTERNATIVE = /^[ ,、]*(?:and|or|&|[と・かや]|または)?[ ]*(?:on |in )?$/;

function wordsOf({ start, end }: Reading, { text }: Source): Span {
  return {
    start: start - (matchAt(LEADER, text, start)?.[1]?.length ?? 0),
    end: end + (matchAt(TRAILER, text, end)?.[0].length ?? 0),
  };
}

/** "Since Monday" and "by Friday" reach to today, and "the week of March 15" is all of it. */
function reachOf({ from, to, start, end }: Reading, { text, today }: Source): [Serial, Serial] {
  if (/から|より|~/.test(text.slice(start, end))) return [from, to];
  const week = matchAt(WEEK_BEFORE, text, start) ?? matchAt(WEEK_AFTER, text, end);
  if (week) return [weekdayInWeek(week[1] ? 5 : 0, 0, from), weekdayInWeek(6, 0, from)];
  if (holdsAt(REST_BEFORE, text, start) && from <= today && today <= to) return [today, to];
  if (from < today && (holdsAt(SINCE_BEFORE, text, start) || holdsAt(SINCE_AFTER, text, end)))
    return [from, Math.max(to, today)];
  if (from > today && (holdsAt(UNTIL_BEFORE, text, start) || holdsAt(UNTIL_AFTER, text, end)))
    return [today, to];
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

/** The days that a question asks about, in the device's time zone. */
export function readRange(question: string, now: Date, _locale?: string): QuestionRange | null {
  const source = sourceOf(question.replace(EXTRA_SPACE, ''), now, true);
  const [first, ...others] = readDates(FORMS, source);
  if (!first) return null;
  let [from, to] = reachOf(first, source);
  let last = wordsOf(first, source);
  const spans = [last];
  for (const reading of others) {
    const words = wordsOf(reading, source);
    if (words.start < last.end) continue;
    // "This week, on Friday" narrows, "today and tomorrow" widens; any other date stays a term.
    if (reading.from >= from && reading.to <= to) [from, to] = [reading.from, reading.to];
    else if (ALTERNATIVE.test(source.text.slice(last.end, words.start)))
      [from, to] = [Math.min(from, reading.from), Math.max(to, reading.to)];
    else continue;
    spans.push((last = words));
  }
  return {
    range: { from: dayOfSerial(from), to: dayOfSerial(to) },
    spans: spans.map((span) => restore(span, question)),
  };
}
