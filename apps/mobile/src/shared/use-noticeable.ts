import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 400;

/** True once a wait has lasted long enough to be worth showing. A shorter one would only flicker. */
export function useNoticeable(waiting: boolean, afterMs = NOTICEABLE_MS): boolean {
  const [late, setLate] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLate(true), afterMs);
    return () => {
      clearTimeout(timer);
      setLate(false);
    };
  }, [waiting, afterMs]);
  return waiting && late;
}
