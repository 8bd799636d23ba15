import type { SearchResult } from '@mailsearch/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconLine } from '@/components/IconLine';
import { useArchive } from '@/shared/archive-context';
import { spacing } from '@/shared/theme';
import { useAnnouncement } from '@/shared/use-announcement';
import { useAnswerRoute } from '@/shared/use-answer-route';
import type { Answering } from '@/store/query-run';
import { AnswerCard, MAKER_ICONS } from './AnswerCard';
import { submitQuestion } from './submit-question';

interface AnswerSlotProps {
  search: SearchResult;
  answering: Answering | null;
}

/** Over a lookup's rows: the answer, the way to ask for one, or why there is none. */
export function AnswerSlot({ search, answering }: AnswerSlotProps): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const route = useAnswerRoute().data;
  const ask = (): void => {
    Keyboard.dismiss();
    void submitQuestion(archive, search.text);
  };
  const failure = answering?.failure;
  const hasCard = answering !== null && !failure;
  const failureNote = failure && t('answer.serverFailed', { cause: t(`answer.cause.${failure}`) });
  useAnnouncement(failureNote);
  return (
    <View style={styles.slot}>
      {hasCard && <AnswerCard {...answering} />}
      {failureNote && (
        <IconLine role="status" icon={Info} testID="answer-note">
          {failureNote}
        </IconLine>
      )}
      {!answering && route?.via === 'none' && (
        <IconLine icon={Info} testID="answer-note">
          {t('answer.unavailable', { reason: t(`answer.reason.${route.reason}`) })}
        </IconLine>
      )}
      {!hasCard && route && route.via !== 'none' && (
        <ChipRow>
          <Chip
            selected
            icon={MAKER_ICONS[route.via]}
            label={t(`answer.ask.${route.via}`)}
            onPress={ask}
          />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingBottom: spacing.xs } });
