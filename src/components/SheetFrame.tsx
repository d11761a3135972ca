import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { SlidingPanel } from './SlidingPanel';
import { useTheme } from './ThemeProvider';
import { ToastOutlet } from './ToastProvider';

interface SheetFrameProps {
  children: ReactNode;
}

/** Wraps the stack of `Sheet` pages of one modal route. */
export function SheetFrame({ children }: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const content = (
    <>
      {children}
      <ToastOutlet />
    </>
  );

  // The iOS page sheet has its own backdrop, top gap, corners and transition.
  if (Platform.OS === 'ios') return <View style={styles.fill}>{content}</View>;

  const paddingTop = Math.max(insets.top, spacing.sm) + spacing.sm;
  return (
    <View style={[styles.backdrop, { paddingTop, backgroundColor: colors.backdrop }]}>
      <SlidingPanel style={styles.fill}>{content}</SlidingPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, overflow: 'hidden' },
});
