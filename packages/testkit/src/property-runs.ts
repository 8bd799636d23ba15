interface PropertyRuns {
  numRuns: number;
  seed?: number;
  interruptAfterTimeLimit?: number;
}

/** fast-check's settings: seeded and quick, or new inputs for `FUZZ_SECONDS` if that is set. */
export function propertyRuns(numRuns: number): PropertyRuns {
  const seconds = Number(process.env.FUZZ_SECONDS);
  return seconds ? { numRuns: 1e9, interruptAfterTimeLimit: seconds * 1000 } : { numRuns, seed: 1 };
}
