import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from './insets';
import { useTheme } from './ThemeProvider';

/** The height above the footer in which scrolling content fades out. */
export const FOOTER_FADE_HEIGHT = spacing.lg;

export const IsInFooterContext = createContext(false);

interface PageFooterProps {
  children: ReactNode;
}

export function PageFooter({ children }: PageFooterProps): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useBottomInset();
  // The fade is a shadow, so that the first screen does not load react-native-svg.
  const blurRadius = FOOTER_FADE_HEIGHT / 2;
  const boxShadow = `0 -${blurRadius}px ${blurRadius}px ${backgroundColor}`;

  return (
    <View style={[styles.footer, { paddingBottom, backgroundColor, boxShadow }]}>
      <IsInFooterContext value>{children}</IsInFooterContext>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
