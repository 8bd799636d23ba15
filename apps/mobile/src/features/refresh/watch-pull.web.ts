/** How far the dial has to drop. It moves at half the finger's speed. */
export const PULL_TO_REFRESH = 48;
const MOST_DROP = 96;

/** Follows downward drags that start with the frame's list at its top. Returns how to stop. */
export function watchPull(
  frame: HTMLElement,
  onMove: (drop: number) => void,
  onPull: () => void,
): () => void {
  let touching = new AbortController();

  const start = ({ touches, target }: TouchEvent): void => {
    touching.abort();
    onMove(0);
    const from = touches[0];
    if (!from || touches.length > 1 || frame.firstElementChild?.scrollTop !== 0) return;
    touching = new AbortController();
    let drop = 0;

    const move = (event: Event): void => {
      const distance = ((event as TouchEvent).touches[0]?.clientY ?? 0) - from.clientY;
      // Once the browser scrolls, the touch is a scroll.
      if (!event.cancelable || (distance < 0 && drop === 0)) return end({ type: 'touchcancel' });
      event.preventDefault();
      drop = Math.min(MOST_DROP, Math.max(0, distance / 2));
      onMove(drop);
    };
    const end = ({ type }: { type: string }): void => {
      touching.abort();
      onMove(0);
      if (type === 'touchend' && drop >= PULL_TO_REFRESH) onPull();
    };
    // A touch reports to the element that it began on, even after a render has removed that.
    const options = { passive: false, signal: touching.signal };
    target?.addEventListener('touchmove', move, options);
    target?.addEventListener('touchend', end, options);
    target?.addEventListener('touchcancel', end, options);
  };

  frame.addEventListener('touchstart', start, { passive: false });
  return () => {
    touching.abort();
    frame.removeEventListener('touchstart', start);
  };
}
