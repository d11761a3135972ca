import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BalanceBadge } from '../../components/BalanceBadge';
import { Text } from '../../components/Text';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { spacing } from '../../constants/theme';
import type { BalanceKind } from '../../domain/money/money';

/** Names the balances that a payment can credit, which do not depend on Home's selected card. */
export function DestinationLabel({ balances }: { balances: BalanceKind[] }): ReactNode {
  return (
    <View style={styles.row}>
      {balances.map((kind) => (
        <BalanceBadge key={kind} kind={kind} />
      ))}
      <Text variant="caption" weight="bold" style={styles.text}>
        Arrives in {balances.map((kind) => BALANCE_NAMES[kind]).join(' or ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1, marginLeft: spacing.xs },
});
