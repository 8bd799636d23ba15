import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { radius, size, spring, themedStyles } from '@/shared/theme';

/** A sliver shows from the start, so that the bar reads as running. */
const LEAST_PERCENT = 3;

interface ProgressBarProps {
  label: string;
  value: number;
  /** 0 while it is unknown. */
  total: number;
}

export function ProgressBar({ label, value, total }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  // In whole steps, or the spring would never rest during an import.
  const percent = total > 0 ? Math.min(100, Math.round((100 * value) / total)) : 0;
  const shown = useSharedValue(LEAST_PERCENT);
  useEffect(
    () => shown.set(withSpring(Math.max(LEAST_PERCENT, percent), spring)),
    [shown, percent],
  );
  const filled = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      {...(total > 0 && { 'aria-valuemin': 0, 'aria-valuemax': total, 'aria-valuenow': value })}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, filled]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: size.track, borderRadius: radius.round, backgroundColor: colors.border },
  fill: { height: size.track, borderRadius: radius.round, backgroundColor: colors.accent },
}));
