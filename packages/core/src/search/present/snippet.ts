import type { Message, Span } from '../../model';
import { characterStart } from '../../text/characters';
import { hasUnspaced } from '../../text/scripts';
import type { Focus, Snippet } from '../search-result';
import { densestStretch } from './closeness';
import { highlightsOf, lengthOfAll, snippetHits, within } from './hits';
import { SENTENCE } from './pieces';
import { factSpans, gainOf, readPieces, type Piece } from './telling';
import { answersItself, valueIn } from './value';

export const GAP = ' … ';

/** About what three lines of a row show. Most rows have two. */
const ROOM = { spaced: 120, unspaced: 60 };
const TWO_LINES = 2 / 3;
/** Less of a piece than this share of the room says nothing. */
const LEAST_SHARE = 1 / 3;
/** A piece that is worth this share of the one before is worth shortening that one for. */
const RIVAL_SHARE = 0.6;
const MAX_PIECES = 6;
/** Below this a fact is an old value or a sideline, and is not put in bold. */
const BOLD_WORTH = 0.5;

/** As much of a piece as is shown. */
interface Cut extends Span {
  piece: Piece;
}

const isMain = ({ piece }: Cut): boolean => piece.factWorth >= BOLD_WORTH;
const givesAnswer = (cut: Cut, { asksFor }: Focus): boolean =>
  isMain(cut) && (!asksFor || cut.piece.fact?.kind === asksFor);
const lengthOf = ({ start, end }: Span): number => end - start;
const roomTakenBy = (cuts: readonly Cut[]): number => lengthOfAll(cuts) + cuts.length * GAP.length;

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
function fill(body: string, pieces: readonly Piece[], focus: Focus, room: number): Cut[] {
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
function readingOn(body: string, cuts: Cut[], pieces: readonly Piece[], room: number): Cut[] {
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
function arranged(body: string, [best, ...others]: Cut[], focus: Focus, room: number): Cut[] {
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
function boldOf(body: string, cuts: readonly Cut[], focus: Focus): Span[] {
  const [best] = cuts;
  const value =
    best?.piece.answers && !givesAnswer(best, focus) && valueIn(body, best.piece, focus.asksFor);
  if (value) return [value];
  // Beside a line with its own numbers, another's fact in bold would pass for the answer.
  const candidates = best && answersItself(body, best.piece, focus) ? [best] : cuts;
  const main = candidates.find((cut) => givesAnswer(cut, focus)) ?? candidates.find(isMain);
  return main ? factSpans(main.piece) : [];
}

/** A Japanese line that was wrapped, being long or ending in a comma, is joined with no space. */
const LINE_END =
  /\n(?<=(?:[^\n]{15}[\u3001-\u9fff]|[、。])\n)(?=[\u3001-\u9fff])|(\s*\n[\s>＞]*|\s+)/g;

function oneLine(text: string): string {
  return text.replace(LINE_END, (_, gap) => (gap ? ' ' : ''));
}

function jointBetween(body: string, before: Cut | undefined, cut: Cut): string {
  if (!before) return cut.start > cut.piece.start ? '…' : '';
  const follows =
    cut.start >= before.end && !/[^\s>＞■・●*-]/.test(body.slice(before.end, cut.start));
  if (!follows) return GAP;
  const last = body.charAt(before.end - 1);
  return /[。！？]/.test(last) ? '' : /[.!?:,]/.test(last) ? ' ' : ' · ';
}

function append(snippet: Snippet, body: string, cut: Cut, bold: readonly Span[]): void {
  const from = snippet.text.length;
  const moved = <Moved extends Span>(span: Moved): Moved => ({
    ...span,
    start: from + oneLine(body.slice(cut.start, span.start + 1)).length - 1,
    end: from + oneLine(body.slice(cut.start, span.end)).length,
  });
  snippet.text += oneLine(body.slice(cut.start, cut.end)).trimEnd();
  snippet.highlights.push(...highlightsOf(within(cut.piece.hits, cut)).map(moved));
  for (const { start, end } of within(bold, cut).map(moved)) {
    if (start >= (snippet.facts[snippet.facts.length - 1]?.end ?? 0))
      snippet.facts.push({ start, end });
  }
}

interface Quotation {
  snippet: Snippet;
  /** The best piece, unless nothing sets it apart. */
  lead: Span | null;
  /** Where the text in bold starts in the body. */
  factStart: number | null;
}

/**
 * What a row shows of a body: the piece that best answers the question, or else holds the mail's
 * main fact, and as many more as fit.
 */
export function snippetOf(message: Message, focus: Focus): Quotation {
  const body = message.bodyText;
  const { own, quoted } = readPieces(message, focus, snippetHits(message, focus));
  const [first] = own.length > 0 ? own : quoted;
  const room =
    first && hasUnspaced(body.slice(first.start, first.end)) ? ROOM.unspaced : ROOM.spaced;
  const ownCuts = fill(body, own, focus, quoted.length > 0 ? room / 2 : room);
  const left = room - roomTakenBy(ownCuts);
  const quotedCuts = fill(body, quoted, focus, left);
  const chosen = [
    ...arranged(body, ownCuts, focus, room),
    ...arranged(body, quotedCuts, focus, left),
  ];
  const cuts = readingOn(body, chosen, quotedCuts.length > 0 ? quoted : own, room);
  const [best] = quotedCuts.length > 0 ? quotedCuts : ownCuts;

  const snippet: Snippet = { text: '', highlights: [], facts: [] };
  const bold = boldOf(body, [...ownCuts, ...quotedCuts], focus);
  cuts.forEach((cut, index) => {
    snippet.text += jointBetween(body, cuts[index - 1], cut);
    // Another's words must not pass for the sender's.
    if (index > 0 && index === ownCuts.length && quotedCuts.length > 0) snippet.text += '> ';
    append(snippet, body, cut, bold);
  });
  const last = cuts[cuts.length - 1];
  if (last && last.end < last.piece.end) snippet.text += '…';
  const standsOut = best && (best.piece.fact !== null || best.piece.hits.length > 0);
  return {
    snippet,
    lead: standsOut ? { start: best.start, end: best.end } : null,
    factStart: bold[0]?.start ?? null,
  };
}
