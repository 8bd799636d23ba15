import type { dates as english } from '../en/dates';

export const dates: typeof english = {
  time: 'H:mm',
  short: 'M月D日',
  shortWithYear: 'YYYY/M/D',
  day: 'M月D日(ddd)',
  dayWithYear: 'YYYY年M月D日(ddd)',
  full: 'YYYY年M月D日(ddd) H:mm',
  range: '{{from}}〜{{to}}',
};
