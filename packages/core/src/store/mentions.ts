import { addDays } from '../dates/days';
import { MAX_SPAN_DAYS } from '../dates/limits';
import type { Day, DayRange } from '../model';

/** The lower bound on `first_day` lets the index skip the past. */
export const MENTION_IN_RANGE = 'first_day BETWEEN ? AND ? AND last_day >= ?';

export function mentionRangeParams({ from, to }: DayRange): Day[] {
  return [addDays(from, -MAX_SPAN_DAYS), to, from];
}
