import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { useTheme } from './ThemeProvider';

const DOT_DIAMETER = 6;

interface PageIndicatorProps {
  pageCount: number;
  selectedIndex: number;
}

export function PageIndicator({ pageCount, selectedIndex }: PageIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { width: 3 * DOT_DIAMETER, backgroundColor: colors.text };
  const unselectedStyle = { width: DOT_DIAMETER, backgroundColor: colors.border };

  return (
    <View style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === selectedIndex ? selectedStyle : unselectedStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: DOT_DIAMETER },
  dot: { height: DOT_DIAMETER, borderRadius: radii.full },
});
