import { isForward } from '../../insight/envelope';
import { lengthOfAll } from '../../insight/passage';
import type { Fact, Message, Span } from '../../model';
import { quotingOf } from '../../text/quoting';
import type { Focus } from '../search-result';
import type { Hit } from './closeness';
import { greetingLength, isCourtesy, isSignOff } from './courtesies';
import { factWeigher, OLD_VALUE_WORTH } from './fact-worth';
import { keysOfSameIdeas, termHits, within } from './hits';
import { inside, without, worthReading } from './parts';
import { CLOCK, LABELLED, piecesOf, SENTENCE } from './pieces';

const WORTH = {
  /** Of holding every word of the question that the mail has. */
  words: 4,
  /** The share left to a word of the subject or sender, which says which mail, not which line. */
  knownWord: 0.15,
  /** The share of a heading's words that its details have. */
  carried: 0.55,
  /** What is left of that with each next piece, and after a blank line. */
  nextPiece: 0.85,
  nextParagraph: 0.4,
  /** Beside all the words, a bare number or time may be what is asked for. */
  standIn: 3,
  /** A number that is no known fact: a seat, a dose, a rate. */
  number: 0.3,
  clock: 0.3,
  askedClock: 1.2,
  labelled: 0.15,
  /** A line that is a name: what was ordered, the hotel, the show. */
  name: 0.6,
  first: 0.5,
};
/** How far below a day its times may stand. */
const TIMETABLE_PIECES = 4;
const ANSWERING_SHARE = 0.45;
/** A preview line or a title may stand above the greeting. */
const TOP_PIECES = 3;
/** Longer than this many times the text above it, what follows a footer is the mail itself. */
const SMALL_PRINT_RATIO = 2;
/** Below a sign-off, an address or a number that nobody asked for is worth no more than this. */
const SIGNATURE_WORTH = 0.6;
/** A phone number or a link alone tells nothing that was not asked for. */
const CONTACT_WORTH = 0.2;
const LONGEST_NAME = 60;
const NAME =
  /^[A-Z][\w'’&-]*(?: (?:[a-z&]{1,3} )?[A-Z\d][\w'’&-]*){2,}$|^(?=.*[ァ-ー]{4})[^ぁ-ん。：:]+$/;
const SIGNATURE_MARK = /\n-- ?\n/;
const NUMBER = /[\d０-９]/;
const BLANK_LINE = /\n\s*\n/;
const YEAR = /\b(?:19|20)\d\d\b/g;

export interface Piece extends Span {
  hits: Hit[];
  /** Its most telling fact. */
  fact: Fact | null;
  factWorth: number;
  wordWorth: number;
  /** What it is worth for its shape and its place. */
  baseWorth: number;
  /** It has a fact that holds, a number, a label, or a word that the subject and sender lack. */
  tells: boolean;
  /** It has most of what the question says beyond the subject and sender. */
  answers: boolean;
  /** It says what the facts below it are about. */
  introduces: boolean;
  /** For a time without a day: the piece a little above that gives it. */
  day: Piece | null;
  index: number;
  isSignature: boolean;
}

/** Each of the question's words that the mail has, with its share of them all. */
function wordShares(hits: readonly Hit[], known: ReadonlySet<number>): Map<number, number> {
  const counts: number[] = [];
  for (const { key } of hits) counts[key] = (counts[key] ?? 0) + 1;
  // A word that stands in many lines does little to tell them apart.
  const worths = new Map(
    hits.map(({ key, worth }) => [
      key,
      worth * (known.has(key) ? WORTH.knownWord : 1 / Math.sqrt(counts[key]!)),
    ]),
  );
  const sum = [...worths.values()].reduce((all, worth) => all + worth, 0);
  // Known words alone do not add up to the whole.
  const total = hits.reduce(
    (most, { key, worth }) => Math.max(most, known.has(key) ? worth : 0),
    sum,
  );
  return new Map([...worths].map(([key, worth]) => [key, worth / (total || 1)]));
}

