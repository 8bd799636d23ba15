export const spacing = {
  none: 0,
  xxs: 4,
  xs: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radius = { mark: 4, chip: 12, control: 16, group: 20, card: 24, round: 999 } as const;

export const stroke = { border: 1, focus: 2, icon: 2.4 } as const;

export const iconSize = { small: 16, medium: 20, large: 24 } as const;

export const size = {
  touch: 48,
  button: 52,

  chip: 40,
  longestChip: 240,
  iconTile: 40,
  handle: 40,
  track: 6,
  content: 720,
  form: 560,
  /** How far past the screen a list draws: FlashList's default on phones, and half a browser's. */
  drawnAhead: 250,
} as const;

export const opacity = { disabled: 0.45 } as const;

/** One family name per weight, because Android cannot pick a weight from a loaded family. */
export const fontFamily = { regular: 'PretendardJP-Medium', bold: 'PretendardJP-Bold' } as const;

export const typography = {
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fontFamily.bold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** How far text follows the system's text size. */
export const maxTextScale = { body: 1.5, heading: 1.35, chip: 1.3 } as const;

/** Rows stack below this width, or from this text scale on. */
export const stacking = { width: 360, textScale: 1.3 } as const;

export const spring = { damping: 20, stiffness: 220, mass: 1, overshootClamping: true } as const;
