import { dayOf, type Day, type DayRange } from '@mailsearch/core';
import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import type { i18n } from 'i18next';

const YEAR_LENGTH = 4;

type Format = 'time' | 'short' | 'shortWithYear' | 'day' | 'dayWithYear' | 'full';

export interface DateLabels {
  /** For a row: the time if it is today, and the year only if it is another. */
  brief(time: string): string;
  full(time: string): string;
  day(day: Day): string;
  /** For `HH:mm`. */
  clock(time: string): string;
  range(range: DayRange): string;
}

export function dateLabels({ t, language }: i18n, today: Day): DateLabels {
  const write = (time: string, format: Format): string =>
    dayjs(time)
      .locale(language)
      .format(t(`dates.${format}`));
  const thisYear = (date: Day): boolean =>
    date.slice(0, YEAR_LENGTH) === today.slice(0, YEAR_LENGTH);
  const day = (date: Day): string => write(date, thisYear(date) ? 'day' : 'dayWithYear');
  return {
    brief(time) {
      const date = dayOf(new Date(time));
      if (date === today) return write(time, 'time');
      return write(time, thisYear(date) ? 'short' : 'shortWithYear');
    },
    full: (time) => write(time, 'full'),
    day,
    // On a day that has no change of clocks anywhere.
    clock: (time) => write(`2001-01-01T${time}`, 'time'),
    range: ({ from, to }) =>
      from === to ? day(from) : t('dates.range', { from: day(from), to: day(to) }),
  };
}
