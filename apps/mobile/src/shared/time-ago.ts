import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

/** "2 min ago". Hermes has no Intl.RelativeTimeFormat. */
export function timeAgo(t: TFunction, time: string, now: Date): string {
  const since = (unit: 'minute' | 'hour' | 'day'): number => dayjs(now).diff(time, unit);
  if (since('day') >= 1) return t('common.daysAgo', { count: since('day') });
  if (since('hour') >= 1) return t('common.hoursAgo', { amount: since('hour') });
  if (since('minute') >= 1) return t('common.minutesAgo', { amount: since('minute') });
  return t('common.justNow');
}
