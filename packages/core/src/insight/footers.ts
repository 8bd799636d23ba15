import type { Span } from '../model';
import { lineAround } from '../text/lines';
import type { Cue } from './cues/find-cues';
import { overlaps, sentenceAround, type Passage } from './passage';

/** A phone number, a street number, a day or a sum: people ask for these, wherever they stand. */
const FIGURE = /\d/;
const LINKS = /(?:https?:\/\/|www\.)\S+/g;
const ADDRESSES = new RegExp(`${LINKS.source}|\\S{1,64}@\\S+`, 'g');
const LONGEST_LINK_LABEL = 32;
const LONGEST_LINK_ROW = 600;
/** What may lie between two pieces of boilerplate, or after the last, and be part of it. */
const LONGEST_FILLING = 400;
const LINK_LINES = /(?:\s{1,4}[<(]?https?:\/\/\S+[ \t]*(?=\n|$))+/y;
/** "Do not reply" and "view in browser" often stand above a mail's content. */
const SHORTEST_CONTENT = 60;

/** Looking for a mail address reads each word again from each of its letters. */
const withoutAddresses = (plain: string): string =>
  plain.replace(plain.includes('@') ? ADDRESSES : LINKS, '|');

const hasFigure = (plain: string): boolean =>
  FIGURE.test(plain) && FIGURE.test(withoutAddresses(plain));

/** "Privacy policy | Contact us", or a link's label alone on its line. */
function linkRowAround(plain: string, cue: Cue): Span | null {
  const line = lineAround(plain, cue.start);
  if (line.end - line.start > LONGEST_LINK_ROW) return null;
  const text = plain.slice(line.start, line.end);
  if (/^\W*copyright\W+(?:c\W+)?\d{4}/.test(text)) return line;
  const labels = withoutAddresses(text).split(/[|·•/]| - | {2}/);
  const isLabel = (label: string): boolean =>
    label.trim().length <= LONGEST_LINK_LABEL && !/\d|[a-z][.?!] *$|。/.test(label);
  const isRow = labels.length > 1 || text.trim().length <= cue.phrase.length + 4;
  return isRow && labels.every(isLabel) ? line : null;
}

const isFooterCue = ({ kind }: Cue): boolean =>
  kind === 'boilerplate' || kind === 'optOut' || kind === 'footerLink';

function boilerplateOf({ text, plain, cues }: Passage): Span[] {
  const spans: Span[] = [];
  let reached = 0;
  for (const cue of cues.filter(isFooterCue)) {
    if (cue.start < reached) continue;
    const span =
      cue.kind === 'footerLink'
        ? linkRowAround(plain, cue)
        : sentenceAround(text, cue.start, reached);
    if (!span) continue;
    LINK_LINES.lastIndex = span.end;
    const end = LINK_LINES.test(plain) ? LINK_LINES.lastIndex : span.end;
    spans.push({ start: Math.max(span.start, reached), end });
    reached = end;
  }
  if (plain.includes('©', reached)) {
    const sign = plain.lastIndexOf('©');
    spans.push({
      start: Math.max(reached, lineAround(plain, sign).start, sign - 12),
      end: sentenceAround(text, sign).end,
    });
  }
  return spans;
}

/** Boilerplate, in order. It never overlaps quoted text, and depends on nothing but the body. */
export function footersOf(body: Passage, quoted: Span[]): Span[] {
  const { plain } = body;
  const footers: Span[] = [];
  let content = 0;
  const fills = (start: number, end: number): boolean => {
    if (end - start > LONGEST_FILLING) return false;
    const between = plain.slice(start, end);
    if (between.trim() === '') return true;
    const isOneParagraph = !between.includes('\n\n');
    return (
      content >= SHORTEST_CONTENT &&
      !hasFigure(between) &&
      (isOneParagraph || !/[.。?!]\s/.test(between))
    );
  };

  for (const span of boilerplateOf(body)) {
    if (overlaps(quoted, span.start, span.end)) continue;
    const last = footers[footers.length - 1];
    if (last && fills(last.end, span.start) && !overlaps(quoted, last.end, span.start)) {
      last.end = span.end;
    } else {
      content += span.start - (last?.end ?? 0);
      footers.push(span);
    }
  }
  const last = footers[footers.length - 1];
  if (last) {
    const { end } = lineAround(plain, last.end);
    if (end > last.end && fills(last.end, end)) last.end = end;
  }
  return footers;
}
