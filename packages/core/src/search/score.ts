import type { Span } from '../model';
import type { Candidate } from '../store/candidates';
import { searchableBody } from '../store/derive';
import { locate } from '../text/locate';
import { fold } from '../text/normalize';
import { hasUnspaced } from '../text/scripts';
import { densestStretch, type Hit } from './present/closeness';
import type { Reading, WeighedWord } from './weigh';

const SUBJECT_WEIGHT = 3;
const SENDER_WEIGHT = 2;
/** Only a little less, because forwarded text is often the only copy of what was written. */
const QUOTED_WEIGHT = 0.9;
/** The share of a match's worth that comes from being there at all, however long the mail. */
const PRESENCE = 0.5;
/** BM25's k1: how soon repeats stop counting. */
const SATURATION = 0.6;
/** A body match is worth 1 in a short mail, and half as much in one this much longer. */
const HALVING_LENGTH = 1000;
const SHORTEST_LENGTH = 100;
/** Words within about a sentence earn this share of their worth again. */
const TOGETHER_BONUS = 0.3;
const SENTENCE_LENGTH = { spaced: 120, unspaced: 60 };
/** So do neighbours in the question that are neighbours in the mail, give or take a short word. */
const SEQUENCE_BONUS = 0.6;
const MAX_GAP = 5;
/** More repeats than this add nothing that could change the order. */
const MAX_HITS = 16;
/** A kana word is only there if most of its pairs are: メニュー is no part of スキューバ. */
const MIN_COVERAGE = 0.5;

/** A message's folded subject, sender and body in one string, so that one scan serves all. */
export interface ScoredText {
  text: string;
  senderStart: number;
  bodyStart: number;
  /** Start and end offsets in the body, in turn. */
  quoted: number[];
}

export function scoredText({
  subject,
  sender,
  bodyText,
  files: names,
  quotedSpans,
}: Candidate): ScoredText {
  const body = searchableBody({ bodyText, attachmentNames: JSON.parse(names) as string[] });
  const head = `${fold(subject)}\n`;
  const heads = `${head}${fold(sender)}\n`;
  return {
    text: heads + fold(body),
    senderStart: head.length,
    bodyStart: heads.length,
    quoted: JSON.parse(quotedSpans) as number[],
  };
}

function isQuoted({ quoted, bodyStart }: ScoredText, start: number): boolean {
  const offset = start - bodyStart;
  let index = 0;
  while (index < quoted.length && quoted[index]! <= offset) index++;
  return index % 2 === 1;
}

/** In steps, so that mails of much the same length tie and the newer comes first. */
function lengthPenalty(mail: ScoredText): number {
  const length = Math.max(SHORTEST_LENGTH, mail.text.length - mail.bodyStart);
  const stepped = SHORTEST_LENGTH * 2 ** (Math.floor(2 * Math.log2(length / SHORTEST_LENGTH)) / 2);
  return 1 + (stepped - SHORTEST_LENGTH) / HALVING_LENGTH;
}

/** 1 for one match in the body, and less for each further one. */
function saturated(matches: number): number {
  return PRESENCE + (1 - PRESENCE) * ((matches * (1 + SATURATION)) / (matches + SATURATION));
}

interface Found {
  score: number;
  worth: number;
  spans: Span[];
}

function findReading(mail: ScoredText, { terms }: Reading, penalty: number): Found | null {
  let found: Found | null = null;
  let present = 0;
  for (let index = 0; index < terms.length; index++) {
    const { term, worth } = terms[index]!;
    const spans = locate(mail.text, term, MAX_HITS);
    if (spans.length === 0) continue;
    let matches = 0;
    for (let at = 0; at < spans.length; at++) {
      const { start } = spans[at]!;
      if (start < mail.bodyStart)
        matches += start < mail.senderStart ? SUBJECT_WEIGHT : SENDER_WEIGHT;
      else matches += (isQuoted(mail, start) ? QUOTED_WEIGHT : 1) / penalty;
    }
    present++;
    found ??= { score: 0, worth: 0, spans };
    found.score += worth * saturated(matches);
    found.worth += worth;
    // The rarest pair of a kana word is the likeliest to be the word itself.
    if (spans.length < found.spans.length) found.spans = spans;
  }
  if (!found || present === terms.length) return found;
  const coverage = present / terms.length;
  if (coverage < MIN_COVERAGE || present < 2) return null;
  return { ...found, score: found.score * coverage, worth: found.worth * coverage };
}

/** What is gained by words that follow each other as they do in the question. */
function sequenceBonus(hits: readonly Hit[]): number {
  const byPair: number[] = [];
  let bonus = 0;
  for (let index = 1; index < hits.length; index++) {
    const before = hits[index - 1]!;
    const hit = hits[index]!;
    if (hit.key !== before.key + 1 || hit.start - before.end > MAX_GAP || byPair[hit.key]) continue;
    bonus += byPair[hit.key] = Math.min(before.worth, hit.worth);
  }
  return bonus;
}

/** The sum of a message's term matches, with more for words that stand together; 0 for none. */
export function scoreWords(mail: ScoredText, words: readonly WeighedWord[]): number {
  const penalty = lengthPenalty(mail);
  const hits: Hit[] = [];
  let score = 0;
  let key = 0;
  for (const word of words) {
    let best: Found | null = null;
    for (const reading of word.readings) {
      const found = findReading(mail, reading, penalty);
      if (found && found.score > (best?.score ?? 0)) best = found;
      if (found && reading.kind === 'typed') break;
    }
    if (!word.hint) key++;
    if (!best) continue;
    score += best.score;
    if (word.hint) continue;
    for (const { start, end } of best.spans) {
      hits.push({ start, end, key, worth: best.worth });
    }
  }
  if (hits.length === 0) return 0;
  hits.sort((a, b) => a.start - b.start);
  const reach = SENTENCE_LENGTH[hasUnspaced(words[0]!.typed) ? 'unspaced' : 'spaced'];
  const together = densestStretch(hits, reach)?.worth ?? 0;
  return score + TOGETHER_BONUS * together + SEQUENCE_BONUS * sequenceBonus(hits);
}
