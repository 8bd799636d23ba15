import type { DayFact, DayRange, Fact, Message, Span } from '../../model';
import { locateInFileName, locatorOf } from '../../text/locate';
import { foldWithOffsets } from '../../text/offsets';
import type { Focus, Highlight } from '../search-result';
import type { Hit } from './closeness';

/** Nobody steps through more, and each costs the screen a text node. */
export const MAX_HITS_PER_TERM = 500;
const SNIPPET_HITS = 40;
const LONG_BODY = 20_000;
const DATE_KEY = 0;
const DATE_WORTH = 5;

export function inOrder(hits: Hit[]): Hit[] {
  return hits.sort((a, b) => a.start - b.start || b.end - a.end);
}

function hitsOf({ terms }: Focus, spansOf: (term: string) => Span[]): Hit[] {
  const hits: Hit[] = [];
  terms.forEach(({ term, weight }, index) => {
    for (const { start, end } of spansOf(term))
      hits.push({ start, end, key: index + 1, worth: weight });
  });
  return inOrder(hits);
}

/** Where the focus's terms stand in a text, in order. */
export function termHits(text: string, focus: Focus, limit = MAX_HITS_PER_TERM): Hit[] {
  if (focus.terms.length === 0) return [];
  const { folded, unfold } = foldWithOffsets(text);
  const locate = locatorOf(folded);
  return hitsOf(focus, (term) => locate(term, limit).map(unfold));
}

/** The keys of the hits' terms, and of the other terms for the same words of the question. */
export function keysOfSameIdeas(hits: readonly Hit[], { terms }: Focus): Set<number> {
  const ideas = terms.map(({ term, idea }) => idea ?? term);
  const held = new Set(hits.map(({ key }) => ideas[key - 1]));
  return new Set(ideas.flatMap((idea, index) => (held.has(idea) ? index + 1 : [])));
}

/**
 * Some of a body's hits, enough to choose a snippet. Folding a long text in another script takes
 * several times as long as the rest, and is left out where the weightiest term shows without it.
 */
export function snippetHits(message: Message, focus: Focus): Hit[] {
  const body = message.bodyText;
  const lower = body.length > LONG_BODY ? body.toLowerCase() : '';
  const locate = locatorOf(lower);
  const plain =
    lower.length === body.length ? hitsOf(focus, (term) => locate(term, SNIPPET_HITS)) : [];
  const top = Math.max(...focus.terms.map(({ weight }) => weight));
  const terms = plain.some(({ worth }) => worth === top)
    ? plain
    : termHits(body, focus, SNIPPET_HITS);
  return focus.range ? inOrder([...terms, ...dateHits(message, 'body', focus.range)]) : terms;
}

export function fileNameHits(name: string, focus: Focus): Hit[] {
  return hitsOf(focus, (term) => locateInFileName(name, term));
}

export function fallsIn({ from, to }: DayFact, range: DayRange): boolean {
  return from <= range.to && to >= range.from;
}

/** The days of a field: those in the range, or all of them without one. */
export function dateHits({ facts }: Message, field: Fact['field'], range: DayRange | null): Hit[] {
  return facts
    .filter(
      (fact) => fact.kind === 'day' && fact.field === field && (!range || fallsIn(fact, range)),
    )
    .map(({ start, end }) => ({ start, end, key: DATE_KEY, worth: range ? DATE_WORTH : 0 }));
}

/** The terms of the subject or the body, and its days in the question's range. */
export function focusHits(message: Message, field: Fact['field'], focus: Focus): Hit[] {
  const text = field === 'body' ? message.bodyText : message.subject;
  const dates = focus.range ? dateHits(message, field, focus.range) : [];
  return inOrder([...termHits(text, focus), ...dates]);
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
  const { start, end } = outer;
  const inner: Inner[] = [];
  for (let at = 0, { length } = spans; at < length; at++) {
    const span = spans[at]!;
    if (span.start >= start && span.end <= end) inner.push(span);
  }
  return inner;
}
