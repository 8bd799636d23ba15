import { useEffect, useState } from 'react';
import { afterDrawing } from './after-drawing';

/** True once `value` has been on screen for this long. */
export function useSettled(value: unknown, afterMs: number): boolean {
  const [settled, setSettled] = useState<{ value: unknown } | null>(null);
  useEffect(() => afterDrawing(() => setSettled({ value }), afterMs), [value, afterMs]);
  if (settled && settled.value !== value) setSettled(null);
  return settled !== null;
}
