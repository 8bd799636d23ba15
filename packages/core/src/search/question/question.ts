import { dayOf } from '../../dates/days';
import { readRange } from '../../dates/question-range';
import type { DayRange } from '../../model';
import { fold, normalize } from '../../text/normalize';
import { hasUnspaced, SPACED } from '../../text/scripts';
import * as cues from './cues';
import { plainLookup, readIntent, type Intent } from './intent';
import { periodTerms } from './period';
import { MAX_QUESTION_LENGTH, QuestionTooLongError } from '../search-result';
import { asFiller, blankOut, meansSomething, wordsOf, type Word } from './words';

export interface Question extends Intent {
  range: DayRange | null;
  /** The terms that name the range, if it is a whole month or year. */
  period: string[];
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

function isTooLong(text: string): boolean {
  // No character is longer than two units, so a huge paste need not be counted.
  return text.length > 2 * MAX_QUESTION_LENGTH || Array.from(text).length > MAX_QUESTION_LENGTH;
}

function possibleSender(text: string): string | null {
  for (const pattern of cues.SENDER_PATTERNS) {
    const name = pattern.exec(text)?.[1];
    if (name && meansSomething(normalize(name))) return name;
  }
  return null;
}

function asksFor(text: string): Question['asksFor'] {
  if (cues.ASKS_AMOUNT.test(text)) return 'amount';
  return cues.ASKS_DATE.test(text) ? 'date' : null;
}

function asTyped(typed: string, hint: boolean): Word {
  return { typed, terms: [typed], weight: 1, hint };
}

function searchWords(topic: string, hasRange: boolean, lastWord: string): Word[] {
  const words = wordsOf(topic);
  if (words.some((word) => !word.hint)) {
    // One letter of the next word should not reorder the list.
    const isStartOfWord = (word: Word): boolean =>
      word.typed === lastWord && /^[a-z]$/.test(lastWord);
    const hasOthers = words.some((word) => !word.hint && !isStartOfWord(word));
    return words.map((word) => (hasOthers && isStartOfWord(word) ? asFiller(word) : word));
  }
  if (hasRange) return [];
  // Filler alone is what is looked for, and a lone "in" may be the start of "invoice".
  if (words.length > 0) return words.map((word) => ({ ...word, weight: 1, hint: false }));
  const typed = fold(topic.trim());
  const isOneWord = /^[a-z]+$/.test(typed) || (hasUnspaced(typed) && typed.length <= 3);
  return isOneWord ? [asTyped(typed, false)] : [];
}

export function readQuestion(input: string, now: Date): Question {
  if (isTooLong(input)) throw new QuestionTooLongError();
  const text = input.normalize('NFKC').replace(/\s+/g, ' ');
  const unquoted = text.replace(cues.QUOTED_PHRASE, (phrase) => ' '.repeat(phrase.length));
  const when = readRange(unquoted, now);
  const rest = blankOut(text, when?.spans ?? []);
  const lowered = normalize(rest).replace(cues.HONORIFIC, ' ');

  const mayBeArrival =
    when !== null &&
    when.range.from <= dayOf(now) &&
    !cues.ABOUT.test(text.slice(0, when.spans[0]?.start));
  const intent = when ? readIntent(lowered, mayBeArrival) : plainLookup(lowered);
  const lastWord = LAST_WORD.exec(fold(rest))?.[0] ?? '';
  const words = searchWords(intent.topic, when !== null, lastWord);
  const period =
    when && words.length > 0 && intent.rangeMeans === 'mention' ? periodTerms(when.range) : [];

  return {
    ...intent,
    range: when?.range ?? null,
    period,
    words: [...words, ...period.map((term) => asTyped(term, true))],
    phrases: [...text.matchAll(cues.QUOTED_PHRASE)].map((match) => match[1] ?? match[2] ?? ''),
    asksFor: asksFor(lowered),
    possibleSender: possibleSender(rest),
    unfinished: words.filter((word) => word.typed === lastWord && !word.hint).pop() ?? null,
  };
}
