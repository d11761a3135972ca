import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';

import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';
import { useTheme } from './ThemeProvider';
import { useBreakpoints } from './useBreakpoints';

const DIAMETER = 96;
const SHORT_SCREEN_DIAMETER = 72;
const INITIAL_SCALE = 0.4;
/** Settles in about 450 ms, after one visible overshoot. */
const SPRING_CONFIG = { stiffness: 260, damping: 18, mass: 1 };
const STATUS_STYLES = {
  success: { fill: 'cashTint', color: 'success', defaultIcon: 'check' },
  pending: { fill: 'bitcoinTint', color: 'warning', defaultIcon: 'clock' },
  failed: { fill: 'dangerTint', color: 'danger', defaultIcon: 'x' },
  neutral: { fill: 'surface', color: 'text', defaultIcon: 'info' },
} as const;

export interface StatusDiscProps {
  status: keyof typeof STATUS_STYLES;
  icon?: IconName;
}

export function StatusDisc({ status, icon }: StatusDiscProps): ReactElement {
  const { colors, isMotionReduced } = useTheme();
  const { isShort } = useBreakpoints();
  const [scale] = useState(() => new Animated.Value(1));
  const { fill, color, defaultIcon } = STATUS_STYLES[status];

  useLayoutEffect(() => {
    if (status !== 'success' || isMotionReduced) return;
    scale.setValue(INITIAL_SCALE);
    Animated.spring(scale, { ...SPRING_CONFIG, toValue: 1, useNativeDriver: true }).start();
  }, [scale, status, isMotionReduced]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Disc diameter={isShort ? SHORT_SCREEN_DIAMETER : DIAMETER} backgroundColor={colors[fill]}>
        <Icon name={icon ?? defaultIcon} size="extraLarge" color={color} />
      </Disc>
    </Animated.View>
  );
}
