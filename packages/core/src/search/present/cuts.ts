import { lengthOfAll } from '../../insight/passage';
import type { Span } from '../../model';
import { characterStart } from '../../text/characters';
import type { Focus } from '../search-result';
import { densestStretch } from './closeness';
import { factSpans, gainOf } from './gain';
import { within } from './hits';
import { SENTENCE } from './pieces';
import type { Piece } from './telling';
import { answersItself, valueIn } from './value';

// Which pieces a row has room for, in what order, and what of them is in bold.

export const GAP = ' … ';

/** Of the room, which is three lines. */
const TWO_LINES = 2 / 3;
/** Less of a piece than this share of the room says nothing. */
const LEAST_SHARE = 1 / 3;
/** A piece that is worth this share of the one before is worth shortening that one for. */
const RIVAL_SHARE = 0.6;
const MAX_PIECES = 6;
/** Below this a fact is an old value or a sideline, and is not put in bold. */
const BOLD_WORTH = 0.5;

/** As much of a piece as is shown. */
export interface Cut extends Span {
  piece: Piece;
}

const isMain = ({ piece }: Cut): boolean => piece.factWorth >= BOLD_WORTH;
const givesAnswer = (cut: Cut, { asksFor }: Focus): boolean =>
  isMain(cut) && (!asksFor || cut.piece.fact?.kind === asksFor);
const lengthOf = ({ start, end }: Span): number => end - start;
export const roomTakenBy = (cuts: readonly Cut[]): number =>
  lengthOfAll(cuts) + cuts.length * GAP.length;

/** What a piece is there for: its fact and its words if both fit, or else the one worth more. */
function coreOf(piece: Piece, room: number): Span {
  const around = (spans: Span[]): Span => ({
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  });
  const facts = within(factSpans(piece), piece);
  const words = densestStretch(piece.hits, room * TWO_LINES);
  if (!words) return facts.length > 0 ? around(facts) : { start: piece.start, end: piece.start };
  const both = around([...facts, words]);
  if (lengthOf(both) <= room) return both;
  return piece.factWorth >= BOLD_WORTH && facts.length > 0 ? around(facts) : words;
}

/** A piece, or `room` characters of it around its core, cut between words. */
function cutTo(body: string, piece: Piece, room: number): Cut {
  if (lengthOf(piece) <= room) return { start: piece.start, end: piece.end, piece };
  const core = coreOf(piece, room);
  const spare = Math.max(0, room - lengthOf(core) - 2);
  // What is spare goes before the core, as a label does, less a little for what follows it.
  const lead = spare - Math.min(piece.end - core.end, Math.floor(spare / 2));
  let start = Math.max(piece.start, core.start - lead);
  let end = Math.min(piece.end, start + lengthOf(core) + spare);
  if (start > piece.start) {
    const before = body.slice(start - 1, core.start);
    const edge = /[,;] |、/.exec(before.slice(0, lead / 2)) ?? /\s/.exec(before);
    start += edge ? edge.index + edge[0].length - 1 : 0;
  }
  // Half of an amount or a date would be a wrong one.
  if (end < piece.end) end -= /[\w,./:０-９，-]*$/.exec(body.slice(core.end, end))?.[0].length ?? 0;
  return { start: characterStart(body, start), end: characterStart(body, end), piece };
}

/** The best piece, and then those that tell most beside it. */
function ranked(pieces: readonly Piece[], focus: Focus): { piece: Piece; gain: number }[] {
  const order: { piece: Piece; gain: number }[] = [];
  for (let left = pieces; order.length < MAX_PIECES;) {
    const chosen = order.map(({ piece }) => piece);
    const gains = left.map((piece) => gainOf(piece, chosen, focus));
    const gain = Math.max(0, ...gains);
    const piece = left[gains.indexOf(gain)];
    if (!piece || gain === 0) break;
    order.push({ piece, gain });
    left = left.filter((other) => other !== piece && other.tells);
  }
  return order;
}

