import { IMAP_LIMITS } from './limits';

export interface Watchdog {
  /** Starts the wait, unless it is running. */
  watch(): void;
  /** The server answered something that was asked, so the wait begins anew. */
  answered(): void;
  stop(): void;
}

/**
 * Gives up on a server that stalls or drips. It counts timer ticks, not the clock, so time that
 * the app spends suspended or busy is not held against the server.
 */
export function createWatchdog(unfinishedBytes: () => number, onExpired: () => void): Watchdog {
  let timer: ReturnType<typeof setInterval> | undefined;
  let secondsWaited = 0;
  let secondsStalled = 0;
  let bytesAtProgress = 0;

  function tick(): void {
    secondsWaited++;
    secondsStalled++;
    if (unfinishedBytes() >= bytesAtProgress + IMAP_LIMITS.progressBytes) {
      bytesAtProgress = unfinishedBytes();
      secondsStalled = 0;
    }
    const { stallSeconds, responseSeconds } = IMAP_LIMITS;
    if (secondsStalled >= stallSeconds || secondsWaited >= responseSeconds) onExpired();
  }

  return {
    watch: () => void (timer ??= setInterval(tick, 1000)),
    answered: () => void (secondsWaited = secondsStalled = bytesAtProgress = 0),
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
