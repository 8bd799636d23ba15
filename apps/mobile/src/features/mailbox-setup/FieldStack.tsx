import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/theme';

/** Keeps things that belong together closer than a screen's sections are. */
export function FieldStack({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { gap: spacing.xs } });
