import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { BalanceBadge, type BalanceBadgeProps } from './BalanceBadge';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { useBreakpoints } from './useBreakpoints';

const TINTS = { cash: 'cashTint', bitcoin: 'bitcoinTint' } as const;
const TITLE_PROPS = {
  large: { weight: 'bold' },
  small: { variant: 'caption', color: 'textMuted' },
} as const;
const LARGE_MIN_HEIGHT = 164;

interface BalanceCardProps extends BalanceBadgeProps {
  title: string;
  detail?: string;
  size?: keyof typeof TITLE_PROPS;
  testID?: string;
  children: ReactNode;
}

export function BalanceCard({
  kind,
  title,
  detail,
  size = 'large',
  testID,
  children,
}: BalanceCardProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useBreakpoints();

  return (
    <View
      role="group"
      aria-label={title}
      testID={testID}
      style={[styles.card, styles[size], { backgroundColor: colors[TINTS[kind]] }]}
    >
      <View style={styles.header}>
        <BalanceBadge kind={kind} />
        <View style={[styles.labels, !isNarrow && styles.inlineLabels]}>
          <Text {...TITLE_PROPS[size]}>{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderRadius: radii.lg,
  },
  large: { flexGrow: 1, minHeight: LARGE_MIN_HEIGHT },
  small: { paddingBottom: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  inlineLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
