import type { Focus, MessageSummary } from '@mailsearch/core';
import History from 'lucide-react-native/icons/history';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CardSlice } from '@/components/CardSlice';
import { Icon } from '@/components/Icon';
import { MarkedText } from '@/components/MarkedText';
import { SourceStar } from '@/components/SourceStar';
import { Text } from '@/components/Text';
import { useIsNew } from '@/features/refresh/use-new-marks';
import { useRefreshAction } from '@/features/refresh/use-refresh';
import { correspondentOf } from '@/shared/correspondent';
import { spacing, stroke, themedStyles, typography, useLayout } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import type { RowPlace } from './list-items';
import { useOpenMessage } from './use-open-message';
import { usePreview } from './previews';

const SNIPPET_LINES = 2;
const BEST_SNIPPET_LINES = 3;

interface ResultRowProps extends RowPlace {
  message: MessageSummary;
  focus: Focus | null;
  starred: boolean;
  onOpen?(id: string): void;
  testID?: string;
}

export const ResultRow = memo(function ResultRow({
  message,
  focus,
  starred,
  first,
  last,
  best,
  onOpen,
  testID = 'result-row',
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stacked, textScale } = useLayout();
  const openMessage = useOpenMessage();
  const preview = usePreview(message, focus);
  const { id, serial, isSample, hasAttachments, changedBy } = message;
  const isNew = useIsNew(serial);
  const sender = correspondentOf(t, message);
  const date = useDateLabels().brief(message.receivedAt);
  const subject = message.subject
    ? (preview?.subject ?? { text: message.subject, highlights: [] })
    : { text: t('search.noSubject'), highlights: [] };
  const snippet = preview?.snippet ?? { text: '', highlights: [] };
  // A browser names a button from all that is in it. A phone is given the same words.
  const label = [
    starred && t('search.source'),
    sender,
    isSample && t('common.sample'),
    isNew && t('search.new'),
    date,
    subject.text,
    changedBy && t('search.changedLater'),
    snippet.text,
    hasAttachments && t('search.hasAttachments'),
  ];
  // Made once, so that a press draws only the card again.
  const content = (
    <>
      <View style={stacked ? styles.stack : styles.line}>
        <View style={[styles.line, !stacked && styles.grow]}>
          <Text variant="small" color="secondary" numberOfLines={1} style={styles.shrink}>
            {sender}
          </Text>
          {isSample && <Badge label={t('common.sample')} />}
          {isNew && <Badge tone="accent" label={t('search.new')} />}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondary">
            {date}
          </Text>
          {hasAttachments && <Icon icon={Paperclip} size="small" color="idleIcon" />}
        </View>
      </View>
      <View style={styles.line}>
        <MarkedText bold numberOfLines={2} style={styles.grow} {...subject} />
        {starred && <SourceStar />}
      </View>
      {changedBy && (
        <View style={styles.line}>
          <Badge tone="warning" icon={History} label={t('search.changedLater')} />
        </View>
      )}
      {/* Its room is kept from the start, so that rows do not move when previews arrive. */}
      <View style={{ minHeight: SNIPPET_LINES * typography.small.lineHeight * textScale }}>
        <MarkedText
          variant="small"
          color="secondary"
          numberOfLines={best ? BEST_SNIPPET_LINES : SNIPPET_LINES}
          {...snippet}
          // A gap wraps with what follows it, or a row that is cut there would end in two.
          text={snippet.text.replaceAll(' … ', ' …\u00a0')}
        />
      </View>
    </>
  );

  return (
    <Pressable
      role="button"
      aria-label={Platform.OS === 'web' ? undefined : label.filter(Boolean).join(', ')}
      onPress={() => (onOpen ?? openMessage)(id)}
      testID={testID}
      style={last && styles.apart}
      {...useRefreshAction()}
    >
      {({ pressed }) => (
        <CardSlice first={first} last={last} style={[styles.card, pressed && styles.pressed]}>
          {content}
        </CardSlice>
      )}
    </Pressable>
  );
});

const useStyles = themedStyles((colors) => ({
  apart: { marginBottom: spacing.xs },
  card: { gap: spacing.xxs, paddingVertical: spacing.md, borderTopWidth: stroke.border },
  pressed: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stack: { gap: spacing.xxs },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
