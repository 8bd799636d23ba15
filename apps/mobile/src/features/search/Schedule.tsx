import { nameOf, type Day, type ScheduleLine } from '@mailsearch/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import History from 'lucide-react-native/icons/history';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { CardSlice } from '@/components/CardSlice';
import { Icon } from '@/components/Icon';
import { IconLine } from '@/components/IconLine';
import { SourceStar } from '@/components/SourceStar';
import { Text } from '@/components/Text';
import { useRefreshAction } from '@/features/refresh/use-refresh';
import { radius, size, spacing, stroke, themedStyles } from '@/shared/theme';
import { useDateLabels } from '@/shared/use-date-labels';
import { toggleFold } from '@/store/query-run';
import { useOpenMessage } from './use-open-message';
import type { DayFold } from './schedule-items';

// The schedule is one card in slices, so that a week of thousands of lines is still virtualised.

interface ScheduleTitleProps {
  hasPlans: boolean;
  /** Plans about other things are folded away. */
  hasTopic: boolean;
  last: boolean;
}

export function ScheduleTitle({ hasPlans, hasTopic, last }: ScheduleTitleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const none = hasTopic ? 'answer.schedule.noneOnTopic' : 'answer.schedule.none';
  return (
    <CardSlice tinted first last={last} style={styles.title} testID="schedule">
      <IconLine bold role="heading" icon={Quote} color="accentText">
        {t('answer.schedule.title')}
      </IconLine>
      <Text variant={hasPlans ? 'caption' : 'body'} color="secondary">
        {t(hasPlans ? 'answer.schedule.note' : none)}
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

export function ScheduleFold({ fold }: { fold: DayFold }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { day, changed, others, open, last } = fold;
  const counts = [
    changed > 0 && t('answer.schedule.changed', { count: changed }),
    others > 0 && t('answer.schedule.others', { count: others }),
  ];
  return (
    <CardSlice tinted last={last}>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => toggleFold(day)}
        testID="schedule-fold"
        style={({ pressed }) => [styles.fold, pressed && styles.pressed]}
      >
        <Text variant="small" color="accentText" style={styles.foldLabel}>
          {counts.filter(Boolean).join(' · ')}
        </Text>
        <Icon icon={open ? ChevronUp : ChevronDown} color="accentText" />
      </Pressable>
    </CardSlice>
  );
}

export function ScheduleEntry({ line, last }: { line: ScheduleLine; last: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const labels = useDateLabels();
  const openMessage = useOpenMessage();
  const { state, changedBy, offset, time } = line;
  const isPlan = state === 'plan';
  const struck = state === 'changed' && styles.struck;
  const heading = [time && labels.clock(time), offset !== null && line.subject].filter(Boolean);
  return (
    <CardSlice tinted last={last}>
      <Pressable
        role="button"
        onPress={() =>
          changedBy ? openMessage(changedBy) : openMessage(line.messageId, offset ?? undefined)
        }
        testID="schedule-line"
        style={({ pressed }) => [styles.entry, pressed && styles.pressed]}
        {...useRefreshAction()}
      >
        {heading.length > 0 && (
          <Text bold variant="small" color={isPlan ? 'text' : 'secondary'} numberOfLines={2}>
            {heading.join(' · ')}
          </Text>
        )}
        <Text
          variant="small"
          color={isPlan ? 'text' : 'secondary'}
          style={struck}
          testID="schedule-quote"
        >
          {line.quote}
        </Text>
        <View style={styles.sender}>
          {isPlan && <SourceStar small />}
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
            {nameOf(line.from) || t('search.noSender')}
          </Text>
          {line.isSample && <Badge label={t('common.sample')} />}
        </View>
        {state === 'changed' && (
          <View style={styles.sender}>
            <Badge
              tone="warning"
              icon={History}
              label={t(changedBy ? 'answer.schedule.seeChange' : 'answer.schedule.dropped')}
            />
          </View>
        )}
      </Pressable>
    </CardSlice>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { gap: spacing.xxs },
  day: { paddingTop: spacing.md },
  entry: {
    minHeight: size.touch,
    gap: spacing.xxs,
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  fold: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  foldLabel: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  pressed: { backgroundColor: colors.pressed },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
