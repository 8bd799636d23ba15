import { z } from 'zod';

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

/** Vitest writes Jest's report format. */
const jestReport = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number(), numTotalTests: z.number() })
  .transform(({ numPassedTests: passed, numFailedTests: failed, numTotalTests: total }) => ({
    passed,
    failed,
    skipped: total - passed - failed,
  }));

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.number(), unexpected: z.number(), skipped: z.number() }),
  })
  .transform(({ stats }) => ({
    passed: stats.expected,
    failed: stats.unexpected,
    skipped: stats.skipped,
  }));

/** A step without tests counts as one. A step that failed never counts as having no failure. */
export function tallyStep(succeeded: boolean, report?: unknown): Tally {
  const tally =
    report === undefined
      ? { passed: Number(succeeded), failed: 0, skipped: 0 }
      : z.union([jestReport, playwrightReport]).parse(report);
  return succeeded ? tally : { ...tally, failed: Math.max(tally.failed, 1) };
}

/** Under CI, whatever was skipped has failed. */
export function total(tallies: Tally[], inCi: boolean): Pick<Tally, 'passed' | 'failed'> {
  const sum = (key: keyof Tally): number => tallies.reduce((count, tally) => count + tally[key], 0);
  return { passed: sum('passed'), failed: sum('failed') + (inCi ? sum('skipped') : 0) };
}
