import { expect, it } from 'vitest';
import { sampleMessages } from '../sample/sample-messages';
import { readInsight, readInsights } from './read-insight';
import { finishAbreast, type Steps } from './steps';

const NOW = new Date('2025-10-08T00:00:00Z');
const MAILS = [...sampleMessages('en', NOW), ...sampleMessages('ja', NOW)];

it('takes works of unequal length in turns, and pauses after each step of a long one', async () => {
  let log = '';
  function* work(name: string, count: number): Steps<string[]> {
    for (let step = 0; step < count; step++) {
      if (step > 0) yield;
      log += name;
    }
    return [name];
  }
  const works = [
    { steps: work('a', 3), characters: 10 },
    { steps: work('b', 2), characters: 100_000 },
  ];
  const results = await finishAbreast(works, async () => void (log += ' '));
  expect(results).toEqual([['a'], ['b']]);
  expect(log).toBe('ab ab a');
});

it('reads a batch as it reads each of its mails', async () => {
  expect(await readInsights([], 'en-US')).toEqual([]);
  expect(await readInsights(MAILS, 'en-US')).toEqual(
    MAILS.map((mail) => readInsight(mail, 'en-US')),
  );
});

it('finds the same days in the middle of a long mail, where no phrase is looked for', () => {
  const daysOf = (bodyText: string): string[] =>
    readInsight({ ...MAILS[0]!, subject: '', bodyText }, 'en-US').facts.flatMap((fact) =>
      fact.kind === 'day' ? [fact.from] : [],
    );
  const text = 'Come tomorrow. We fly on 09OCT26. It rained yesterday. See you on Friday.';
  const filling = '\nNothing happens here.\n'.repeat(400);
  expect(daysOf(text)).toHaveLength(4);
  expect(daysOf(filling + text + filling)).toEqual(daysOf(text));
});
