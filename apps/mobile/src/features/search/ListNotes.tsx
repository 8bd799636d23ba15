import { RESULT_LIMIT } from '@mailsearch/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { spacing } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { NO_CHOICES } from '@/store/choices';
import { choose, override, showUpTo, useQueryRun } from '@/store/query-run';
import type { ShownSearch } from './list-queries';

// What the list says about its results, among its rows.

interface NoteProps {
  search: ShownSearch;
}

function useRangeLabel({ range }: ShownSearch): string {
  const labels = useDateLabels();
  return range ? labels.range(range) : '';
}

const dropRange = (): void => override({ ignoreRange: true });

export function NoMatch({ search }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const range = useRangeLabel(search);
  const isFiltered = Boolean(search.request.filters?.length);
  const advice = t(isFiltered ? 'search.noMatch.filtered' : 'search.noMatch.body');
  // Mail with the words is listed whatever day it names, so no other day would find any.
  const lacksWords = search.nothingInRange && search.rangeMeans === 'mention';
  const inRange = t(lacksWords ? 'search.noMatch.onAnyDay' : 'search.noMatch.inRange', { range });
  return (
    <EmptyState icon={SearchX} title={t('search.noMatch.title')} message={range ? inRange : advice}>
      {isFiltered && (
        <Button
          variant="secondary"
          label={t('search.filters.clear')}
          onPress={() => choose(NO_CHOICES)}
        />
      )}
      {search.nothingInRange && !lacksWords && (
        <Button variant="secondary" label={t('search.outOfRange.drop')} onPress={dropRange} />
      )}
    </EmptyState>
  );
}

export function UnreadableDate({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('search.unreadableDate.title', { typed })}
      message={t('search.unreadableDate.body')}
    />
  );
}

export function OutOfRange({ search }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const range = useRangeLabel(search);
  const hasOtherDays = search.rangeMeans === 'mention' && search.results.length > search.rangeOnly;
  return (
    <View style={styles.banner}>
      <Banner
        icon={CalendarOff}
        title={t('search.outOfRange.title', { range })}
        message={hasOtherDays ? t('search.outOfRange.otherDays') : undefined}
        action={{ label: t('search.outOfRange.drop'), onPress: dropRange }}
        testID="out-of-range"
      />
    </View>
  );
}

export function RangeOnlyTitle({ search }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const range = useRangeLabel(search);
  return (
    <View style={styles.title} testID="range-only">
      <SectionTitle>{t('search.rangeOnly', { range })}</SectionTitle>
    </View>
  );
}

export function ShowMore({ search: { results, count, request } }: NoteProps): ReactElement {
  const { t } = useTranslation();
  const isOnItsWay = useQueryRun(({ overrides }) => overrides.limit !== request.limit);
  return (
    <View style={styles.more}>
      <Text centered variant="small" color="secondary">
        {t('search.shownOf', { shown: results.length, total: count })}
      </Text>
      <Button
        variant="secondary"
        label={t('search.showMore')}
        busy={isOnItsWay}
        onPress={() => showUpTo(results.length + RESULT_LIMIT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.xs },
  title: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  more: { gap: spacing.xs, paddingTop: spacing.xs },
});
