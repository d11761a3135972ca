import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Logo } from './Logo';
import { Text } from './Text';

interface BrandHeaderProps {
  /** Trailing `IconButton`s. */
  children?: ReactNode;
}

export function BrandHeader({ children }: BrandHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Logo size="small" />
      <Text role="heading" variant="header" style={styles.name}>
        Twofold
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flex: 1 },
});
