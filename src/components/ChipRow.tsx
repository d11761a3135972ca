import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

interface ChipRowProps {
  /** `scroll` is one line that extends over the parent's gutters. `wrap` is centred. */
  variant?: 'wrap' | 'scroll';
  children: ReactNode;
}

export function ChipRow({ variant = 'wrap', children }: ChipRowProps): ReactElement {
  if (variant === 'wrap') return <View style={styles.wrap}>{children}</View>;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
