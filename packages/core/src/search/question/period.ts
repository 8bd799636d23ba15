import dayjs from 'dayjs';
import { dayOf } from '../../dates/days';
import type { DayRange } from '../../model';
import { stemOf } from '../../text/stem';

/** The names of a whole month or year, which mail gives without a day: "January bill", "1月分". */
export function periodTerms({ from, to }: DayRange): string[] {
  const first = dayjs(from).locale('en');
  const isWhole = (unit: 'month' | 'year'): boolean =>
    from === dayOf(first.startOf(unit).toDate()) && to === dayOf(first.endOf(unit).toDate());
  if (isWhole('month')) return [stemOf(first.format('MMMM').toLowerCase()), first.format('M月')];
  return isWhole('year') ? [first.format('YYYY')] : [];
}
