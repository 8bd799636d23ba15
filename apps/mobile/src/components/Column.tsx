import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { size, useLayout } from '@/shared/theme';

export interface ColumnProps extends ViewProps {
  width?: 'content' | 'form';
}

/** Keeps its children off the screen's sides, and readable on a tablet. */
export function Column({ width = 'content', style, ...rest }: ColumnProps): ReactElement {
  const { gutter } = useLayout();
  return (
    <View
      style={[styles.column, { maxWidth: size[width], paddingHorizontal: gutter }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ column: { width: '100%', alignSelf: 'center' } });
