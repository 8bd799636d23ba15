import { dayOf } from '../dates/days';
import { readRange } from '../dates/question-range';
import type { DayRange } from '../model';
import { fold, normalize } from '../text/normalize';
import { hasUnspaced, SPACED } from '../text/scripts';
import { stemOf } from '../text/stem';
import * as cues from './cues';
import { MAX_QUESTION_LENGTH, QuestionTooLongError, type SearchResult } from './search-result';
import { blankOut, wordsOf, type Word } from './words';

export interface Question extends Pick<SearchResult, 'kind' | 'range' | 'rangeMeans'> {
  /** Normalised, without the words that say when or how. */
  topic: string;
  words: Word[];
  phrases: string[];
  /** What a useful mail would hold. */
  asksFor: 'amount' | 'date' | null;
  /** Who the wording suggests as the sender, as typed. */
  possibleSender: string | null;
  /** The last word, if the text stops in it. */
  unfinished: Word | null;
}

const LAST_WORD = new RegExp(`[${SPACED}]+$`);

function meansSomething(text: string): boolean {
  return wordsOf(text).some((word) => !word.hint);
}

function readIntent(
  rest: string,
  mayBeArrival: boolean,
): Pick<Question, 'kind' | 'rangeMeans' | 'topic'> {
  const withoutArrival = rest.replace(cues.ARRIVAL_WORDS, ' ');
  const withoutSchedule = rest.replace(cues.SCHEDULE_WORDS, ' ');
  if (mayBeArrival && withoutArrival !== rest) {
    return { kind: 'lookup', rangeMeans: 'arrival', topic: withoutArrival };
  }
  if (withoutSchedule !== rest) {
    return { kind: 'schedule', rangeMeans: 'mention', topic: withoutSchedule };
  }
  if (mayBeArrival && cues.MAIL_ITSELF.test(rest)) {
    return { kind: 'lookup', rangeMeans: 'arrival', topic: rest };
  }
  const withoutWhatIsOn = rest.replace(cues.WHAT_IS_ON, ' ');
  return withoutWhatIsOn !== rest && !meansSomething(withoutWhatIsOn)
    ? { kind: 'schedule', rangeMeans: 'mention', topic: '' }
    : { kind: 'lookup', rangeMeans: 'mention', topic: rest };
}

/** A whole month or year is often named without any day: "your January bill", "2026年度". */
function periodHints(rangeWords: string, range: DayRange): Word[] {
  if (!range.from.endsWith('-01') || range.to.slice(8) < '28') return [];
  return (rangeWords.match(cues.MONTH_OR_YEAR) ?? []).map((typed) => ({
    typed,
    terms: [hasUnspaced(typed) ? typed : stemOf(typed)],
    // Enough that the December bill beats the one that falls due in December.
    weight: 2,
    hint: true,
  }));
}

function possibleSender(text: string): string | null {
  for (const pattern of cues.SENDER_PATTERNS) {
    const name = pattern.exec(text)?.[1];
    if (name && meansSomething(normalize(name))) return name;
  }
  return null;
}

/** Filler alone is what is looked for, and a lone "in" may be the start of "invoice". */
function fallbackWords(topic: string, hints: Word[]): Word[] {
  if (hints.length > 0) return hints.map((word) => ({ ...word, weight: 1, hint: false }));
  const typed = fold(topic.trim());
  const isOneWord = /^[a-z]+$/.test(typed) || (hasUnspaced(typed) && typed.length <= 3);
  return isOneWord ? [{ typed, terms: [typed], weight: 1, hint: false }] : [];
}

export function readQuestion(input: string, now: Date): Question {
  if (
    input.length > MAX_QUESTION_LENGTH &&
    Array.from(input.slice(0, 2 * MAX_QUESTION_LENGTH + 2)).length > MAX_QUESTION_LENGTH
  ) {
    throw new QuestionTooLongError();
  }
  const text = input.normalize('NFKC').replace(/\s+/g, ' ');
  const quotations = [...text.matchAll(cues.QUOTED_PHRASE)];
  const unquoted = blankOut(
    text,
    quotations.map(({ index, 0: all }) => ({ start: index, end: index + all.length })),
  );
  const when = readRange(unquoted, now);
  const rest = blankOut(text, when?.spans ?? []);
  const lowered = normalize(rest).replace(cues.HONORIFIC, ' ');
  const intent = when
    ? readIntent(
        lowered,
        when.range.from <= dayOf(now) && !cues.ABOUT.test(text.slice(0, when.spans[0]?.start)),
      )
    : ({ kind: 'lookup', rangeMeans: 'mention', topic: lowered } as const);

  let words = wordsOf(intent.topic);
  if (words.every((word) => word.hint)) words = when ? [] : fallbackWords(intent.topic, words);
  const lastWord = LAST_WORD.exec(fold(rest))?.[0];
  const unfinished = words.filter((word) => word.typed === lastWord && !word.hint).pop() ?? null;
  if (when && words.length > 0) {
    const rangeWords = when.spans.map(({ start, end }) => normalize(text.slice(start, end)));
    words.push(...periodHints(rangeWords.join(' '), when.range));
  }

  return {
    ...intent,
    range: when?.range ?? null,
    words,
    phrases: quotations.map((match) => match[1] ?? match[2] ?? ''),
    asksFor: cues.ASKS_AMOUNT.test(lowered)
      ? 'amount'
      : cues.ASKS_DATE.test(lowered)
        ? 'date'
        : null,
    possibleSender: possibleSender(rest),
    unfinished,
  };
}
