/**
 * Runs `work` at once, and again after a rest if it was asked for meanwhile. The rest starts when
 * the work ends, so that a slow search cannot crowd out the import that keeps asking for it.
 */
export function paced(
  work: () => Promise<void>,
  restMs: number,
): { request(): void; cancel(): void } {
  let busy = false;
  let wanted = false;
  const run = async (): Promise<void> => {
    busy = true;
    wanted = false;
    await work();
    setTimeout(() => {
      busy = false;
      if (wanted) void run();
    }, restMs);
  };
  return {
    request() {
      if (busy) wanted = true;
      else void run();
    },
    cancel() {
      wanted = false;
    },
  };
}
