import type { Message, Span } from '../../model';
import { hasUnspaced } from '../../text/scripts';
import type { Focus, Snippet } from '../search-result';
import { arranged, boldOf, fill, GAP, readingOn, roomTakenBy, type Cut } from './cuts';
import { highlightsOf, snippetHits, within } from './hits';
import { readPieces } from './telling';

/** About what three lines of a row show. Most rows have two. */
const ROOM = { spaced: 120, unspaced: 60 };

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
