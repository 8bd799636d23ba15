import type { Message, Span } from '../../model';
import { characterStart } from '../../text/characters';
import { densestStretch } from './closeness';
import { focusHits, termHits } from './hits';
import type { Focus } from '../search-result';

const GAP = '\n…\n';
const MAX_PIECES = 3;

/** `length` characters around a stretch, from the start of its line, sentence or word if near. */
function widen(text: string, stretch: Span, length: number, maxLead: number): Span {
  const lead = Math.max(0, Math.min(maxLead, length - (stretch.end - stretch.start)));
  const earliest = Math.max(0, stretch.start - lead);
  const before = text.slice(earliest, stretch.start);
  const cut =
    earliest === 0 ? null : (/\n/.exec(before) ?? /[.!?] |。/.exec(before) ?? /[ 、]/.exec(before));
  const start = characterStart(text, cut ? earliest + cut.index + cut[0].length : earliest);
  return { start, end: characterStart(text, Math.min(text.length, start + length)) };
}

function endOfLastWord(text: string, start: number, length: number): number {
  if (start + length >= text.length) return text.length;
  // Half of an amount or a date would be a wrong one.
  const unfinished = /[\w,./:-]{1,24}$/.exec(text.slice(start + (length >> 1), start + length));
  return characterStart(text, start + length - (unfinished?.[0].length ?? 0));
}

/** From the first to the last match of the stretch where they are densest. */
export function bestPassage(body: string, focus: Focus, maxLength: number): Span | null {
  const stretch = densestStretch(termHits(body, focus), maxLength);
  return stretch && { start: stretch.start, end: stretch.end };
}

/** At most `maxLength` characters of a body: the passages around its best matches, in order. */
export function excerpt(message: Message, focus: Focus, maxLength: number): string {
  const body = message.bodyText;
  if (body.length <= maxLength) return body;
  let hits = focusHits(message, 'body', focus);
  const stretches: Span[] = [];
  const reach = Math.floor(maxLength / MAX_PIECES / 2);
  while (stretches.length < MAX_PIECES) {
    const stretch = densestStretch(hits, reach);
    if (!stretch) break;
    stretches.push(stretch);
    hits = hits.filter(({ start }) => Math.abs(start - stretch.start) > reach);
  }
  if (stretches.length === 0) stretches.push({ start: 0, end: 0 });

  const length = Math.floor((maxLength + GAP.length) / stretches.length) - GAP.length;
  let text = '';
  let reached = 0;
  for (const stretch of stretches.sort((a, b) => a.start - b.start)) {
    const lead = Math.max(length / 3, stretch.start + length - body.length);
    const start = Math.max(reached, widen(body, stretch, length, Math.floor(lead)).start);
    const end = endOfLastWord(body, start, length);
    text += (text && start > reached ? GAP : '') + body.slice(start, end);
    reached = end;
  }
  return text;
}
