import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';
import { maxTextScale, spacing, stacking } from './tokens';

export type { ColorRole, Colors } from './colors';
export * from './tokens';

interface Layout {
  /** True when a row's parts should go under each other. */
  stacked: boolean;
  /** The space at the screen's sides. */
  gutter: number;
  /** How much larger than its token body text is drawn. */
  textScale: number;
}

const IsDarkContext = createContext(false);
const LayoutContext = createContext<Layout>({ stacked: false, gutter: spacing.lg, textScale: 1 });

/** Listens to the system once, where each text and row would otherwise listen for itself. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < stacking.width;
  const layout = useMemo(
    () => ({
      stacked: narrow || fontScale >= stacking.textScale,
      gutter: narrow ? spacing.md : spacing.lg,
      textScale: Math.min(fontScale, maxTextScale.body),
    }),
    [narrow, fontScale],
  );
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </IsDarkContext>
  );
}

export function useLayout(): Layout {
  return useContext(LayoutContext);
}

export function useColors(): Colors {
  return useContext(IsDarkContext) ? darkColors : lightColors;
}

/** Returns the hook that gives a style sheet for light or for dark, each built at its first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(build(colors)));
    return sheets.get(colors)!;
  };
}
