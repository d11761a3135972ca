import { memo, type ReactElement, type ReactNode } from 'react';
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

interface CardHeaderProps extends BalanceBadgeProps {
  title: string;
  detail?: string;
  size: keyof typeof TITLE_PROPS;
}

interface BalanceCardProps extends Omit<CardHeaderProps, 'size'> {
  size?: CardHeaderProps['size'];
  testID?: string;
  children: ReactNode;
}

/** Memoized, because each key press in Convert renders both cards. */
const CardHeader = memo(function CardHeader({
  kind,
  title,
  detail,
  size,
}: CardHeaderProps): ReactElement {
  const { isNarrow } = useBreakpoints();

  return (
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
  );
});

export function BalanceCard({
  kind,
  title,
  detail,
  size = 'large',
  testID,
  children,
}: BalanceCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      role="group"
      aria-label={title}
      testID={testID}
      style={[styles.card, styles[size], { backgroundColor: colors[TINTS[kind]] }]}
    >
      <CardHeader kind={kind} title={title} detail={detail} size={size} />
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
