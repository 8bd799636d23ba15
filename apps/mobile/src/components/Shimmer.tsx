import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type DimensionValue } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { radius, spacing, useColors } from '@/shared/theme';

const Placeholder = createShimmerPlaceholder(LinearGradient);

/** Stands in for a line of text. */
export function Shimmer({ width }: { width: DimensionValue }): ReactElement {
  const colors = useColors();
  return (
    <Placeholder
      width={useWindowDimensions().width}
      height={spacing.md}
      isInteraction={false}
      stopAutoRun={useReducedMotion()}
      shimmerColors={[colors.pressed, colors.border, colors.pressed]}
      style={[styles.line, { width }]}
    />
  );
}

const styles = StyleSheet.create({ line: { borderRadius: radius.round } });
