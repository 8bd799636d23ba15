import { dayOf } from '../../dates/days';
import { readRange } from '../../dates/question-range';
import type { FactKind } from '../../model';
import { withoutInvisible } from '../../text/characters';
import { compatibilityForm, fold, normalize } from '../../text/normalize';
import { hasUnspaced } from '../../text/scripts';
import {
  MAX_QUESTION_LENGTH,
  QuestionTooLongError,
  type Filter,
  type SearchRequest,
} from '../search-result';
import {
  liesBehind,
  periodTerms,
  plainLookup,
  readIntent,
  readIntentWithoutRange,
  type Intent,
} from './intent';
import { readOperators } from './operators';
import { peopleIn, saysOwnerWrote, withoutWhoWrote, type NamedPerson } from './people';
import { readPick, type TimePick } from './pick';
import { factAskedFor, wantsFile, wantsOffer, withoutAskingWords, withWants } from './wants';
import { asFiller, asMeant, plainWord, type Word } from './word';
import { meansSomething, wordsOf } from './words';

export interface Question extends Intent {
  /** Those that are searched for, and the hints. */
  words: Word[];
  /** Each must hold word for word. */
  phrases: string[];
  /** The request's own, then those typed as operators. */
  filters: Filter[];
  people: NamedPerson[];
  /** The owner's own mail is meant. */
  wroteIt: boolean;
  /** The range began before today and has no day left, so mail that came in it fits it too. */
  looksBack: boolean;
  /** The terms that name the range, if it is a whole month or year. */
  period: string[];
  pick: TimePick | null;
  /** What a useful mail would hold. */
  asksFor: FactKind | null;
  /** Advertising is what is looked for. */
  wantsOffer: boolean;
  wantsFile: boolean;
  /** No spelling is to be corrected. */
  exact: boolean;
  /** The last word's `typed`, if the text stops in it. */
  unfinished: string | null;
}

const QUOTED_PHRASE = /["“”]([^"“”]+)["“”]|[「『]([^」』]+)[」』]/g;
const COUNTED_FROM_NOW =
  /\b(?:to(?:day|night|morrow)|yesterday|(?:next|last|this)(?: (?:week|month|year))?|latest|newest|recent\w*|upcoming)\b|[今来先去昨明本][日週月年]|最[新近]|直近|[次前]回?の/g;
const ABOUT = /\b(?:about|for|regarding) +$/i;

function isTooLong(text: string): boolean {
  // No character is longer than two units, so a huge paste need not be counted.
  return text.length > 2 * MAX_QUESTION_LENGTH || Array.from(text).length > MAX_QUESTION_LENGTH;
}

/** `hasOtherAim` says that the question lists mail even without words. */
function searchWords(
  topic: string,
  hasOtherAim: boolean,
  stopsInLetter: string | undefined,
): Word[] {
  const all = wordsOf(topic);
  const words = withWants(all, topic);
  const isMeant = (word: Word): boolean => !word.hint && word.typed !== stopsInLetter;
  // One letter of the next word should not reorder the list.
  if (words.some(isMeant))
    return words.map((word) => (word.hint || isMeant(word) ? word : asFiller(word)));
  // With nothing else, "phone number" is what is looked for, and so is filler.
  if (all.some((word) => !word.hint)) return all;
  if (hasOtherAim) return [];
  if (all.length > 0) return all.map(asMeant);
  // A lone "in" may be the start of "invoice".
  const typed = fold(topic.trim());
  const isOneWord = /^[a-z]+$/.test(typed) || (hasUnspaced(typed) && typed.length <= 3);
  return isOneWord ? [plainWord(typed, [typed])] : [];
}

/** A word that was read as a time or a frame may stand in the mail too. Its "tomorrow" is another day. */
function spareWords(text: string, words: readonly Word[]): Word[] {
  if (words.every((word) => word.hint)) return [];
  const used = new Set(words.map((word) => word.terms.join()));
  return wordsOf(normalize(text).replace(COUNTED_FROM_NOW, ' '))
    .filter((word) => !used.has(word.terms.join()))
    .map((word) => ({ ...word, hint: true }));
}

/** Throws `QuestionTooLongError` or `UnreadableDateError`. */
export function readQuestion(asked: SearchRequest | string, now: Date, locale = 'en-US'): Question {
  const request = typeof asked === 'string' ? { text: asked } : asked;
  if (isTooLong(request.text)) throw new QuestionTooLongError();
  const operators = readOperators(request.text, now, locale);
  const filters = [...(request.filters ?? []), ...operators.filters];
  const text = compatibilityForm(withoutInvisible(operators.rest)).replace(/\s+/g, ' ');
  const phrases = [...text.matchAll(QUOTED_PHRASE)].map((match) => match[1] ?? match[2] ?? '');

  // Quoted words are only words: no range, person or cue is read from them.
  const unquoted = text.replace(QUOTED_PHRASE, ' ');
  const when = readRange(unquoted, now, locale);
  const rest = (when?.spans ?? []).reduceRight(
    (left, { start, end }) => `${left.slice(0, start)} ${left.slice(end)}`,
    unquoted,
  );
  const lowered = normalize(rest);
  const wroteIt = saysOwnerWrote(lowered);
  const subject = withoutWhoWrote(lowered, wroteIt);
  const isNarrowed = filters.length > 0 || phrases.length > 0;
  const today = dayOf(now);
  const read = when
    ? readIntent(subject, {
        range: when.range,
        today,
        isName: when.isName,
        isSubject: ABOUT.test(unquoted.slice(0, when.spans[0]?.start)),
        ownerWrote: wroteIt,
        isNarrowed,
      })
    : readIntentWithoutRange(subject, today);
  const intent = request.ignoreRange ? plainLookup(read.topic) : read;

  const hasOtherAim = read.range !== null || filters.length > 0 || wroteIt;
  const { pick, rest: picked } = readPick(intent.topic, !hasOtherAim && subject === lowered);
  const named = withoutAskingWords(picked);
  const topic = [named.trim() ? named : picked, ...phrases.map(normalize)].join(' ');
  const ending = fold(rest);
  const stopsInLetter = /(?:^|\s)([a-z])$/.exec(ending)?.[1];
  const words = searchWords(topic, (hasOtherAim || pick !== null) && !phrases[0], stopsInLetter);
  const { range, rangeMeans } = intent;
  const names = range && rangeMeans === 'mention' ? periodTerms(range) : [];
  // "March" alone may be any March's mail. "Next month" and "plans in March" name no mail.
  const isNameAlone =
    !meansSomething(subject) &&
    wordsOf(normalize(unquoted)).some(({ terms }) => names.includes(terms.join()));
  const period = words.length > 0 || isNameAlone ? names : [];
  const all = [...words, ...period.map((term) => ({ ...plainWord(term, [term]), hint: true }))];
  const last = words.filter((word) => !word.hint && ending.endsWith(word.typed)).pop();

  return {
    ...intent,
    topic,
    words: [...all, ...spareWords(unquoted, all)],
    phrases,
    filters,
    people: peopleIn(rest),
    wroteIt,
    looksBack: range !== null && liesBehind(range, today),
    period,
    pick,
    asksFor: factAskedFor(lowered),
    wantsOffer: wantsOffer(lowered),
    wantsFile: wantsFile(lowered, words),
    exact: request.exact ?? false,
    unfinished: last && !hasUnspaced(last.typed) ? last.typed : null,
  };
}
