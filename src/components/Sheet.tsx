import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationBar } from './NavigationBar';
import { PageBody, type PageBodyProps } from './PageBody';
import { useTheme } from './ThemeProvider';

interface SheetProps extends Omit<PageBodyProps, 'hasTabCapsule'> {
  title?: string;
  onBack?: () => void;
  /** Omit it while the sheet must stay open, such as during a payment. */
  onClose?: () => void;
  testID?: string;
}

/** One page inside a `SheetFrame`. */
export function Sheet({ title, onBack, onClose, testID, ...bodyProps }: SheetProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      testID={testID}
      onAccessibilityEscape={onBack ?? onClose}
      style={[styles.sheet, { backgroundColor: colors.background }]}
    >
      <NavigationBar title={title} onBack={onBack} onClose={onClose} />
      <PageBody {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
});
