import type { Span } from '../model';
import type { DateContext, DateMatch, Pass } from './date-match';
import { serialOf } from './days';
import { ENGLISH_NAMED_DAYS } from './en/named-days';
import { ENGLISH_NUMERIC } from './en/numeric';
import { ENGLISH_PERIODS } from './en/periods';
import { ENGLISH_RELATIVE_DAYS } from './en/relative-days';
import { DATE_WORDS } from './en/words';
import { recognise, wordCues, type Family } from './form';
import { JAPANESE_DAYS } from './ja/days';
import { ERA_DATE, JAPANESE_NUMERIC } from './ja/numeric';
import { JAPANESE_PERIODS } from './ja/periods';
import { DIGIT_FORMS, NUMERIC_CUES } from './numeric';
import { addBareDays } from './passes/bare-days';
import { settleDayOrder } from './passes/day-order';
import { dropDoubtful, weighDoubts } from './passes/doubts';
import { dropFiguresOfSpeech } from './passes/figures-of-speech';
import { applyHeadings } from './passes/headings';
import { dropLookAlikes } from './passes/look-alikes';
import { applyNextOrLast } from './passes/next-or-last';
import { addSameDay } from './passes/same-day';
import { joinSpans } from './passes/spans';
import { joinWeekdays } from './passes/weekdays';
import { JAPANESE, plainForm } from './plain-form';

const NUMERIC = [...DIGIT_FORMS, ...ENGLISH_NUMERIC, ERA_DATE];
const ENGLISH_WORDS = [ENGLISH_NAMED_DAYS, ...ENGLISH_RELATIVE_DAYS];
const IN_ENGLISH: Family[] = [{ cues: NUMERIC_CUES, forms: NUMERIC }, ...ENGLISH_WORDS];
const IN_BOTH: Family[] = [
  { cues: NUMERIC_CUES, forms: [...JAPANESE_NUMERIC, ...NUMERIC] },
  ...ENGLISH_WORDS,
  ...JAPANESE_DAYS,
];
const IN_QUESTIONS = [...IN_BOTH, ENGLISH_PERIODS, JAPANESE_PERIODS];

const PASSES: Pass[] = [
  dropLookAlikes,
  weighDoubts,
  settleDayOrder,
  joinWeekdays,
  applyNextOrLast,
  applyHeadings,
  addBareDays,
  joinSpans,
  dropDoubtful,
  dropFiguresOfSpeech,
  addSameDay,
];

const findDateWords = wordCues(DATE_WORDS, '(?<![a-z])');

const MINUTE_MS = 60_000;

/** What is known of a text besides its words. */
export interface TextOrigin extends Partial<
  Pick<DateContext, 'dateWords' | 'isQuestion' | 'subjectEnd' | 'sender' | 'locale'>
> {
  /** The writer's zone, in minutes east of UTC; the device's by default. */
  offset?: number | null;
  /** The text in plain form, if that is at hand. */
  plain?: string;
}

/** The same length, so that offsets hold. */
function blankOut(text: string, spans: Span[]): string {
  if (spans.length === 0) return text;
  let kept = '';
  for (const { start, end } of spans) kept = (kept + text.slice(kept.length, start)).padEnd(end);
  return kept + text.slice(kept.length);
}

/** Nothing is read in the `skipped` spans. */
export function contextOf(
  given: string,
  writtenAt: Date,
  origin: TextOrigin = {},
  skipped: Span[] = [],
): DateContext {
  const original = blankOut(given, skipped);
  const text = blankOut(origin.plain ?? plainForm(given), skipped);
  const offset = origin.offset ?? -writtenAt.getTimezoneOffset();
  const clock = new Date(writtenAt.getTime() + offset * MINUTE_MS);
  const year = clock.getUTCFullYear();
  const month = clock.getUTCMonth() + 1;
  return {
    original,
    text,
    dateWords: origin.dateWords ?? findDateWords(text),
    hasJapanese: JAPANESE.test(original),
    isQuestion: origin.isQuestion ?? false,
    today: serialOf(year, month, clock.getUTCDate()),
    year,
    month,
    minute: clock.getUTCHours() * 60 + clock.getUTCMinutes(),
    subjectEnd: origin.subjectEnd ?? 0,
    sender: origin.sender ?? '',
    locale: origin.locale ?? 'en-US',
  };
}

/** The dates of a text, in order: its forms are recognised, and then go through each pass. */
export function readDates(context: DateContext): readonly DateMatch[] {
  const inMail = context.hasJapanese ? IN_BOTH : IN_ENGLISH;
  let matches: readonly DateMatch[] = recognise(
    context.isQuestion ? IN_QUESTIONS : inMail,
    context,
  );
  for (let index = 0; index < PASSES.length && matches.length > 0; index++) {
    matches = PASSES[index]!(matches, context);
  }
  return matches;
}
