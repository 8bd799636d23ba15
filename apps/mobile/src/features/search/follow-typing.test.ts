import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { followTyping } from './follow-typing';

const FRAME_MS = 16;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (draw: () => void) => setTimeout(draw, FRAME_MS));
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
});
afterEach(() => void vi.unstubAllGlobals().useRealTimers());

function type(texts: string[], gapMs: number) {
  const passed: string[] = [];
  const typing = followTyping((text) => passed.push(text));
  for (const text of texts) {
    typing.change(text);
    vi.advanceTimersByTime(gapMs);
  }
  return { passed, typing };
}

it('passes on each key of a thumb', () => {
  expect(type(['g', 'ga', 'gas'], 200).passed).toEqual(['g', 'ga', 'gas']);
});

it('passes on the first key of a burst at once, and the last after a pause', () => {
  const { passed } = type(['g', 'ga', 'gas'], 50);
  expect(passed).toEqual(['g']);
  vi.runAllTimers();
  expect(passed).toEqual(['g', 'gas']);
});

it('does not pause for an emptied field', () => {
  expect(type(['g', ''], 50).passed).toEqual(['g', '']);
});

it('passes on nothing after it is cancelled', () => {
  const { passed, typing } = type(['g', 'ga'], 50);
  typing.cancel();
  vi.runAllTimers();
  expect(passed).toEqual(['g']);
});
