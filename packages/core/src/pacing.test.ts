import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createPacer, SLICE_MS } from './pacing';

let now = 0;
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

it('pauses all its callers once a slice is used up, and only then', async () => {
  const pace = createPacer();
  for (const workMs of [SLICE_MS + 1, SLICE_MS * 3, SLICE_MS + 1]) {
    await pace();
    now += workMs;
    const resumed = vi.fn();
    void pace().then(resumed);
    void pace().then(resumed);
    for (let turn = 0; turn < 10; turn++) await Promise.resolve();
    expect(resumed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(resumed).toHaveBeenCalledTimes(2);
  }
  await vi.advanceTimersByTimeAsync(SLICE_MS);
  expect(vi.getTimerCount()).toBe(0);
});
