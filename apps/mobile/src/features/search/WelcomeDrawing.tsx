import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/shared/theme';

/** A letter rising from its envelope, with a lens on the line that matters. */
export function WelcomeDrawing({ height }: { height: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={{ height, aspectRatio: 4 / 3 }}>
      <Svg width="100%" height="100%" viewBox="0 0 240 180">
        <Circle cx="120" cy="90" r="86" fill={colors.matchedDate} />
        <Ellipse cx="116" cy="165" rx="70" ry="5" fill={colors.accentBorder} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M50 92 116 46 182 92V150H50Z"
            fill={colors.accentFill}
            stroke={colors.accentFill}
            strokeWidth="4"
          />
          <Rect
            x="64"
            y="24"
            width="104"
            height="116"
            rx="12"
            fill={colors.card}
            stroke={colors.accentBorder}
            strokeWidth="2"
          />
          <Path d="M80 44H118" stroke={colors.idleIcon} strokeWidth="7" />
          <Path d="M80 62H150M80 78H92M80 94H134" stroke={colors.border} strokeWidth="6" />
          <Path d="M104 78H128" stroke={colors.currentMatch} strokeWidth="6" />
          <Path
            d="M48 92 116 130 184 92V150A14 14 0 0 1 170 164H62A14 14 0 0 1 48 150Z"
            fill={colors.accent}
          />
          <Path
            d="M58 156 100 127M174 156 132 127"
            stroke={colors.accentBorder}
            strokeWidth="2.5"
          />
          <Path d="M190 96 208 116" stroke={colors.text} strokeWidth="10" />
          <Circle cx="168" cy="72" r="30" fill={colors.card} stroke={colors.text} strokeWidth="6" />
          <Path
            d="M168 56 173 66.5 184.5 68 176 76 178 87.5 168 82 158 87.5 160 76 151.5 68 163 66.5Z"
            fill={colors.star}
            stroke={colors.starOutline}
            strokeWidth="2.5"
          />
          <Path
            d="M28 52V64M22 58H34M212 26V34M208 30H216"
            stroke={colors.accent}
            strokeWidth="3"
          />
        </G>
      </Svg>
    </View>
  );
}
