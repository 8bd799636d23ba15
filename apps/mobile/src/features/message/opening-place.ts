import type { Span } from '@mailsearch/core';
import { firstSpanAfter } from '@/shared/text-runs';

export interface Place {
  /** Where in the body to look; null is the top of the message. */
  offset: number | null;
  /** The index of the highlight there, if there is one. */
  match: number | null;
}

/** A message opens at a passage, and stands on the first match in it. Without one, at its top. */
export function openingPlace(matches: readonly Span[], passage: Span | null): Place {
  if (!passage) return { offset: null, match: null };
  const match = firstSpanAfter(matches, passage.start);
  const inside = (matches[match]?.start ?? Infinity) < passage.end;
  return { offset: passage.start, match: inside ? match : null };
}

/** The match before or after a place, going round at the ends. */
export function stepFrom(
  matches: readonly Span[],
  { offset, match }: Place,
  direction: 1 | -1,
): Place {
  const following = firstSpanAfter(matches, offset ?? 0);
  const target = match === null ? following + Math.min(direction, 0) : match + direction;
  const index = (target + matches.length) % matches.length;
  return { offset: matches[index]?.start ?? null, match: index };
}
