import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceBadge } from '../../components/BalanceBadge';
import { BalanceCard } from '../../components/BalanceCard';
import { FittedAmount } from '../../components/FittedAmount';
import { useTheme } from '../../components/ThemeProvider';
import { radii, sizes, spacing } from '../../constants/theme';
import type { MoneyParts } from '../../domain/money/formatMoney';
import type { BalanceKind } from '../../domain/money/money';
import { useIsCompactLayout } from './useIsCompactLayout';

interface AmountCardProps {
  kind: BalanceKind;
  title: string;
  detail?: string;
  /** `undefined` renders a placeholder. */
  amount: MoneyParts | undefined;
  isMuted: boolean;
  /** A control after the amount. */
  children?: ReactNode;
}

/** One side of a conversion. On a short screen it is one line, which leaves room for the quote. */
export function AmountCard({ amount, isMuted, children, ...card }: AmountCardProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const content = (
    <View style={styles.row}>
      {isCompact && <BalanceBadge kind={card.kind} />}
      <View style={styles.amount}>
        <FittedAmount
          value={amount?.value}
          unit={amount?.unit}
          size="small"
          align="left"
          color={isMuted ? 'textMuted' : 'text'}
          testID={`${card.kind}-amount`}
        />
      </View>
      {children}
    </View>
  );

  return isCompact ? (
    <View
      role="group"
      aria-label={card.title}
      style={[styles.compactCard, { backgroundColor: colors[`${card.kind}Tint`] }]}
    >
      {content}
    </View>
  ) : (
    <BalanceCard {...card} size="small">
      {content}
    </BalanceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  amount: { flex: 1 },
  compactCard: { paddingLeft: spacing.md, paddingRight: spacing.xs, borderRadius: radii.lg },
});
