import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '../constants/theme';
import { useTheme } from './ThemeProvider';

// Translucent text colour stays visible on the background, on surfaces and on tinted cards.
const OPACITY = 0.12;
const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: OPACITY }, to: { opacity: OPACITY / 2 } },
  animationDuration: '700ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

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
  const { colors, isMotionReduced } = useTheme();

  return (
    <Animated.View
      accessible={label !== undefined}
      role={label === undefined ? undefined : 'progressbar'}
      aria-label={label}
      style={[
        { width, height, borderRadius: radii[radius] },
        { opacity: OPACITY, backgroundColor: colors.text },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
