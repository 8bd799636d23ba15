import { isWithin } from '../../insight/passage';
import type { Span } from '../../model';
import { densestStretch, type Hit } from './closeness';

// Which parts of a body are read for a snippet.

/** A mail gives its news early. Further down, only what stands around a match is read. */
const OPENING_LENGTH = 1500;
const REACH = 300;

/** What is left of a span without some others, which are in order. */
export function without(span: Span, holes: readonly Span[]): Span[] {
  const parts: Span[] = [];
  let { start } = span;
  for (const hole of holes) {
    if (hole.start > start) parts.push({ start, end: Math.min(hole.start, span.end) });
    start = Math.max(start, hole.end);
    if (start >= span.end) return parts;
  }
  return [...parts, { start, end: span.end }];
}

export function inside<Inner extends Span>(
  spans: readonly Inner[],
  parts: readonly Span[],
): Inner[] {
  return spans.filter(({ start }) => isWithin(parts, start));
}

/** Of the parts of a text: their opening, and what is around the best match and the fact asked for. */
export function worthReading(parts: readonly Span[], hits: readonly Hit[], asked?: Span): Span[] {
  const from = parts[0]?.start ?? 0;
  const windows = [{ start: from, end: from + OPENING_LENGTH }];
  const anchors = [densestStretch(hits, REACH), asked].flatMap((anchor) => anchor ?? []);
  for (const { start, end } of anchors.sort((a, b) => a.start - b.start)) {
    const last = windows[windows.length - 1]!;
    if (start - REACH > last.end) windows.push({ start: start - REACH, end: end + REACH });
    else last.end = Math.max(last.end, end + REACH);
  }
  return windows.flatMap((window) =>
    parts
      .filter(({ start, end }) => end > window.start && start < window.end)
      .map(({ start, end }) => ({
        start: Math.max(start, window.start),
        end: Math.min(end, window.end),
      })),
  );
}
