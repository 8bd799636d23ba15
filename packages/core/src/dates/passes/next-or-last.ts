import { behind, matchAt } from '../../text/sticky';
import { candidatesFor } from '../calendar';
import { namesItsMonth, type Reading, type Source } from '../reading';

const NEXT_OR_LAST = behind('\\b(next|last) ');

/** "Next July 4" lies ahead and "last July 4" behind, whichever is nearer. */
export function applyNextOrLast(reading: Reading, { text, today }: Source): void {
  const way = namesItsMonth(reading) && matchAt(NEXT_OR_LAST, text, reading.start)?.[1];
  if (!way || !reading.written) return;
  const days = candidatesFor(reading.written, today);
  const day =
    way === 'next' ? days.find((one) => one > today) : days.reverse().find((one) => one < today);
  reading.from = reading.to = day ?? reading.from;
}
