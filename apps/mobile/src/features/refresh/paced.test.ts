import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { paced } from './paced';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function pacedSlowWork() {
  const work = vi.fn(() => new Promise((done) => setTimeout(done, 500)));
  const pace = paced(work, 100);
  for (let request = 0; request < 5; request++) pace.request();
  return { work, pace };
}

test('requests during the work become one more run, after a rest from its end', async () => {
  const { work } = pacedSlowWork();
  await vi.advanceTimersByTimeAsync(599);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
});

test('cancelling drops the waiting run', async () => {
  const { work, pace } = pacedSlowWork();
  pace.cancel();
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(1);
});