/** The most telling pieces that fit, the best first. Only the best and its rival are shortened. */
export function fill(body: string, pieces: readonly Piece[], focus: Focus, room: number): Cut[] {
  const [best, ...rest] = ranked(pieces, focus);
  if (!best) return [];
  const rival = rest[0] && rest[0].gain >= best.gain * RIVAL_SHARE ? rest[0].piece : null;
  const kept = rival ? Math.min(lengthOf(rival) + GAP.length, room * LEAST_SHARE) : 0;
  const cuts = [cutTo(body, best.piece, Math.floor(room - kept))];
  for (const { piece } of rest) {
    const left = room - roomTakenBy(cuts);
    if (lengthOf(piece) <= left || (piece === rival && left + GAP.length >= Math.floor(kept)))
      cuts.push(cutTo(body, piece, left));
  }
  // A short piece between two that are shown reads better than a gap.
  const isShown = (piece?: Piece): boolean => cuts.some((cut) => cut.piece === piece);
  pieces.forEach((piece, index) => {
    const isGap = !isShown(piece) && isShown(pieces[index - 1]) && isShown(pieces[index + 1]);
    if (isGap && lengthOf(piece) <= room - roomTakenBy(cuts)) cuts.push(cutTo(body, piece, room));
  });
  return cuts;
}

/** A row with room to spare reads on from where it ends. */
export function readingOn(
  body: string,
  cuts: Cut[],
  pieces: readonly Piece[],
  room: number,
): Cut[] {
  const all = [...cuts];
  for (let last = all[all.length - 1]; last && last.end === last.piece.end;) {
    const left = room - roomTakenBy(all);
    const next = pieces[pieces.indexOf(last.piece) + 1];
    if (
      !next ||
      next.isSignature ||
      left < room * LEAST_SHARE ||
      all.some(({ piece }) => piece === next)
    )
      break;
    last = { ...cutTo(body, { ...next, fact: null, hits: [] }, left), piece: next };
    all.push(last);
  }
  return all;
}

/**
 * The best piece leads, and the mail goes on from it. Only what introduces it stands in front, and
 * never so much as to push it off a row of two lines.
 */
export function arranged(
  body: string,
  [best, ...others]: Cut[],
  focus: Focus,
  room: number,
): Cut[] {
  if (!best) return [];
  // The row's fact comes next, if the best piece has none.
  const isComplete = givesAnswer(best, focus) || answersItself(body, best.piece, focus);
  const next = isComplete ? [] : others.filter((cut) => givesAnswer(cut, focus)).slice(0, 1);
  const rest = others.filter((cut) => !next.includes(cut));
  const isProse = ({ piece }: Cut): boolean => SENTENCE.test(body.charAt(piece.end - 1));
  const leadsIn = (cut: Cut): boolean =>
    cut.piece.index === best.piece.index - 1 && isProse(cut) && isProse(best) && !focus.asksFor;
  const introduces = (cut: Cut): boolean =>
    cut.start < best.start &&
    (cut.piece.introduces || leadsIn(cut)) &&
    (!best.piece.answers || cut.piece.answers);
  let ahead = room * TWO_LINES - (coreOf(best.piece, room).end - best.start) - roomTakenBy(next);
  const front = rest.filter((cut) => introduces(cut) && (ahead -= lengthOf(cut) + GAP.length) >= 0);
  const behind = rest.filter((cut) => !front.includes(cut));
  const above = behind.filter(({ start }) => start < best.start);
  // A time that is moved down without its day would read as another day's.
  const keepsItsDay = ({ piece: { day } }: Cut): boolean =>
    !day || above.some(({ piece }) => piece === day);
  return [
    front,
    [best, ...next],
    behind.filter(({ start }) => start > best.start),
    above.filter(keepsItsDay),
  ].flatMap((cuts) => cuts.sort((a, b) => a.start - b.start));
}

/** What is in bold: the answer if the best piece has one, and else the row's main fact. */
export function boldOf(body: string, cuts: readonly Cut[], focus: Focus): Span[] {
  const [best] = cuts;
  const value =
    best?.piece.answers && !givesAnswer(best, focus) && valueIn(body, best.piece, focus.asksFor);
  if (value) return [value];
  // Beside a line with its own numbers, another's fact in bold would pass for the answer.
  const candidates = best && answersItself(body, best.piece, focus) ? [best] : cuts;
  const main = candidates.find((cut) => givesAnswer(cut, focus)) ?? candidates.find(isMain);
  return main ? factSpans(main.piece) : [];
}
