import type { Day, DayRange } from '@mailsearch/core';
import dayjs from 'dayjs';
import 'dayjs/locale/ja';
import type { i18n } from 'i18next';

type Format = 'time' | 'short' | 'shortWithYear' | 'day' | 'dayWithYear' | 'full';

export interface DateLabels {
  /** For a row: the time if it is today, and the year only if it is another. */
  brief(time: string): string;
  full(time: string): string;
  day(day: Day): string;
  range(range: DayRange): string;
}

export function dateLabels({ t, language }: i18n, today: Day): DateLabels {
  const write = (time: string, format: Format): string =>
    dayjs(time)
      .locale(language)
      .format(t(`dates.${format}`));
  const thisYear = (time: string): boolean => dayjs(time).isSame(today, 'year');
  const day = (date: Day): string => write(date, thisYear(date) ? 'day' : 'dayWithYear');
  return {
    brief(time) {
      if (dayjs(time).isSame(today, 'day')) return write(time, 'time');
      return write(time, thisYear(time) ? 'short' : 'shortWithYear');
    },
    full: (time) => write(time, 'full'),
    day,
    range: ({ from, to }) =>
      from === to ? day(from) : t('dates.range', { from: day(from), to: day(to) }),
  };
}
