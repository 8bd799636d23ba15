import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { opacity, radius, size, themedStyles, type ColorRole } from '@/shared/theme';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorRole;
  /** For a button inside a field or a banner: a smaller glyph on the same target. */
  small?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  small = false,
  disabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={small ? 'medium' : 'large'} color={color} />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: opacity.disabled },
}));
