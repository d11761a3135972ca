import type { ReactNode } from 'react';

import { DetailRow } from '../../components/DetailRow';
import { Group } from '../../components/Group';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { usePreferences } from '../../contexts/PreferencesContext';
import type { Transaction } from '../../domain/history/transaction';
import { formatMoney } from '../../domain/money/formatMoney';
import { getPaymentAmounts } from '../../domain/payments/paymentAmounts';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useWalletSnapshot } from '../../hooks/useWalletSnapshot';
import { MemoRow } from '../shared/MemoRow';
import { SuccessActionBanner } from '../shared/SuccessActionBanner';

/** The details of a completed payment. */
export function PaymentReceipt({ transaction }: { transaction: Transaction }): ReactNode {
  const { balance, counterparty, memo } = transaction;
  const balances = useWalletSnapshot('balances');
  const { isBalanceHidden } = usePreferences();
  const format = useMoneyFormat();

  return (
    <>
      <SuccessActionBanner transaction={transaction} />
      <Group>
        {counterparty === undefined && memo !== undefined && <MemoRow memo={memo} />}
        <DetailRow label="Fee" value={formatMoney(getPaymentAmounts(transaction).fee, format)} />
        {!isBalanceHidden && (
          <DetailRow
            label={`${BALANCE_NAMES[balance]} left`}
            value={balances && formatMoney(balances[balance], format)}
            bold
          />
        )}
      </Group>
    </>
  );
}
