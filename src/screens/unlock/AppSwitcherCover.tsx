import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Logo } from '../../components/Logo';
import { useTheme } from '../../components/ThemeProvider';
import { useAppStatus } from '../../contexts/DependenciesContext';

/** Keeps balances and the recovery phrase out of the app switcher's snapshot. */
export function AppSwitcherCover(): ReactNode {
  const { colors } = useTheme();
  if (useAppStatus() === 'active') return null;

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