/** Without its greeting; null if it is only there to be polite, or says the subject again. */
function substanceOf(
  message: Message,
  piece: Span,
  facts: readonly Fact[],
  isNearTop: boolean,
): Span | null {
  const written = message.bodyText.slice(piece.start, piece.end);
  const greeting = isNearTop ? greetingLength(written, message.to) : 0;
  const start = Math.min(piece.start + greeting, facts[0]?.start ?? Infinity);
  const text = written.slice(start - piece.start);
  const isEmpty =
    (isNearTop && message.subject.includes(text)) ||
    (facts.length === 0 && !NUMBER.test(text) && isCourtesy(text, message.from.name));
  return isEmpty ? null : { start, end: piece.end };
}

function isName(text: string): boolean {
  return text.length <= LONGEST_NAME && NAME.test(text);
}

function shapeWorth(text: string, hasFact: boolean, { asksFor }: Focus): number {
  const clock = asksFor === 'day' && !hasFact ? WORTH.askedClock : WORTH.clock;
  const hasNumber = NUMBER.test(text);
  return (
    (!hasFact && hasNumber ? WORTH.number : 0) +
    (hasNumber && CLOCK.test(text) ? clock : 0) +
    (LABELLED.test(text) ? WORTH.labelled : 0) +
    (!hasFact && isName(text) ? WORTH.name : 0)
  );
}

/** Whether a text has a number of the shape asked for, which was not read as a fact. */
function mayAnswer(text: string, facts: readonly Fact[], { asksFor }: Focus): boolean {
  if (asksFor === 'day') return CLOCK.test(text);
  return (
    (asksFor === 'amount' || asksFor === 'code') &&
    facts.length === 0 &&
    NUMBER.test(text.replace(YEAR, ''))
  );
}

function dayAbove(pieces: readonly Piece[]): Piece | null {
  const days = pieces.slice(-TIMETABLE_PIECES).filter(({ fact }) => fact?.kind === 'day');
  return days[days.length - 1] ?? null;
}

