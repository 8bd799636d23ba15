import type { Fact, Span } from '../../model';
import type { Focus } from '../search-result';
import { within } from './hits';
import type { Piece } from './telling';

const WORTH = {
  /** The share left to a kind of fact, or a word, that the row shows already. */
  repeat: 0.35,
  /** Of the kind asked for, the row may not have the one that is meant. */
  askedRepeat: 0.6,
  /** Holding the time of a day that the row shows, or the day of its time. */
  timeOfDay: 1,
  /** Standing next to a piece that the row shows, so that the two read as one. */
  neighbour: 0.15,
};

/** A day is shown with its time. */
export function factSpans({ fact }: Piece): Span[] {
  if (!fact) return [];
  const time = fact.kind === 'day' ? fact.timeSpan : null;
  return time ? [fact, time].sort((a, b) => a.start - b.start) : [fact];
}

/** What a piece would add to those that a row has. */
export function gainOf(piece: Piece, chosen: readonly Piece[], { asksFor }: Focus): number {
  const { fact, hits } = piece;
  const isShown = (other: Fact | null): boolean =>
    fact?.kind !== 'day' && other?.kind !== 'day' && fact !== null && fact.value === other?.value;
  if (chosen.some((other) => isShown(other.fact))) return 0;
  const hasKind = chosen.some((other) => other.fact?.kind === fact?.kind);
  const hasWords = hits.every(({ key }) =>
    chosen.some((other) => other.hits.some((hit) => hit.key === key)),
  );
  const repeat = fact?.kind === asksFor ? WORTH.askedRepeat : WORTH.repeat;
  const lacksTime = (day: Piece): boolean => !chosen.some((other) => other.day === day);
  const givesTime = chosen.some(
    (other) =>
      within(factSpans(other), piece).length > 0 ||
      other.day === piece ||
      (other === piece.day && lacksTime(other)),
  );
  const isNeighbour = chosen.some(({ index }) => Math.abs(index - piece.index) === 1);
  return (
    piece.baseWorth +
    (givesTime ? WORTH.timeOfDay : 0) +
    (isNeighbour ? WORTH.neighbour : 0) +
    piece.factWorth * (hasKind ? repeat : 1) +
    piece.wordWorth * (hasWords ? WORTH.repeat : 1)
  );
}
