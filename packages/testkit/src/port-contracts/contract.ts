import assert from 'node:assert/strict';

/** What every adapter of a port must do, by name. Vitest, Jest and Playwright all run these. */
export type Contract<Subject> = [name: string, check: (subject: Subject) => Promise<void>][];

/** Compares as JSON, because under Jest the same data can come with different prototypes. */
export function assertSame(actual: unknown, expected: unknown): void {
  assert.equal(JSON.stringify(actual), JSON.stringify(expected));
}