function weighPieces(message: Message, focus: Focus, parts: Span[], allHits: Hit[]): Piece[] {
  const body = message.bodyText;
  const hits = inside(allHits, parts);
  const facts = inside(
    message.facts.filter(({ field }) => field === 'body'),
    parts,
  );
  const headHits = termHits(`${message.subject}\n${message.from.name}`, focus);
  const known = keysOfSameIdeas(headHits, focus);
  const shares = wordShares([...headHits, ...hits], known);
  const weigh = factWeigher(message, focus);
  const pieces: Piece[] = [];
  let opening: Span | undefined;
  let read = 0;
  let isSigned = false;
  let carried = 0;
  let lastInherited = 0;
  let heading: Span | undefined;

  const shareOf = (held: readonly Hit[]): number =>
    held.length === 0
      ? 0
      : [...new Set(held.map(({ key }) => key))].reduce(
          (sum, key) => sum + (shares.get(key) ?? 0),
          0,
        );

  function weighed(span: Span, own: Fact[], ownHits: Hit[]): Piece {
    const wordWorth = isSigned && own.length === 0 ? 0 : WORTH.words * shareOf(ownHits);
    const worths = own.map((fact, index) => weigh(fact, span.start, own[index + 1]));
    // Of a sentence's facts, the one that follows the question's words is meant.
    const leads = own.map(({ start }, index) => {
      const label = { start: own[index - 1]?.end ?? span.start, end: start };
      return worths[index]! > OLD_VALUE_WORTH
        ? worths[index]! + shareOf(within(ownHits, label))
        : 0;
    });
    const lead = leads.indexOf(Math.max(...leads));
    const fact = own[lead] ?? null;
    const factWorth = worths[lead] ?? 0;
    const isOld = factWorth === OLD_VALUE_WORTH;
    const text = body.slice(span.start, span.end);
    const shape = isOld ? 0 : shapeWorth(text, fact !== null, focus);
    const standsIn = !isOld && fact?.kind !== focus.asksFor && mayAnswer(text, own, focus);
    const last = pieces[pieces.length - 1];
    const startsParagraph = BLANK_LINE.test(body.slice(last?.end ?? span.start, span.start));
    if (last?.start !== heading?.start)
      carried *= startsParagraph ? WORTH.nextParagraph : WORTH.nextPiece;
    const isDetail =
      !isOld && (isSigned ? factWorth > SIGNATURE_WORTH : shape > 0 || factWorth > CONTACT_WORTH);
    const hasNewWords = ownHits.some(({ key }) => !known.has(key));
    const tells = isDetail || (!isOld && hasNewWords);
    const inherited = isDetail ? Math.max(0, carried - wordWorth) : 0;
    const baseWorth =
      shape +
      WORTH.first / (1 + pieces.length / 2) +
      inherited +
      (standsIn ? (WORTH.standIn * wordWorth) / WORTH.words : 0);
    const isSentence = SENTENCE.test(text);
    // In a timetable, an entry is about the day above it.
    if (!fact && !isSentence && last?.fact?.kind === 'day' && !startsParagraph)
      last.baseWorth += Math.max(0, WORTH.carried * wordWorth - lastInherited);
    lastInherited = inherited;
    // What has a value of its own heads nothing, but for the day of a timetable.
    const mayHead = !fact || (fact.kind === 'day' && !isSentence);
    if (mayHead && WORTH.carried * wordWorth > carried && !LABELLED.test(text)) {
      carried = WORTH.carried * wordWorth;
      heading = span;
    }
    return {
      start: span.start,
      end: span.end,
      hits: ownHits,
      fact,
      factWorth,
      wordWorth,
      baseWorth,
      tells,
      answers: wordWorth >= WORTH.words * ANSWERING_SHARE,
      introduces: !fact && (hasNewWords || (!focus.asksFor && isName(text))),
      day: !fact && shape > 0 && CLOCK.test(text) ? dayAbove(pieces) : null,
      index: pieces.length,
      isSignature: isSigned,
    };
  }

  for (const part of worthReading(
    parts,
    hits,
    facts.find(({ kind }) => kind === focus.asksFor),
  )) {
    const partFacts = within(facts, part);
    const partHits = within(hits, part);
    const wholes = piecesOf(body, part, partFacts);
    // A scrap after a footer is more of it, once the mail has had its say.
    const isSmallPrint =
      lengthOfAll(wholes) < SMALL_PRINT_RATIO * lengthOfAll(pieces) &&
      message.footers.some(({ end }) => end === part.start);
    for (const whole of wholes) {
      opening ??= whole;
      const last = pieces[pieces.length - 1];
      const own = within(partFacts, whole);
      const span = substanceOf(message, whole, own, read++ < TOP_PIECES);
      isSigned ||=
        !span &&
        pieces.some(({ fact }) => fact) &&
        isSignOff(body.slice(whole.start, whole.end), message.from.name);
      isSigned ||= last !== undefined && SIGNATURE_MARK.test(body.slice(last.end, whole.start));
      const ownHits = span ? within(partHits, span) : [];
      if (span && (!isSmallPrint || ownHits.length > 0)) pieces.push(weighed(span, own, ownHits));
    }
  }
  // A mail that only says thanks shows that.
  return pieces.length === 0 && opening ? [weighed(opening, [], within(hits, opening))] : pieces;
}

/**
 * The pieces of what the sender wrote, in order. Those of quoted text come too when the sender only
 * passes it on, or when nothing else shows why the mail was found.
 */
export function readPieces(
  message: Message,
  focus: Focus,
  hits: Hit[],
): { own: Piece[]; quoted: Piece[] } {
  const { bodyText, quoted, footers } = message;
  const whole = { start: 0, end: bodyText.length };
  const others = [...quoted, ...footers].sort((a, b) => a.start - b.start);
  const own = weighPieces(message, focus, without(whole, others), hits);
  if (quoted.length === 0) {
    return { own: own.length > 0 ? own : weighPieces(message, focus, footers, hits), quoted: [] };
  }
  const isEnough = isForward(message)
    ? own.some(({ fact }) => fact && fact.kind === (focus.asksFor ?? fact.kind))
    : own.some((piece) => piece.fact ?? piece.hits.length > 0) ||
      (own.length > 0 && inside(hits, quoted).length === 0);
  if (isEnough) return { own, quoted: [] };
  const { headers } = quotingOf(bodyText);
  const passedOn = quoted.flatMap((span) => without(span, headers));
  return { own, quoted: weighPieces(message, focus, passedOn, hits) };
}
