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
import { useImportState } from '@/store/import-state';

export function ImportProgressCard(): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useArchive();
  const progress = useImportState((state) => state.progress);
  const stopping = useImportState((state) => state.stoppedByOwner);
  const slow = useNoticeable(progress !== null);
  if (!progress || (progress.total === 0 && !slow)) return null;

  const { saved, total } = progress;
  const title = t(total > 0 ? 'refresh.importing' : 'refresh.checking');
  const stop = (): void => {
    useImportState.setState({ stoppedByOwner: true });
    void importer.stop();
  };
  return (
    <Card testID="import-progress" style={styles.card}>
      <View style={styles.status}>
        <View style={styles.words}>
          <Text bold variant="small">
            {title}
          </Text>
          {total > 0 && (
            <Text variant="small" color="secondary" style={styles.count}>
              {t('refresh.progress', { saved, total })}
            </Text>
          )}
        </View>
        <ProgressBar label={title} value={saved} total={total} />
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
  count: { fontVariant: ['tabular-nums'] },
});
