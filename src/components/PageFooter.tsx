import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from './insets';
import { useTheme } from './ThemeProvider';

interface PageFooterProps {
  children: ReactNode;
}

export function PageFooter({ children }: PageFooterProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();

  return (
    <View style={[styles.footer, { paddingBottom, backgroundColor: colors.background }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
