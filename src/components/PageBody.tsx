import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { spacing } from '../constants/theme';
import { FormScrollView } from './FormScrollView';
import { useBottomInset, useTabCapsuleInset } from './insets';
import { FOOTER_FADE_HEIGHT, PageFooter } from './PageFooter';

export interface PageBodyProps {
  /**
   * `scroll` scrolls between the gutters. `form` also avoids the keyboard. `fill` has no scrolling
   * and no padding, for a list or a web view that provides its own.
   */
  layout?: 'scroll' | 'form' | 'fill';
  /** The distance between children in the `scroll` and `form` layouts. */
  gap?: keyof typeof spacing;
  footer?: ReactNode;
  hasTabCapsule?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}

/** The content area and pinned footer that `Screen` and `Sheet` share. */
export function PageBody({
  layout = 'scroll',
  gap = 'lg',
  footer,
  hasTabCapsule = false,
  refreshControl,
  children,
}: PageBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const tabCapsuleInset = useTabCapsuleInset();
  const contentInset = hasTabCapsule ? tabCapsuleInset : bottomInset;
  const pinnedFooter = footer ? <PageFooter>{footer}</PageFooter> : null;
  const scrollProps: ScrollViewProps = {
    children,
    refreshControl,
    alwaysBounceVertical: refreshControl !== undefined,
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll a page that has no control in its body.
    tabIndex: 0,
    style: styles.fill,
    contentContainerStyle: [
      styles.content,
      { gap: spacing[gap], paddingBottom: footer ? FOOTER_FADE_HEIGHT : contentInset },
    ],
  };

  if (layout === 'form') return <FormScrollView {...scrollProps} footer={pinnedFooter} />;

  return (
    <>
      {layout === 'scroll' ? (
        <ScrollView {...scrollProps} />
      ) : (
        <View style={[styles.fill, pinnedFooter && styles.aboveFooter]}>{children}</View>
      )}
      {pinnedFooter}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aboveFooter: { marginBottom: spacing.sm },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
