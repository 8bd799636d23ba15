import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { spacing, stacking } from './tokens';

export type { ColorRole, Colors } from './colors';
export * from './tokens';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once for light and once for dark, and returns the hook that picks. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light;
  };
}

interface Layout {
  /** True when a row's parts should go under each other. */
  stacked: boolean;
  /** The space at the screen's sides. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < stacking.width;
  return {
    stacked: narrow || fontScale >= stacking.textScale,
    gutter: narrow ? spacing.md : spacing.lg,
  };
}
