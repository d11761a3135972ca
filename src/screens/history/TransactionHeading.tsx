import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { FittedAmount } from '../../components/FittedAmount';
import { AMOUNT_COLORS } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useBreakpoints } from '../../components/useBreakpoints';
import { spacing } from '../../constants/theme';
import type { Transaction } from '../../domain/history/transaction';
import { getTransactionTitle } from '../../domain/history/transactionTitle';
import { formatMoneyParts } from '../../domain/money/formatMoney';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeAmount } from './describeAmount';
import { KIND_ICONS } from './transactionLabels';
import { useFavouriteNames } from './useFavouriteNames';

export function TransactionHeading({ transaction }: { transaction: Transaction }): ReactNode {
  const { isShort } = useBreakpoints();
  const { sign, money, variant } = describeAmount(transaction);
  const { value, unit } = formatMoneyParts(money, useMoneyFormat());
  const title = getTransactionTitle(transaction, useFavouriteNames());

  return (
    <View style={styles.heading}>
      {!isShort && <Avatar icon={KIND_ICONS[transaction.kind]} size="large" />}
      <Text weight="bold" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <FittedAmount value={sign + value} unit={unit} color={AMOUNT_COLORS[variant]} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
});
