import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii } from '../constants/theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';

const DISC_DIAMETER = 112;
const OUTER_DIAMETER = 228;
const PULSE_PERIOD_MS = 1200;
// Each ring animates to the style of the next one, so the loop has no visible restart.
const RING_STYLES = [
  { opacity: 1, transform: [{ scale: DISC_DIAMETER / OUTER_DIAMETER }] },
  { opacity: 0.6, transform: [{ scale: 0.75 }] },
  { opacity: 0.2, transform: [{ scale: 1 }] },
];
const FINAL_RING_STYLE = { opacity: 0, transform: [{ scale: 1.2 }] };

/** The contactless symbol inside expanding rings, shown while NFC is listening. */
export function PulseRings(): ReactElement {
  const { colors, isMotionReduced } = useTheme();

  return (
    <View style={styles.container}>
      {RING_STYLES.map((from, index) => (
        <Animated.View
          key={index}
          style={[
            styles.ring,
            from,
            { borderColor: colors.text },
            !isMotionReduced && {
              animationName: { from, to: RING_STYLES[index + 1] ?? FINAL_RING_STYLE },
              animationDuration: PULSE_PERIOD_MS,
              animationIterationCount: 'infinite',
              animationTimingFunction: 'linear',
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
