/**
 * Work between two pauses. With one more step and a batch's responses on top it stays under
 * 50 ms.
 */
export const SLICE_MS = 12;

/** Resolves at once while the slice has `neededMs` left; otherwise after the screen's turn. */
export type Pace = (neededMs?: number) => Promise<void>;

type Timer = ReturnType<typeof setTimeout>;

/** Share one among all imports, since they share the thread. */
export function createPacer(): Pace {
  let sliceStart = performance.now();
  let pause: Promise<void> | null = null;
  let resume: (() => void) | null = null;
  let dueTimer: Timer | undefined;
  let pauseTimer: Timer | undefined;

  function startSlice(): void {
    if (!resume) return;
    resume();
    pause = resume = null;
    sliceStart = performance.now();
    clearTimeout(dueTimer);
    clearTimeout(pauseTimer);
    // A timer that is set at the pause idles until the next frame. This one is due by then, and
    // waits only behind what else came up during the slice.
    dueTimer = setTimeout(startSlice, SLICE_MS - 1);
  }

  function nextSlice(): Promise<void> {
    return (pause ??= new Promise((resolve) => {
      resume = resolve;
      // After an overlong slice, a tap may be queued behind that timer.
      if (performance.now() - sliceStart > SLICE_MS * 1.5) clearTimeout(dueTimer);
      pauseTimer = setTimeout(startSlice, 0);
    }));
  }

  // Not async: it is called several times a mail, and seldom pauses.
  const goOn = Promise.resolve();
  return (neededMs = 0) =>
    performance.now() - sliceStart + neededMs > SLICE_MS ? nextSlice() : goOn;
}
