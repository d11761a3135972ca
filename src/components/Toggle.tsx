import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useEasedValue } from './animations';
import { useTheme } from './ThemeProvider';

const TRACK_WIDTH = 50;
const TRACK_BORDER_WIDTH = 2;
const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * TRACK_BORDER_WIDTH;

interface ToggleProps {
  value: boolean;
}

/** The visual part of a switch. `ToggleRow` supplies the role and the touch target. */
export function Toggle({ value }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  const progress = useEasedValue(value ? 1 : 0);
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [0, THUMB_TRAVEL] });
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.7, 1] });
  const trackColors = value
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.textMuted };
  const thumbColor = value ? colors.background : colors.textMuted;

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: thumbColor, transform: [{ translateX }, { scale }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, borderWidth: TRACK_BORDER_WIDTH, borderRadius: radii.full },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radii.full },
});
