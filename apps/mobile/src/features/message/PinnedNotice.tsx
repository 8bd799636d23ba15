import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Column } from '@/components/Column';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, size, spacing, stroke, themedStyles } from '@/shared/theme';

interface PinnedNoticeProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress?(): void;
  testID?: string;
}

/** A warning under the header. It does not scroll, since a message can open far down. */
export function PinnedNotice({
  icon,
  title,
  detail,
  onPress,
  testID,
}: PinnedNoticeProps): ReactElement {
  const styles = useStyles();
  const face = (pressed: boolean): ReactElement => (
    <View style={[styles.notice, pressed && styles.pressed]}>
      <Icon icon={icon} color="warningText" />
      <View style={styles.words}>
        <Text bold variant="small" color="warningText">
          {title}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} color="warningText" />}
    </View>
  );
  return (
    <Column style={styles.place} testID={testID}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()}>
          {({ pressed }) => face(pressed)}
        </Pressable>
      ) : (
        face(false)
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { paddingBottom: spacing.xs },
  notice: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: stroke.border,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  pressed: { backgroundColor: colors.matchedWord },
  words: { flex: 1 },
}));
