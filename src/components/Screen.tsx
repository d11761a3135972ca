import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { NavigationBar } from './NavigationBar';
import { PageBody, type PageBodyProps } from './PageBody';
import { ScreenHeading } from './ScreenHeading';
import { useTheme } from './ThemeProvider';

interface ScreenProps extends PageBodyProps {
  title?: string;
  subtitle?: string;
  /** `IconButton`s beside the title. */
  actions?: ReactNode;
  /** Progress text in the navigation bar, such as "Step 1 of 2". */
  step?: string;
  onBack?: () => void;
  testID?: string;
}

/** A full-window page. */
export function Screen({
  title,
  subtitle,
  actions,
  step,
  onBack,
  testID,
  children,
  ...bodyProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      testID={testID}
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.background }]}
    >
      {(step !== undefined || onBack !== undefined) && (
        <View style={styles.navigationBar}>
          <NavigationBar step={step} onBack={onBack} />
        </View>
      )}
      <PageBody {...bodyProps}>
        {title !== undefined && (
          <View style={bodyProps.layout === 'fill' && styles.paddedHeading}>
            <ScreenHeading title={title} subtitle={subtitle} actions={actions} />
          </View>
        )}
        {children}
      </PageBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  navigationBar: { marginBottom: -spacing.sm },
  paddedHeading: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
