import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Shimmer } from '@/components/Shimmer';
import { spacing } from '@/shared/theme';

const SUBJECT_WIDTHS = ['80%', '60%', '70%', '55%'] as const;

export function LoadingRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('search.searching')} style={styles.rows}>
      {SUBJECT_WIDTHS.map((width) => (
        <Card key={width}>
          <Shimmer width="35%" />
          <Shimmer width={width} />
          <Shimmer width="100%" />
          <Shimmer width="90%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs, paddingTop: spacing.xs } });
