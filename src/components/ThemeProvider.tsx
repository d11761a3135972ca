import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { colorsByScheme, MAX_FONT_SCALE, type Colors, type ColorScheme } from '../constants/theme';
import { createThemeStyles, type ThemeStyles } from './themeStyles';
import { useReduceMotion } from './useReduceMotion';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The system font scale, clamped at `MAX_FONT_SCALE`. */
  fontScale: number;
  isMotionReduced: boolean;
  themeStyles: ThemeStyles;
}

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  fontScale: number;
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  colorScheme,
  fontScale,
  children,
}: ThemeProviderProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const theme = useMemo(() => {
    const colors = colorsByScheme[colorScheme];
    const clampedScale = Math.min(fontScale, MAX_FONT_SCALE);
    const themeStyles = createThemeStyles(colors, clampedScale);
    return { colorScheme, colors, fontScale: clampedScale, isMotionReduced, themeStyles };
  }, [colorScheme, fontScale, isMotionReduced]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
