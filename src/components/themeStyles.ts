import { StyleSheet, type TextStyle } from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type Colors,
  type TextVariant,
} from '../constants/theme';

/** One shared style for each token, so that a render builds no style and a diff is by identity. */
export interface ThemeStyles {
  text: Record<TextVariant, TextStyle>;
  color: Record<ColorName, TextStyle>;
}

function createStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  buildStyle: (token: Token) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, buildStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, TextStyle>);
}

export function buildTextStyle(
  { fontSize, letterSpacing, lineHeight, weight }: (typeof typography)[TextVariant],
  scale: number,
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontSize: fontSize * scale,
    letterSpacing: letterSpacing * scale,
    lineHeight: lineHeight * scale,
  };
}

export function createThemeStyles(colors: Colors, fontScale: number): ThemeStyles {
  return {
    text: createStyles(typography, (metrics) => buildTextStyle(metrics, fontScale)),
    color: createStyles(colors, (color) => ({ color })),
  };
}
