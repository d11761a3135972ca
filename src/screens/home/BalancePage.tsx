import type { ReactNode } from 'react';

import { BalanceCard } from '../../components/BalanceCard';
import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { usePreferences } from '../../contexts/PreferencesContext';
import { formatMoneyParts } from '../../domain/money/formatMoney';
import type { BalanceKind } from '../../domain/money/money';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline, useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { BalanceEstimate } from './BalanceEstimate';
import { LastUpdated } from './LastUpdated';

interface BalancePageProps {
  kind: BalanceKind;
  purpose: string;
}

export function BalancePage({ kind, purpose }: BalancePageProps): ReactNode {
  const balance = useWalletSnapshot('balances')?.[kind];
  const { isBalanceHidden } = usePreferences();
  const isOffline = useIsOffline();
  const format = useMoneyFormat();
  const parts = balance && formatMoneyParts(balance, format);

  return (
    <BalanceCard kind={kind} title={BALANCE_NAMES[kind]} detail={purpose} testID={`${kind}-card`}>
      <FittedAmount
        value={parts?.value}
        unit={parts?.unit}
        size="medium"
        align="left"
        masked={isBalanceHidden}
        fadesOnChange
        testID={`${kind}-balance`}
      />
      <Text variant="caption" color="textMuted">
        {isBalanceHidden ? 'Balance hidden' : <BalanceEstimate kind={kind} balance={balance} />}
      </Text>
      {isOffline && <LastUpdated />}
    </BalanceCard>
  );
}
