import { expect, it, vi } from 'vitest';
import { createPacer } from '../pacing';
import { readInsight } from './read-insight';
import { warmUpInsight } from './warm-up';

vi.mock('./read-insight', { spy: true });

it('reads each text once, however many ask, and then never pauses', async () => {
  const pace = createPacer();
  await Promise.all([warmUpInsight(pace), warmUpInsight(pace)]);
  const texts = vi.mocked(readInsight).mock.calls.map(([mail]) => mail.bodyText);
  expect(texts.length).toBeGreaterThan(10);
  expect(new Set(texts).size).toBe(texts.length);

  const laterPace = vi.fn();
  await warmUpInsight(laterPace);
  expect(laterPace).not.toHaveBeenCalled();
});
