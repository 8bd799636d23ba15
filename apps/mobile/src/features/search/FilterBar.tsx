import { nameOf } from '@mailsearch/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Chip } from '@/components/Chip';
import { size, spacing, useLayout } from '@/shared/theme';
import { ARRIVAL_NAMES, type Choices } from '@/store/choices';
import { choose, useQueryRun } from '@/store/query-run';
import { SenderPicker } from './SenderPicker';

type Switch = 'newestFirst' | 'hasFiles' | 'sent';
type Picker = 'from' | 'arrival';

/** One scrolling line of chips that narrow and order the list, with or without a question. */
export const FilterBar = memo(function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const choices = useQueryRun((state) => state.choices);
  const [picking, setPicking] = useState<Picker | null>(null);
  const close = (): void => setPicking(null);
  const pick = (change: Partial<Choices>): void => {
    close();
    choose(change);
  };

  const switchChip = (name: Switch): ReactElement => (
    <Chip
      label={t(`search.filters.${name}`)}
      checked={choices[name]}
      onPress={() => choose({ [name]: !choices[name] })}
      testID={`filter-${name}`}
    />
  );
  const pickerChip = (name: Picker, chosen: string | null): ReactElement => (
    <View style={styles.picker}>
      <Chip
        label={chosen ?? t(`search.filters.${name}`)}
        selected={chosen !== null}
        trailing={
          <Icon icon={ChevronDown} size="small" color={chosen ? 'accentText' : 'secondary'} />
        }
        onPress={() => {
          Keyboard.dismiss();
          setPicking(name);
        }}
        testID={`filter-${name}`}
      />
    </View>
  );

  const { from, arrival } = choices;
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
      >
        {switchChip('newestFirst')}
        {pickerChip('from', from && t('search.operators.from', { text: nameOf(from) }))}
        {pickerChip('arrival', arrival && t(`search.arrivals.${arrival}`))}
        {switchChip('hasFiles')}
        {switchChip('sent')}
      </ScrollView>
      <Sheet visible={picking === 'from'} title={t('search.senders.title')} onClose={close}>
        <SenderPicker chosen={from} onPick={(sender) => pick({ from: sender })} />
      </Sheet>
      <Sheet visible={picking === 'arrival'} title={t('search.arrivals.title')} onClose={close}>
        <View role="radiogroup" aria-label={t('search.arrivals.title')}>
          {[null, ...ARRIVAL_NAMES].map((name) => (
            <ChoiceRow
              key={name}
              title={t(`search.arrivals.${name ?? 'any'}`)}
              checked={name === arrival}
              onPress={() => pick({ arrival: name })}
            />
          ))}
        </View>
        <Text variant="small" color="secondary">
          {t('search.arrivals.hint')}
        </Text>
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingBottom: spacing.xxs },
  chips: { gap: spacing.xs },
  picker: { maxWidth: size.longestChip },
});
