import { useEffect, useState } from 'react';

/** True once `value` has stayed the same for this long. */
export function useSettled(value: unknown, afterMs: number): boolean {
  const [settled, setSettled] = useState<{ value: unknown } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  if (settled && settled.value !== value) setSettled(null);
  return settled !== null;
}
