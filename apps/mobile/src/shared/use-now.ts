import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 30_000;

/** The time, kept fresh enough for "2 min ago" and for noticing midnight. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setInterval(tick, TICK_MS);
    const returning = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, []);
  return now;
}
