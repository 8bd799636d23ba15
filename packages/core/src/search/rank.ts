import { arrivalBounds, type Candidate } from '../store/candidates';
import { locate } from '../text/locate';
import { fold } from '../text/normalize';
import { phrasePattern } from './question/phrases';
import { RESULT_LIMIT } from './pools';
import type { Query } from './query';
import { scoredText, scoreWords, type ScoredText } from './score';

const MENTION_BONUS = 5;
/** "The invoice last month" may name no day of last month at all. */
const ARRIVAL_BONUS = 2.5;
/** With nothing else asked, all the sender's mail ties above any that only talks of them. */
const SENDER_ONLY_SCORE = 1000;
const SENDER_BONUS = 4;
/** For an amount when asked how much, or a date when asked when. */
const HOLDS_WHAT_IS_ASKED = 1.1;
/** Newsletters talk of everything, and are seldom what is asked for. */
const BULK_SHARE = 0.7;
const CURRENCY_SIGNS = ['¥', '円', '$', '€', '£'];
const BULK_SIGNS = ['unsubscribe', '配信停止', '配信解除', '配信の停止', '購読解除'];

export interface Ranked {
  candidate: Candidate;
  score: number;
}

function isFromSender(mail: ScoredText, { sender }: Query): boolean {
  const field = mail.text.slice(mail.senderStart, mail.bodyStart);
  return sender !== null && sender.terms.every((term) => locate(field, term, 1).length > 0);
}

/** A subject such as "Your January bill" names that month as surely as a date in the body. */
function namesRange({ namesRange, subject }: Candidate, { period }: Query): boolean {
  return namesRange === 1 || period.some((term) => locate(fold(subject), term, 1).length > 0);
}

function textScore(candidate: Candidate, mail: ScoredText, query: Query): number {
  const fromSender = isFromSender(mail, query);
  if (fromSender && query.senderOnly) return SENDER_ONLY_SCORE;
  let score = scoreWords(mail, query.words);
  if (score === 0) return 0;
  const holds = (signs: string[]): boolean => signs.some((sign) => mail.text.includes(sign));
  if (!fromSender && holds(BULK_SIGNS)) score *= BULK_SHARE;
  if (
    query.asksFor === 'amount'
      ? holds(CURRENCY_SIGNS)
      : query.asksFor === 'day' && candidate.hasDate
  )
    score *= HOLDS_WHAT_IS_ASKED;
  return fromSender ? score + SENDER_BONUS : score;
}

/** The spec's ranking: term matches, plus 5 for a mention in the range, newer first on a tie. */
export function rank(candidates: readonly Candidate[], query: Query): Ranked[] {
  const phrases = query.phrases.map(phrasePattern);
  const countsArrival = query.rangeMeans === 'arrival' || query.isPast;
  const arrival = query.range && countsArrival ? arrivalBounds(query.range) : null;
  const arrivedInRange = ({ time }: Candidate): boolean =>
    arrival !== null && time >= arrival[0] && time <= arrival[1];
  // With words, arriving in a past range only lifts mail that has them.
  const listsArrivals = query.rangeMeans === 'arrival' || query.words.length === 0;
  const ranked: Ranked[] = [];

  for (const candidate of candidates) {
    let score = 0;
    if (query.words.length > 0 || phrases.length > 0) {
      const mail = scoredText(candidate);
      if (!phrases.every((phrase) => phrase.test(mail.text))) continue;
      score = textScore(candidate, mail, query);
    }
    if (namesRange(candidate, query)) score += MENTION_BONUS;
    else if (arrivedInRange(candidate) && (score > 0 || listsArrivals)) score += ARRIVAL_BONUS;
    if (score > 0) ranked.push({ candidate, score });
  }

  return ranked
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.candidate.time - a.candidate.time ||
        b.candidate.serial - a.candidate.serial,
    )
    .slice(0, RESULT_LIMIT);
}
