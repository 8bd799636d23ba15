import type { Span } from '../model';
import { lineAround } from './lines';
import { attributionAbove, replyHeaders } from './reply-headers';
import { holdsAt } from './sticky';

export interface Quoting {
  /** Quoted and forwarded text with its headers; in order, and never overlapping. */
  quoted: Span[];
  /** "On … wrote:" lines and From/Sent/Subject blocks, in order. */
  headers: Span[];
}

// Mail servers put a ">" before any line that starts with "From ".
const MARK = /[>＞](?<=(?:^|\n)[ \t]{0,4}.)(?!From [a-z])/g;
const UNMARKED_LINE = /\n(?![ \t]{0,4}[>＞])/g;
const MARKED_TEXT_AHEAD = /\s{0,12}[>＞]/y;

/** Runs of lines that start with ">". */
function markedRuns(body: string): Span[] {
  const runs: Span[] = [];
  MARK.lastIndex = 0;
  for (let mark = MARK.exec(body); mark; mark = MARK.exec(body)) {
    UNMARKED_LINE.lastIndex = mark.index;
    const end = UNMARKED_LINE.exec(body)?.index ?? body.length;
    runs.push({ start: lineAround(body, mark.index).start, end });
    MARK.lastIndex = end;
  }
  return runs;
}

function union(body: string, spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    const last = joined[joined.length - 1];
    if (last && body.slice(last.end, start).trim() === '') last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

export function quotingOf(body: string): Quoting {
  const headers = replyHeaders(body);
  const runs = markedRuns(body);
  const attributions = runs.flatMap((run) => attributionAbove(body, run) ?? []);
  const spans = [...runs, ...attributions];
  for (const { start, end, isCertain } of headers) {
    const isMarked =
      holdsAt(MARKED_TEXT_AHEAD, body, end) || holdsAt(MARKED_TEXT_AHEAD, body, start);
    if (isMarked) spans.push({ start, end });
    else if (isCertain) {
      // Without marks, nothing shows where the older mail ends.
      spans.push({ start, end: body.length });
      break;
    }
  }
  return { quoted: union(body, spans), headers: union(body, [...headers, ...attributions]) };
}
