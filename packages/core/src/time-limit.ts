const TIME_LIMIT_MS = 20_000;

/**
 * Gives null as soon as the time is up or `cancel` aborts. `work` is told through its signal, but
 * not waited for, since no device model promises to stop.
 */
export async function withinTimeLimit<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  cancel?: AbortSignal,
): Promise<Result | null> {
  if (cancel?.aborted) return null;
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const stopped = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  const timer = setTimeout(stop, TIME_LIMIT_MS);
  cancel?.addEventListener('abort', stop);
  try {
    return await Promise.race([stopped, work(controller.signal)]);
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', stop);
  }
}

/** Resolves when `work` has ended, however it did, or after `ms`. */
export function waitAtMost(work: Promise<unknown>, ms: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    const end = (): void => resolve(clearTimeout(timer));
    work.then(end, end);
  });
}
