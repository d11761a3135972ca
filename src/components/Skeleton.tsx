import { useEffect, useState, type ReactElement } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '../constants/theme';
import { useTheme } from './ThemeProvider';

// Translucent text colour stays visible on the background, on surfaces and on tinted cards.
const OPACITY = 0.12;
/** An animated view is slow to mount, and most placeholders are gone before this time. */
const PULSE_DELAY_MS = 500;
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
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PULSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const accessibilityProps: ViewProps = {
    accessible: label !== undefined,
    role: label === undefined ? undefined : 'progressbar',
    'aria-label': label,
  };
  const style = {
    width,
    height,
    borderRadius: radii[radius],
    opacity: OPACITY,
    backgroundColor: colors.text,
  };

  if (isMotionReduced || !hasDelayElapsed) return <View {...accessibilityProps} style={style} />;
  return <Animated.View {...accessibilityProps} style={[style, PULSE_ANIMATION]} />;
}
