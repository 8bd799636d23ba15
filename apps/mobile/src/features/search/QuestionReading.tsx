import { RESULT_LIMIT, type SearchResult } from '@mailsearch/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Text } from '@/components/Text';
import { useDateLabels } from '@/shared/use-date-labels';

/** Chips that show how the question was read, or else how much it found. */
export function QuestionReading({ search }: { search: SearchResult }): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const { rangeMeans, sender, corrections } = search;
  const range = search.range && labels.range(search.range);
  const count = search.results.length;
  return (
    <ChipRow>
      {range && (
        <Chip
          icon={CalendarDays}
          label={rangeMeans === 'arrival' ? t('search.arrived', { range }) : range}
          testID="range-chip"
        />
      )}
      {sender ? <Chip icon={UserRound} label={t('search.from', { sender })} /> : null}
      {corrections.map(({ used }, index) => (
        <Chip key={index} icon={SpellCheck} label={t('search.showing', { used })} />
      ))}
      {count > 0 && !range && !sender && corrections.length === 0 && (
        <Text variant="small" color="secondary" aria-live="polite">
          {count < RESULT_LIMIT
            ? t('search.results', { count })
            : t('search.topResults', { shown: count })}
        </Text>
      )}
    </ChipRow>
  );
}
