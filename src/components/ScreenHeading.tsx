import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Text } from './Text';

interface ScreenHeadingProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function ScreenHeading({ title, subtitle, actions }: ScreenHeadingProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  subtitle: { marginTop: spacing.xs },
});
