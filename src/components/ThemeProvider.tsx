import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { colorsByScheme, MAX_FONT_SCALE, type Colors, type ColorScheme } from '../constants/theme';
import { useReduceMotion } from './useReduceMotion';

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The system font scale, clamped at `MAX_FONT_SCALE`. */
  fontScale: number;
  isMotionReduced: boolean;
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
  const theme = useMemo(
    () => ({
      colorScheme,
      colors: colorsByScheme[colorScheme],
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      isMotionReduced,
    }),
    [colorScheme, fontScale, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}
