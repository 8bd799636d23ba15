import { useMemo } from 'react';
import { dateLabels, type DateLabels } from './date-labels';
import { i18n } from './i18n';
import { useToday } from './use-now';

export function useDateLabels(): DateLabels {
  const today = useToday();
  return useMemo(() => dateLabels(i18n, today), [today]);
}
