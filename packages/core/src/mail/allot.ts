import type { SectionRequest } from './mime-part';

/** A section, and the most bytes that it can hold. */
export interface SizedSection {
  section: string;
  size: number;
}

const SIZE_STEP = 65_536;

/**
 * Shares out `budget` in order. Where there is room, sizes are rounded up: messages that ask alike
 * share one FETCH command, and a server that only estimates sizes loses no text.
 */
export function allot(sections: SizedSection[], budget: number): SectionRequest[] {
  const rounded = sections.map(({ section, size }) => ({
    section,
    maxBytes: Math.ceil(size / SIZE_STEP) * SIZE_STEP,
  }));
  if (rounded.reduce((sum, { maxBytes }) => sum + maxBytes, 0) <= budget) return rounded;

  const exact: SectionRequest[] = [];
  let left = budget;
  for (const { section, size } of sections) {
    if (left <= 0) break;
    exact.push({ section, maxBytes: Math.min(size, left) });
    left -= size;
  }
  return exact;
}
