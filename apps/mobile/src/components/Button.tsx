import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { opacity, radius, size, spacing, stroke, useColors, type ColorRole } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Look {
  text: ColorRole;
  ground?: ColorRole;
  pressed: ColorRole;
  border?: ColorRole;
}

const LOOKS = {
  primary: { text: 'onFill', ground: 'accentFill', pressed: 'accentFillPressed' },
  secondary: { text: 'accentText', ground: 'card', pressed: 'pressed', border: 'border' },
  quiet: { text: 'accentText', pressed: 'pressed' },
  danger: { text: 'onFill', ground: 'dangerFill', pressed: 'dangerFillPressed' },
} satisfies Record<string, Look>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** For a button inside a row or a banner. */
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  disabled = false,
  busy = false,
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const look: Look = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        look.ground && { backgroundColor: colors[look.ground] },
        look.border && { borderWidth: stroke.border, borderColor: colors[look.border] },
        pressed && { backgroundColor: colors[look.pressed] },
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.text]} />}
      {!busy && icon && <Icon icon={icon} color={look.text} />}
      <Text
        bold
        centered
        variant={compact ? 'small' : 'body'}
        color={look.text}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
});
