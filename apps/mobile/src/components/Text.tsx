import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamily,
  maxTextScale,
  spacing,
  themedStyles,
  typography,
  type ColorRole,
} from '@/shared/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  bold?: boolean;
  centered?: boolean;
}

const HEADINGS = ['title', 'heading', 'subheading'];

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={HEADINGS.includes(variant) ? maxTextScale.heading : maxTextScale.body}
      style={[
        styles.text,
        variants[variant],
        inks[color],
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  // Lets a browser break a long word to fit, as a phone does.
  text: { minWidth: spacing.none },
  bold: { fontFamily: fontFamily.bold },
  centered: { textAlign: 'center' },
});
