import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 400;

/** True once a wait has lasted long enough to be worth showing. A shorter one would only flicker. */
export function useNoticeable(waiting: boolean): boolean {
  const [late, setLate] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLate(true), NOTICEABLE_MS);
    return () => {
      clearTimeout(timer);
      setLate(false);
    };
  }, [waiting]);
  return waiting && late;
}
