import type { Span } from '../../model';

export interface Hit extends Span {
  /** Hits with the same key count once in a stretch. */
  key: number;
  worth: number;
}

export interface Stretch extends Span {
  worth: number;
}

/** The first stretch of at most `length` whose different hits are worth most. Hits are in order. */
export function densestStretch(hits: readonly Hit[], length: number): Stretch | null {
  let best: Stretch | null = null;
  const inside: number[] = [];
  const counted: number[] = [];
  let worth = 0;
  let first = 0;
  for (let last = 0; last < hits.length; last++) {
    const hit = hits[last]!;
    for (; first < last && hit.end - hits[first]!.start > length; first++) {
      const { key } = hits[first]!;
      if (--inside[key]! === 0) worth -= counted[key]!;
    }
    if (inside[hit.key]) inside[hit.key]!++;
    else {
      inside[hit.key] = 1;
      counted[hit.key] = hit.worth;
      worth += hit.worth;
    }
    // The margin keeps rounding in the running sum from passing for a gain.
    if (!best || worth > best.worth + 1e-9)
      best = { start: hits[first]!.start, end: hit.end, worth };
  }
  return best;
}
