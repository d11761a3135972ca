import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants/theme';
import { useTheme } from './ThemeProvider';

export interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Multiplies the variant's size, on top of the theme's font scale. */
  scale?: number;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  scale = 1,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const metrics = typography[variant];
  const totalScale = fontScale * scale;
  const themedStyle: TextStyle = {
    color: colors[color],
    fontFamily: fontFamilies[weight ?? metrics.weight],
    fontSize: metrics.fontSize * totalScale,
    letterSpacing: metrics.letterSpacing * totalScale,
    lineHeight: metrics.lineHeight * totalScale,
    textAlign: align,
  };

  return <NativeText {...textProps} allowFontScaling={false} style={[themedStyle, style]} />;
}
