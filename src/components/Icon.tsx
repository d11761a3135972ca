import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import type { ColorName } from '../constants/theme';
import { StrokeIcon } from './StrokeIcon';
import { useTheme } from './ThemeProvider';

const CUSTOM_PATHS = {
  contactless:
    'M4.5 12h.01M8.2 9.2a5 5 0 0 1 0 5.6M12 6.4a10 10 0 0 1 0 11.2M15.8 3.5a14.5 14.5 0 0 1 0 17',
  scan: 'M3 8V5a2 2 0 0 1 2-2h3M16 3h3a2 2 0 0 1 2 2v3M21 16v3a2 2 0 0 1-2 2h-3M8 21H5a2 2 0 0 1-2-2v-3M7 12h10',
  'swap-direction': 'M2 7l4-4 4 4M6 3v13a4 4 0 0 0 4 4h1M22 17l-4 4-4-4M18 21V8a4 4 0 0 0-4-4h-1',
};

type CustomIconName = keyof typeof CUSTOM_PATHS;
export type IconName = CustomIconName | keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof sizeStyles;
  color?: ColorName;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_PATHS;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 'medium',
  color = 'text',
}: IconProps): ReactElement {
  const { colors, themeStyles } = useTheme();

  if (isCustomIcon(name)) {
    const { fontSize } = sizeStyles[size];
    return <StrokeIcon path={CUSTOM_PATHS[name]} size={fontSize} color={colors[color]} />;
  }
  // `useAppFonts` has loaded the font. Feather's own component would check that for each icon.
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, sizeStyles[size], themeStyles.color[color]]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: 'none' },
});

const sizeStyles = StyleSheet.create({
  small: { fontSize: 16 },
  medium: { fontSize: 20 },
  large: { fontSize: 24 },
  extraLarge: { fontSize: 48 },
});
