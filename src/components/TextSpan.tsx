import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { fontFamilies, type ColorName, type FontWeight } from '../constants/theme';
import { useTheme } from './ThemeProvider';

interface TextSpanProps {
  weight?: FontWeight;
  color?: ColorName;
  children: ReactNode;
}

/** Restyles part of a `Text` and inherits every other attribute from it. */
export function TextSpan({ weight, color, children }: TextSpanProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      allowFontScaling={false}
      style={[weight && { fontFamily: fontFamilies[weight] }, color && { color: colors[color] }]}
    >
      {children}
    </NativeText>
  );
}
