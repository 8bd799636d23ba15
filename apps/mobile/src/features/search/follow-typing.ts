import { afterDrawing } from '@/shared/after-drawing';

/** Keys closer together than this are a burst. */
const BURST_MS = 120;

/** Passes on the field's text once its letter is drawn or, in a burst of keys, once they stop. */
export function followTyping(onText: (text: string) => void): {
  change(text: string): void;
  cancel(): void;
} {
  let lastKeyAt = -Infinity;
  let cancel = (): void => undefined;
  return {
    cancel: () => cancel(),
    change(text) {
      const waitMs = text && performance.now() - lastKeyAt < BURST_MS ? BURST_MS : 0;
      lastKeyAt = performance.now();
      cancel();
      cancel = afterDrawing(() => onText(text), waitMs);
    },
  };
}
