import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { radius, size, spacing, themedStyles } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChoiceRowProps {
  title: string;
  description?: string;
  checked: boolean;
  onPress(): void;
}

/** One of the choices in a sheet, of which one holds. */
export function ChoiceRow({ title, description, checked, onPress }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, checked && styles.checked, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text bold={checked} color={checked ? 'accentText' : 'text'} numberOfLines={1}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" color="secondary" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </View>
      {checked && <Icon icon={Check} color="accentText" />}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1 },
}));
