import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, stroke, useColors, type ColorRole } from '@/shared/theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorRole;
  fill?: ColorRole;
  /** Without a label the icon is decoration, hidden from screen readers. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'secondary',
  fill,
  label,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : DECORATION)}>
      <Glyph
        size={iconSize[size]}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={stroke.icon}
      />
    </View>
  );
});

const DECORATION = { 'aria-hidden': true };
