import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { durationsMs } from '../constants/theme';
import { useTheme } from './ThemeProvider';

function startTiming(value: Animated.Value, toValue: number, durationMs: number): void {
  Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.poly(3)),
    useNativeDriver: true,
  }).start();
}

/** Returns a value that starts at `initialValue` and eases to each new `targetValue`. */
export function useEasedValue(
  targetValue: number,
  initialValue: number = targetValue,
): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));
  const previousTargetRef = useRef(initialValue);

  useEffect(() => {
    if (previousTargetRef.current === targetValue) return;
    previousTargetRef.current = targetValue;
    if (isMotionReduced) value.setValue(targetValue);
    else startTiming(value, targetValue, durationsMs.slide);
  }, [value, targetValue, isMotionReduced]);

  return value;
}

/** Returns an opacity that fades in from 0 whenever `content` changes after mount. */
export function useFadeOnChange(content: string | undefined): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const previousContentRef = useRef(content);

  useLayoutEffect(() => {
    if (previousContentRef.current === content) return;
    previousContentRef.current = content;
    if (isMotionReduced) return;
    opacity.setValue(0);
    startTiming(opacity, 1, durationsMs.fade);
  }, [opacity, content, isMotionReduced]);

  return opacity;
}
