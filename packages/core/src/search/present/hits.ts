import { findDates } from '../../dates/find-dates';
import type { DayRange, Message, Span } from '../../model';
import { lineAfter, lineAround } from '../../text/lines';
import { locate } from '../../text/locate';
import { foldWithOffsets } from '../../text/offsets';
import type { Hit } from './closeness';
import type { Focus, Highlight } from '../search-result';

/** Nobody steps through more, and each costs the screen a text node. */
const MAX_HITS_PER_TERM = 500;
const DATE_KEY = 0;
const DATE_WORTH = 5;

export function inOrder(hits: Hit[]): Hit[] {
  return hits.sort((a, b) => a.start - b.start || b.end - a.end);
}

/** Where the focus's terms stand in a text, in order. */
export function termHits(text: string, focus: Focus, limit = MAX_HITS_PER_TERM): Hit[] {
  if (focus.terms.length === 0) return [];
  const { folded, unfold } = foldWithOffsets(text);
  return inOrder(
    focus.terms.flatMap(({ term, weight }, index) =>
      locate(folded, term, limit).map((span) => {
        const { start, end } = unfold(span);
        return { start, end, key: index + 1, worth: weight };
      }),
    ),
  );
}

/** The dates of a body: those in the range, or all of them without one. */
export function dateHits(
  { bodyText, receivedAt, extractedDates }: Message,
  range: DayRange | null,
): Hit[] {
  const offsets = extractedDates
    .filter(({ date }) => !range || (date >= range.from && date <= range.to))
    .map(({ offset }) => offset);
  if (offsets.length === 0) return [];
  // Only where a date starts is stored, so its lines are read again to learn where it ends.
  const shift = lineAround(bodyText, Math.min(...offsets)).start;
  const lastLine = lineAround(bodyText, Math.max(...offsets));
  const lines = bodyText.slice(shift, (lineAfter(bodyText, lastLine) ?? lastLine).end);
  return findDates(lines, new Date(receivedAt))
    .filter(({ start }) => offsets.includes(shift + start))
    .map(({ start, end }) => ({
      start: shift + start,
      end: shift + end,
      key: DATE_KEY,
      worth: range ? DATE_WORTH : 0,
    }));
}

/** Joins hits that touch, as the pairs of a Japanese word do. */
export function highlightsOf(hits: readonly Hit[]): Highlight[] {
  const highlights: Highlight[] = [];
  for (const { start, end, key } of hits) {
    const kind = key === DATE_KEY ? 'date' : 'term';
    const last = highlights[highlights.length - 1];
    if (last && (start < last.end || (start === last.end && kind === last.kind))) {
      last.end = Math.max(last.end, end);
      if (kind === 'date') last.kind = kind;
    } else highlights.push({ start, end, kind });
  }
  return highlights;
}

export function within<Inner extends Span>(spans: readonly Inner[], outer: Span): Inner[] {
  return spans.filter(({ start, end }) => start >= outer.start && end <= outer.end);
}
