import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DayRange } from '@mailsearch/core';
import { readRawMail, scheduleFor } from '@mailsearch/core/internals';
import { openMailIndex } from '@mailsearch/testkit/mail-index';

interface Expected extends DayRange {
  /** `YYYY-MM-DD HH:mm`, or a day alone. */
  starts: string[];
}

async function listedStarts(file: string, range: DayRange): Promise<string[]> {
  const index = await openMailIndex();
  await index.add([await readRawMail(readFileSync(file), new Date())]);
  const lines = await scheduleFor(index.store, range);
  return lines
    .filter(({ state }) => state === 'plan')
    .map(({ date, time }) => (time ? `${date} ${time}` : date));
}

/** Moves this process to the time zone of the labels. */
export async function evaluateInvitations(dataDir: string): Promise<string[]> {
  process.env.TZ = 'America/Los_Angeles';
  const folder = join(dataDir, 'invitations');
  const expected = Object.entries(
    JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as Record<string, Expected>,
  );
  const misses: string[] = [];
  for (const [name, { starts, ...range }] of expected) {
    const listed = await listedStarts(join(folder, `${name}.eml`), range);
    if (listed.join() !== starts.join()) misses.push(`${name} lists ${listed.join(', ')}`);
  }
  const right = expected.length - misses.length;
  return [...misses, `invitations with exactly their starts: ${right} of ${expected.length}`];
}
