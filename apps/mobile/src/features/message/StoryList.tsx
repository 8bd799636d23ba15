import type { MessageSummary } from '@mailsearch/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/SectionTitle';
import { ResultRow } from '@/features/search/ResultRow';
import { spacing } from '@/shared/theme';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface StoryListProps {
  others: readonly MessageSummary[];
  onOpen(id: string): void;
}

/** The other mails about the same thing, newest first, each with its main fact. */
export function StoryList({ others, onOpen }: StoryListProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const listed = others.slice(0, shown);
  return (
    <View style={styles.story}>
      <SectionTitle>{t('message.story')}</SectionTitle>
      <View>
        {listed.map((other, index) => (
          <ResultRow
            key={other.serial}
            message={other}
            focus={null}
            starred={false}
            first={index === 0}
            last={index === listed.length - 1}
            best={false}
            onOpen={onOpen}
            testID="story-row"
          />
        ))}
      </View>
      {others.length > shown && (
        <Button
          variant="secondary"
          label={t('search.showMore')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ story: { gap: spacing.xs, paddingTop: spacing.xs } });
