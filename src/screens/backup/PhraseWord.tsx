import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../components/FittedText';
import { Text } from '../../components/Text';
import { useTheme } from '../../components/ThemeProvider';
import { radii, sizes, spacing } from '../../constants/theme';

/** Pads with a no-break space, which aligns the words in the monospaced font. */
export function formatWordNumber(index: number): string {
  return String(index + 1).padEnd(2, '\u00A0');
}

export function PhraseWord({ word, index }: { word: string; index: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <Text variant="caption" color="textMuted">
        {formatWordNumber(index)}
      </Text>
      <FittedText testID="phrase-word" weight="bold" style={styles.word}>
        {word}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
  },
  word: { flex: 1 },
});
