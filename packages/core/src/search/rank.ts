import { arrivalBounds, type Candidate } from '../store/candidates';
import { searchableBody } from '../store/derive';
import { locate } from '../text/locate';
import { phrasePattern } from './phrases';
import { RESULT_LIMIT } from './pools';
import type { Query } from './query';
import { scoredText, scoreWords, type ScoredText } from './score';

const MENTION_BONUS = 5;
/** "The invoice last month" may name no day of last month at all. */
const ARRIVAL_BONUS = 2.5;
/** Keeps the sender's own mail above mail that only talks of them. */
const NAMED_SENDER_BONUS = 4;

export interface Ranked {
  candidate: Candidate;
  mail: ScoredText;
  score: number;
}

function senderScore(mail: ScoredText, { sender, senderWords }: Query): number {
  if (!sender) return 0;
  const field = mail.text.slice(mail.senderStart, mail.bodyStart);
  if (!sender.terms.every((term) => locate(field, term, 1).length > 0))
    return scoreWords(mail, senderWords) / 2;
  // The same for all of the sender's mail, so that the newest comes first.
  const terms = senderWords.flatMap((word) => word.readings[0]?.terms ?? []);
  return NAMED_SENDER_BONUS + 2 * terms.reduce((sum, term) => sum + term.worth, 0);
}

/** The spec's ranking: term matches, plus 5 for a mention in the range, newer first on a tie. */
export function rank(candidates: readonly Candidate[], query: Query): Ranked[] {
  const phrases = query.phrases.map(phrasePattern);
  const byArrival = query.rangeMeans === 'arrival';
  const [first, last] =
    query.range && (byArrival || query.isPast) ? arrivalBounds(query.range) : [1, 0];
  const hasWords = query.words.length > 0;
  const seen = new Set<string>();
  const ranked: Ranked[] = [];

  for (const candidate of candidates) {
    const identity = `${candidate.fingerprint} ${candidate.messageIdHeader}`;
    if (seen.has(identity)) continue;
    seen.add(identity);

    const attachmentNames = JSON.parse(candidate.names) as string[];
    const body = hasWords || query.sender ? searchableBody({ ...candidate, attachmentNames }) : '';
    const mail = scoredText(
      candidate.subject,
      candidate.sender,
      body,
      JSON.parse(candidate.quotedSpans) as number[],
    );
    if (!phrases.every((phrase) => phrase.test(mail.text))) continue;

    let score = scoreWords(mail, query.words) + senderScore(mail, query);
    if (candidate.mention > 0) score += MENTION_BONUS;
    else if (candidate.time >= first && candidate.time <= last) score += ARRIVAL_BONUS;
    if (score > 0) ranked.push({ candidate, mail, score });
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
