import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { FittedText } from './FittedText';
import { useTheme } from './ThemeProvider';
import { Touchable } from './Touchable';

const TILE_HEIGHT = 52;

interface ChoiceTileProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A radio button that shares the width of a row equally with its siblings. */
export function ChoiceTile({ label, selected, onPress }: ChoiceTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: selected ? colors.text : colors.surface }]}
    >
      <FittedText
        align="center"
        weight={selected ? 'bold' : 'regular'}
        color={selected ? 'background' : 'text'}
      >
        {label}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, minHeight: TILE_HEIGHT, paddingHorizontal: spacing.xs, borderRadius: radii.sm },
});
