import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useArchive } from '@/shared/archive-context';
import { spacing } from '@/shared/theme';
import { useMailboxes } from '@/shared/use-mailboxes';
import { rewriteQuestion } from '@/store/query-run';
import { submitQuestion } from './submit-question';

export function Examples(): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const hasSampleMail = useMailboxes().data?.some(({ isSample }) => isSample);
  const examples = t(hasSampleMail ? 'search.sampleExamples' : 'search.examples', {
    returnObjects: true,
  });
  const ask = (example: string): void => {
    rewriteQuestion(example);
    void submitQuestion(archive, example);
  };
  return (
    <View style={styles.examples}>
      <SectionTitle>{t('search.tryAsking')}</SectionTitle>
      <ChipRow>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => ask(example)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ examples: { gap: spacing.xxs, paddingTop: spacing.xs } });
