import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '@/shared/theme';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

/** A line of small text behind an icon of the same colour. */
export function IconLine({
  icon,
  color = 'secondary',
  testID,
  ...text
}: TextProps & { icon: LucideIcon }): ReactElement {
  return (
    <View testID={testID} style={styles.line}>
      <View style={styles.icon}>
        <Icon icon={icon} size="small" color={color} />
      </View>
      <Text variant="small" color={color} style={styles.text} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { height: typography.small.lineHeight, justifyContent: 'center' },
  text: { flex: 1 },
});
