import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useLoopProgress } from './animations';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';

const DISC_DIAMETER = 112;
const OUTER_DIAMETER = 228;
const PULSE_PERIOD_MS = 1200;
// Each ring ends where the next one starts, so the loop has no visible restart.
const RING_KEYFRAMES = [
  { scale: [0.49, 0.75], opacity: [1, 0.6] },
  { scale: [0.75, 1], opacity: [0.6, 0.2] },
  { scale: [1, 1.2], opacity: [0.2, 0] },
];

/** The contactless symbol inside expanding rings, shown while NFC is listening. */
export function PulseRings(): ReactElement {
  const { colors } = useTheme();
  const progress = useLoopProgress(PULSE_PERIOD_MS);

  function interpolateProgress(outputRange: number[]): Animated.AnimatedInterpolation<number> {
    return progress.interpolate({ inputRange: [0, 1], outputRange });
  }

  return (
    <View style={styles.container}>
      {RING_KEYFRAMES.map(({ scale, opacity }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.ring,
            {
              borderColor: colors.text,
              opacity: interpolateProgress(opacity),
              transform: [{ scale: interpolateProgress(scale) }],
            },
          ]}
        />
      ))}
      <Disc diameter={DISC_DIAMETER} backgroundColor={colors.text}>
        <Icon name="contactless" size="extraLarge" color="background" />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: OUTER_DIAMETER,
    height: OUTER_DIAMETER,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
