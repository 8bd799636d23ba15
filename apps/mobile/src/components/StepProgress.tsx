import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, size, spacing, themedStyles } from '@/shared/theme';
import { Text } from './Text';

interface StepProgressProps {
  /** Counted from 1. */
  step: number;
  steps: number;
}

export function StepProgress({ step, steps }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View style={styles.segments}>
        {Array.from({ length: steps }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </View>
      <Text variant="caption" color="secondary" aria-live="polite">
        {t('common.step', { step, steps })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { gap: spacing.xs },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: size.track,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
}));
