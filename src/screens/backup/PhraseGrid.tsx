import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

interface PhraseGridProps {
  words: readonly string[];
  renderWord: (word: string, index: number) => ReactNode;
}

/** Two columns that read downwards, the same when a phrase is shown and when it is entered. */
export function PhraseGrid({ words, renderWord }: PhraseGridProps): ReactNode {
  const cells = words.map((word, index) => (
    <Fragment key={index}>{renderWord(word, index)}</Fragment>
  ));
  const rowCount = words.length / 2;

  return (
    <View style={styles.grid}>
      <View style={styles.column}>{cells.slice(0, rowCount)}</View>
      <View style={styles.column}>{cells.slice(rowCount)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
