import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { maxTextScale, radius, size, spacing, stroke, themedStyles } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Goes where the icon would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Without it the chip only informs, and is smaller. */
  onPress?(): void;
  selected?: boolean;
  /** Makes the chip a switch, with a tick while it is on. */
  checked?: boolean;
  /** Its words matter in full, so it grows instead of cutting them. */
  wraps?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  checked,
  icon = checked ? Check : undefined,
  leading,
  trailing,
  onPress,
  selected = checked,
  wraps = !onPress,
  accessibilityLabel,
  testID,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tinted = selected || !onPress;
  const face = (pressed: boolean): ReactElement => (
    <View
      testID={onPress ? undefined : testID}
      style={[
        styles.face,
        onPress && styles.tall,
        Boolean(icon ?? leading) && styles.afterIcon,
        Boolean(trailing) && styles.beforeIcon,
        tinted && styles.tinted,
        pressed && styles.pressed,
      ]}
    >
      {icon ? <Icon icon={icon} size="small" color="accentText" /> : leading}
      <Text
        variant="small"
        color={tinted ? 'accentText' : 'text'}
        numberOfLines={wraps ? undefined : 1}
        maxFontSizeMultiplier={maxTextScale.chip}
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
  if (!onPress) return face(false);
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      testID={testID}
      style={styles.target}
    >
      {({ pressed }) => face(pressed)}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  face: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radius.chip,
    borderWidth: stroke.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  afterIcon: { paddingStart: spacing.xs },
  beforeIcon: { paddingEnd: spacing.xs },
  tall: { minHeight: size.chip },
  tinted: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressed },
  label: { flexShrink: 1 },
}));
