import { nameOf, type Day, type ScheduleLine } from '@mailsearch/core';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CardSlice } from '@/components/CardSlice';
import { IconLine } from '@/components/IconLine';
import { SourceStar } from '@/components/SourceStar';
import { Text } from '@/components/Text';
import { useRefreshAction } from '@/features/refresh/use-refresh';
import { radius, size, spacing, stroke, themedStyles } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { openMessage } from './open-message';

// The schedule is one card in slices, so that a week of thousands of lines is still virtualised.

export function ScheduleTitle({ empty }: { empty: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CardSlice tinted first last={empty} style={styles.title} testID="schedule">
      <IconLine bold role="heading" icon={Quote} color="accentText">
        {t('answer.schedule.title')}
      </IconLine>
      <Text variant={empty ? 'body' : 'caption'} color="secondary">
        {t(empty ? 'answer.schedule.none' : 'answer.schedule.note')}
      </Text>
    </CardSlice>
  );
}

export function ScheduleDay({ day }: { day: Day }): ReactElement {
  const styles = useStyles();
  return (
    <CardSlice tinted style={styles.day}>
      <Text bold role="heading" testID="schedule-day">
        {useDateLabels().day(day)}
      </Text>
    </CardSlice>
  );
}

export function ScheduleEntry({ line, last }: { line: ScheduleLine; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <CardSlice tinted last={last}>
      <Pressable
        role="button"
        onPress={() => openMessage(line.messageId, line.offset)}
        testID="schedule-line"
        style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
        {...useRefreshAction()}
      >
        <Text variant="small">{line.lineText}</Text>
        <View style={styles.sender}>
          <SourceStar small />
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
            {nameOf(line.from) || t('search.noSender')}
          </Text>
          {line.isSample && <Badge label={t('common.sample')} />}
        </View>
      </Pressable>
    </CardSlice>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { gap: spacing.xxs },
  day: { paddingTop: spacing.md },
  entry: {
    minHeight: size.touch,
    gap: spacing.xs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
