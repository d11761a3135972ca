import { createContext, use, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from './Logo';
import { useTheme } from './ThemeProvider';

export const IsCoveredContext = createContext(false);

/** Hides its window while `IsCoveredContext` is true. On Android, each `Modal` is its own window. */
export function WindowCover(): ReactElement | null {
  const { colors } = useTheme();
  if (!use(IsCoveredContext)) return null;

  const cover = (
    <View
      testID="app-switcher-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      <Logo size="large" />
    </View>
  );
  // An iOS sheet is presented above the root view, and only a window overlay covers it.
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
