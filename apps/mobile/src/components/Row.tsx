import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { radius, size, spacing, themedStyles, useColors, type ColorRole } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  icon?: LucideIcon;
  title: string;
  description?: string;
  descriptionColor?: ColorRole;
  danger?: boolean;
  onPress?(): void;
  /** Replaces the chevron of a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  testID?: string;
}

/** A row of a `RowGroup`. */
export function Row({
  icon,
  title,
  description,
  descriptionColor = 'secondary',
  danger = false,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="idleIcon" />,
  busy = false,
  testID,
}: RowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const content = (
    <>
      {icon && (
        <View style={[styles.tile, danger && styles.dangerTile]}>
          <Icon icon={icon} color={danger ? 'danger' : 'accentText'} />
        </View>
      )}
      <View style={styles.words}>
        <Text bold color={danger ? 'dangerText' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="small" color={descriptionColor}>
            {description}
          </Text>
        ) : null}
      </View>
      {busy ? <ActivityIndicator aria-hidden color={colors.accent} /> : trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colors.accentTint,
  },
  dangerTile: { backgroundColor: colors.dangerTint },
  words: { flex: 1 },
}));
