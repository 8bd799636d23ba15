import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { spacing } from '@/shared/theme';
import { CardSlice } from './CardSlice';

export function Card({ style, ...rest }: ViewProps & { tinted?: boolean }): ReactElement {
  return <CardSlice first last style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
