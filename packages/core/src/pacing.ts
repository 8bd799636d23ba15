/**
 * Work between two pauses. With one more step and a batch's responses on top it stays under
 * 50 ms, and a shorter slice would waste time: React Native's `setTimeout`
 * waits for the next frame.
 */
const SLICE_MS = 12;

/** Resolves at once while the slice has `neededMs` left; otherwise after the screen's turn. */
export type Pace = (neededMs?: number) => Promise<void>;

/** Share one among all imports, since they share the thread. */
export function createPacer(): Pace {
  let sliceStart = performance.now();
  let pause: Promise<void> | null = null;

  function nextSlice(): Promise<void> {
    return (pause ??= new Promise((resolve) => {
      setTimeout(() => {
        pause = null;
        sliceStart = performance.now();
        resolve();
      }, 0);
    }));
  }

  return async (neededMs = 0) => {
    if (performance.now() - sliceStart + neededMs > SLICE_MS) await nextSlice();
  };
}
