import type { ReactElement } from 'react';
import { Animated, type DimensionValue } from 'react-native';

import { radii } from '../constants/theme';
import { useLoopProgress } from './animations';
import { useTheme } from './ThemeProvider';

const PULSE_PERIOD_MS = 1400;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
  /** Without a label, screen readers skip the placeholder. */
  label?: string;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'sm',
  label,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  // Translucent text colour stays visible on the background, on surfaces and on tinted cards.
  const opacity = useLoopProgress(PULSE_PERIOD_MS).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [0.12, 0.05, 0.12],
  });

  return (
    <Animated.View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'progressbar'}
      aria-label={label}
      style={{ width, height, opacity, borderRadius: radii[radius], backgroundColor: colors.text }}
    />
  );
}
