import { expect, test } from 'vitest';
import { tallyStep, total } from './tally';

test('counts a step without a report as one check', () => {
  expect(tallyStep(true)).toEqual({ passed: 1, failed: 0, skipped: 0 });
  expect(tallyStep(false)).toEqual({ passed: 0, failed: 1, skipped: 0 });
});

test("reads Jest's and Playwright's reports", () => {
  const jest = { numPassedTests: 5, numFailedTests: 2, numTotalTests: 8 };
  const playwright = { stats: { expected: 5, unexpected: 2, skipped: 1 } };
  expect(tallyStep(false, jest)).toEqual({ passed: 5, failed: 2, skipped: 1 });
  expect(tallyStep(false, playwright)).toEqual({ passed: 5, failed: 2, skipped: 1 });
});

test('fails a run that broke although no test failed, as when a file does not load', () => {
  const report = { numPassedTests: 5, numFailedTests: 0, numTotalTests: 5 };
  expect(tallyStep(false, report).failed).toBe(1);
});

test('fails a skip only under CI', () => {
  const tallies = [tallyStep(true), { passed: 2, failed: 0, skipped: 1 }];
  expect(total(tallies, false)).toEqual({ passed: 3, failed: 0 });
  expect(total(tallies, true)).toEqual({ passed: 3, failed: 1 });
});
