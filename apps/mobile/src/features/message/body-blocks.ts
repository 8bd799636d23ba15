import type { Span } from '@mailsearch/core';

/** Lines are gathered up to these sizes: small enough to scroll to a match inside a block. */
const BLOCK_LENGTH = 400;
const BLOCK_LINES = 8;
/** A longer line is broken, since laying out 256 KB of text at once would freeze a phone. */
const LONGEST_BLOCK = 2000;
/** How far back such a break looks for the end of a word or a sentence. */
const BREAK_REACH = 200;

/** Cuts a body into the items of a list. The line break between two blocks is in neither. */
export function bodyBlocks(body: string, from = 0): Span[] {
  const blocks: Span[] = [];
  let open: Span | null = null;
  let lines = 0;
  for (let start = from; start < body.length;) {
    const lineBreak = body.indexOf('\n', start);
    const end = lineBreak < 0 ? body.length : lineBreak;
    if (open && lines < BLOCK_LINES && end - open.start <= BLOCK_LENGTH) {
      open.end = end;
      lines++;
    } else {
      while (end - start > LONGEST_BLOCK) {
        const cut = breakBefore(body, start + LONGEST_BLOCK);
        blocks.push({ start, end: cut });
        start = cut;
      }
      open = { start, end };
      blocks.push(open);
      lines = 1;
    }
    start = end + 1;
  }
  return blocks;
}

/** Further down than this, a place is out of view on any screen that shows the subject. */
const FAR_DOWN = 2500;
/** The most that is shown above such a place, which leaves it in view on the smallest screen. */
const LEAD = { lines: 4, length: 240, inLongLine: 40 };

/**
 * The blocks of a body that opens at `offset`. Far down, one of them starts just above it, and is
 * `first`: a list that is drawn from there need not draw its top and scroll.
 */
export function blocksOpeningAt(body: string, offset: number): { blocks: Span[]; first?: number } {
  if (offset < FAR_DOWN || offset >= body.length) return { blocks: bodyBlocks(body) };
  const reach = offset - LEAD.length;
  const lines = body.slice(reach, offset).split('\n').slice(1).slice(-LEAD.lines);
  const start =
    lines.length > 0
      ? offset - lines.join('\n').length
      : breakBefore(body, offset - LEAD.inLongLine);
  const above = bodyBlocks(body.slice(0, start));
  return { blocks: [...above, ...bodyBlocks(body, start)], first: above.length };
}

function breakBefore(body: string, limit: number): number {
  const tail = body.slice(limit - BREAK_REACH, limit);
  const gap = Math.max(tail.lastIndexOf(' '), tail.lastIndexOf('。'));
  if (gap >= 0) return limit - BREAK_REACH + gap + 1;
  const splitsCharacter = (body.codePointAt(limit - 1) ?? 0) > 0xffff;
  return splitsCharacter ? limit - 1 : limit;
}

/** A line break takes up about half a row, which is this many characters. */
const LINE_BREAK_WIDTH = 20;

/** Roughly how far down its block an offset is drawn, from 0 to 1. */
export function depthIn(body: string, block: Span, offset: number): number {
  const extent = (end: number): number =>
    end - block.start + LINE_BREAK_WIDTH * (body.slice(block.start, end).split('\n').length - 1);
  return Math.max(0, extent(Math.min(offset, block.end))) / (extent(block.end) + 1);
}
