import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../constants/theme';
import { useTheme } from './ThemeProvider';
import { buildTextStyle } from './themeStyles';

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
  const { fontScale, themeStyles } = useTheme();

  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={[
        scale === 1
          ? themeStyles.text[variant]
          : buildTextStyle(typography[variant], fontScale * scale),
        themeStyles.color[color],
        weight && styles[weight],
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamilies.regular },
  bold: { fontFamily: fontFamilies.bold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
