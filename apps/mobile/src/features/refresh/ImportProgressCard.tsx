import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useArchive } from '@/shared/archive-context';
import { spacing } from '@/shared/theme';
import { useNoticeable } from '@/shared/use-noticeable';
import { useSettled } from '@/shared/use-settled';
import { useImportState } from '@/store/import-state';

const STALL_MS = 3000;

export function ImportProgressCard(): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useArchive();
  const progress = useImportState((state) => state.progress);
  const stopping = useImportState((state) => state.stoppedByOwner);
  const slow = useNoticeable(progress !== null);
  const isStalled = useSettled(progress, STALL_MS);
  if (!progress || (progress.total === 0 && !(slow && progress.isAsked))) return null;

  const { task, done, awaited } = progress;
  // Once all that is known of is in, the rest has no size, and a full bar would say it had ended.
  const total = done < progress.total ? progress.total : 0;
  const title =
    isStalled && awaited.length > 0
      ? t('refresh.waitingFor', { names: awaited.join(t('refresh.comma')) })
      : t(total > 0 ? `refresh.${task}` : 'refresh.checking');
  const stop = (): void => {
    useImportState.setState({ stoppedByOwner: true });
    void importer.stop();
  };
  return (
    <Card testID="import-progress" style={styles.card}>
      <View style={styles.status}>
        <View style={styles.words}>
          <Text bold variant="small" style={styles.title}>
            {title}
          </Text>
          {total > 0 && (
            <Text variant="small" color="secondary" style={styles.count}>
              {t('refresh.progress', { done, total })}
            </Text>
          )}
        </View>
        <ProgressBar label={title} value={done} total={total} />
      </View>
      <Button
        compact
        variant="quiet"
        label={t('refresh.stop')}
        disabled={stopping}
        onPress={stop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingRight: spacing.xs,
  },
  status: { flex: 1, gap: spacing.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
