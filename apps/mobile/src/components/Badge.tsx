import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxTextScale, radius, spacing, useColors } from '@/shared/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { text: 'secondary', ground: 'pressed' },
  accent: { text: 'onFill', ground: 'accentFill' },
  warning: { text: 'warningText', ground: 'matchedWord' },
} as const;

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const colors = useColors();
  const { text, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      {icon && <Icon icon={icon} size="small" color={text} />}
      <Text variant="caption" color={text} maxFontSizeMultiplier={maxTextScale.chip}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
});
