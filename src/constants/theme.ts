export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  text: '#000000',
  textMuted: '#63636B',
  surface: '#F3F3F4',
  border: '#E4E4E7',
  backdrop: 'rgba(0, 0, 0, 0.2)',
  cash: '#0B7A4B',
  success: '#0B7A4B',
  bitcoin: '#AD4F08',
  warning: '#AD4F08',
  danger: '#C4281C',
  cashTint: '#E3F5EB',
  bitcoinTint: '#FEF0DC',
  dangerTint: '#FDECEA',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#000000',
  text: '#FFFFFF',
  textMuted: '#A8A8B0',
  surface: '#1B1B1E',
  border: '#2D2D31',
  // Grey, because a black backdrop would hide the edge of a black sheet.
  backdrop: 'rgba(60, 60, 66, 0.75)',
  cash: '#3DDC97',
  success: '#3DDC97',
  bitcoin: '#F7931A',
  warning: '#F7931A',
  danger: '#FF7A6E',
  cashTint: '#0C2419',
  bitcoinTint: '#2A1A05',
  dangerTint: '#2E100D',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Colours that are identical in both schemes. */
export const fixedColors = {
  cash: '#3DDC97',
  bitcoin: '#F7931A',
  black: '#000000',
  white: '#FFFFFF',
  shadow: 'rgba(0, 0, 0, 0.12)',
} as const;

export const fontFamilies = { regular: 'SpaceMono_400Regular', bold: 'SpaceMono_700Bold' } as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  amount: { fontSize: 44, lineHeight: 52, letterSpacing: -2, weight: 'bold' },
  amountMedium: { fontSize: 40, lineHeight: 48, letterSpacing: -2, weight: 'bold' },
  amountSmall: { fontSize: 32, lineHeight: 40, letterSpacing: -1.5, weight: 'bold' },
  display: { fontSize: 34, lineHeight: 42, letterSpacing: -1, weight: 'bold' },
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -1, weight: 'bold' },
  unit: { fontSize: 20, lineHeight: 28, letterSpacing: 0, weight: 'bold' },
  header: { fontSize: 17, lineHeight: 24, letterSpacing: 0, weight: 'bold' },
  button: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'bold' },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.2;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 24, sheet: 32, full: 999 } as const;

export const sizes = { touchTarget: 44, row: 48, control: 56, tabCapsule: 62 } as const;

export const durationsMs = { fade: 180, slide: 200 } as const;
