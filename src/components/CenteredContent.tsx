import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

interface CenteredContentProps {
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Takes the free height of a page and centres its children in it. */
export function CenteredContent({ gap = 'sm', children }: CenteredContentProps): ReactElement {
  return <View style={[styles.container, { gap: spacing[gap] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
