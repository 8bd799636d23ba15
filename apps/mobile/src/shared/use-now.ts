import { dayOf, type Day } from '@mailsearch/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 30_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  const returning = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    returning.remove();
  };
}

/** The time, kept fresh enough for "2 min ago". */
export function useNow(): Date {
  return new Date(
    useSyncExternalStore(watchClock, () => Math.floor(Date.now() / TICK_MS) * TICK_MS),
  );
}

/** Changes at midnight, also when the app slept through it. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayOf(new Date()));
}
