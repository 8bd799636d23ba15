import type { Span } from '../model';
import { serialOf, type Serial } from './days';
import { fold } from './fold';

/** The text being read, and the day that its relative words count from. */
export interface Source {
  original: string;
  /** Folded, with the same offsets. */
  text: string;
  today: Serial;
  year: number;
  month: number;
  isQuestion: boolean;
}

export interface WrittenDate {
  year?: number;
  month?: number;
  day: number;
}

export type Kind =
  /** October 9, 10月9日 */
  | 'named'
  /** 10/9, 2026-10-09 */
  | 'numeric'
  /** the 9th, 9日 */
  | 'dayOfMonth'
  /** Friday, with no week given */
  | 'weekday'
  /** tomorrow, next Friday */
  | 'relative'
  /** next week, in March */
  | 'period';

export interface Meaning {
  kind: Kind;
  from: Serial;
  to: Serial;
  /** What the words give of the date, so that a neighbour can supply the rest. */
  written?: WrittenDate;
  /** Often something else ("sat", "1/2"): a date only if its surroundings say so. */
  weak?: boolean;
}

export type Reading = Meaning & Span;

export function sourceOf(original: string, now: Date, isQuestion: boolean): Source {
  const year = now.getFullYear();
  const month = now.getMonth() + 1;
  const today = serialOf(year, month, now.getDate());
  return { original, text: fold(original), today, year, month, isQuestion };
}

export function oneDay(kind: Kind, day: Serial): Meaning {
  return { kind, from: day, to: day };
}

export function namesItsMonth(reading: Reading): boolean {
  return reading.kind === 'named' || reading.kind === 'numeric';
}
