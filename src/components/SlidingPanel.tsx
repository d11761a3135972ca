import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii } from '../constants/theme';
import { useEasedValue } from './animations';
import { useTheme } from './ThemeProvider';

const SLIDE_DISTANCE = 120;

interface SlidingPanelProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface with a rounded top that slides up on mount. */
export function SlidingPanel({ style, children }: SlidingPanelProps): ReactElement {
  const { colors } = useTheme();
  const translateY = useEasedValue(0, SLIDE_DISTANCE);

  return (
    <Animated.View
      style={[
        styles.panel,
        style,
        { backgroundColor: colors.background, transform: [{ translateY }] },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
