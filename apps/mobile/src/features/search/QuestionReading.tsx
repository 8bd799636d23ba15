import type { Filter, Span } from '@mailsearch/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { size } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { override, rewriteQuestion } from '@/store/query-run';
import type { ShownSearch } from './list-queries';

/** How much the question found, and chips that show how it was read. A tap takes a reading back. */
export function QuestionReading({ search }: { search: ShownSearch }): ReactElement {
  const { t } = useTranslation();
  const labels = useDateLabels();
  const { text, count, sender, corrections, filters, request } = search;
  const days = search.range && labels.range(search.range);
  const range =
    days && (search.rangeMeans === 'arrival' ? t('search.arrived', { range: days }) : days);
  // Without words, the range is all that is asked.
  const canDropRange = search.kind === 'lookup' && search.terms.length > 0;

  const describe = (filter: Filter): string => {
    const value = 'day' in filter ? labels.day(filter.day) : 'text' in filter ? filter.text : '';
    const condition = t(`search.operators.${filter.kind}`, { text: value });
    return filter.negated ? t('search.operators.not', { condition }) : condition;
  };
  const remove = ({ start, end }: Span): void =>
    rewriteQuestion(`${text.slice(0, start).trimEnd()} ${text.slice(end).trimStart()}`.trim());

  return (
    <ChipRow>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="small" color="secondary" aria-live="polite" testID="result-count">
            {t('search.results', { count })}
          </Text>
        </View>
      )}
      {range && !canDropRange && <Chip icon={CalendarDays} label={range} testID="range-chip" />}
      {range && canDropRange && (
        <UndoChip
          icon={CalendarDays}
          label={range}
          action={t('search.outOfRange.drop')}
          onPress={() => override({ ignoreRange: true })}
          testID="range-chip"
        />
      )}
      {request.ignoreRange && (
        <UndoChip
          icon={CalendarDays}
          label={t('search.anyDate')}
          onPress={() => override({ ignoreRange: undefined })}
        />
      )}
      {sender ? (
        <Chip icon={UserRound} label={t('search.operators.from', { text: sender })} />
      ) : null}
      {filters.map((filter, index) => {
        const { source } = filter;
        return (
          source && (
            <UndoChip
              key={index}
              label={describe(filter)}
              onPress={() => remove(source)}
              testID="operator-chip"
            />
          )
        );
      })}
      {corrections.map(({ typed, used }, index) => (
        <UndoChip
          key={index}
          icon={SpellCheck}
          label={t('search.showing', { used })}
          action={t('search.searchAsTyped', { typed })}
          onPress={() => override({ exact: true })}
        />
      ))}
      {request.exact && (
        <UndoChip
          icon={SpellCheck}
          label={t('search.asTyped')}
          onPress={() => override({ exact: undefined })}
        />
      )}
    </ChipRow>
  );
}

interface UndoChipProps {
  icon?: LucideIcon;
  label: string;
  /** What a tap does, for a screen reader. */
  action?: string;
  onPress(): void;
  testID?: string;
}

function UndoChip({ action, ...chip }: UndoChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      selected
      wraps
      accessibilityLabel={`${chip.label}, ${action ?? t('search.remove')}`}
      trailing={<Icon icon={X} size="small" color="accentText" />}
      {...chip}
    />
  );
}

const styles = StyleSheet.create({ count: { minHeight: size.touch, justifyContent: 'center' } });
