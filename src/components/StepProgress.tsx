import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { FittedText } from './FittedText';
import { useTheme } from './ThemeProvider';
import { useAnnouncement } from './useAnnouncement';

interface StepProgressProps {
  label: string;
  steps: readonly string[];
  currentIndex: number;
}

export function StepProgress({ label, steps, currentIndex }: StepProgressProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(steps[currentIndex]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={steps.length}
      aria-valuenow={currentIndex + 1}
      aria-valuetext={steps[currentIndex]}
      style={styles.row}
    >
      {steps.map((step, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={step} style={styles.step}>
            <View
              style={[styles.bar, { backgroundColor: isReached ? colors.text : colors.border }]}
            />
            <FittedText
              variant="caption"
              align="center"
              weight={index === currentIndex ? 'bold' : 'regular'}
              color={isReached ? 'text' : 'textMuted'}
            >
              {step}
            </FittedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  step: { flex: 1, gap: spacing.sm },
  bar: { height: spacing.xs, borderRadius: radii.full },
});
