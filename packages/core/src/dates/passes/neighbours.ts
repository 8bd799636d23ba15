import type { Reading } from '../reading';

/** No joining word is longer. */
const MAX_GAP = 16;

/** Replaces two readings that stand close together with what `merge` makes of them, if anything. */
export function mergeNeighbours(
  readings: Reading[],
  merge: (first: Reading, second: Reading) => Reading | null,
  maxGap = MAX_GAP,
): Reading[] {
  const merged: Reading[] = [];
  for (const reading of readings) {
    const last = merged[merged.length - 1];
    const both = last && reading.start - last.end <= maxGap ? merge(last, reading) : null;
    if (both) merged[merged.length - 1] = both;
    else merged.push(reading);
  }
  return merged;
}
