export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const FIELD_HEIGHT = 50;
export const MAX_FONT_SCALE = 1.3;

/** PostScript names, which are also the file names in assets/fonts. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  title: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  display: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  hero: { fontSize: 36, lineHeight: 43, letterSpacing: -1 },
  clock: { fontSize: 72, lineHeight: 82, letterSpacing: -3 },
} as const;

export type TextSize = keyof typeof textSizes;
