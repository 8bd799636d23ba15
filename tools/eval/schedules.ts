import { join } from 'node:path';
import { HOUSEHOLD_NOW, readJsonLines, readJsonSet } from './data-sets';
import { openMailIndex } from '@mailsearch/testkit/mail-index';
import { percent } from './percent';

interface PeriodQuestion {
  question: string;
  lines: { messageId: string; text: string }[];
}

export async function evaluateSchedules(dataDir: string): Promise<string[]> {
  const index = await openMailIndex();
  await index.add(readJsonSet(dataDir, 'household').messages);
  let wanted = 0;
  let listed = 0;
  let right = 0;
  for (const { question, lines } of readJsonLines<PeriodQuestion>(
    join(dataDir, 'household', 'schedules.jsonl'),
  )) {
    const { schedule } = await index.search.find(question, HOUSEHOLD_NOW);
    wanted += lines.length;
    const plans = schedule.filter(({ state }) => state === 'plan');
    listed += plans.length;
    right += lines.filter(({ messageId, text }) =>
      plans.some(
        (line) => line.messageIdHeader === `<${messageId}>` && line.lineText.trim() === text,
      ),
    ).length;
  }
  return [
    `schedule lines found: ${percent(right, wanted)}% (${right} of ${wanted})`,
    `schedule lines right: ${percent(right, listed)}% (${right} of ${listed} listed)`,
  ];
}
