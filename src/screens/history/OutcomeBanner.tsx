import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import type { Transaction } from '../../domain/history/transaction';
import { isDebit } from '../../domain/history/transactionAmounts';
import { getOtherBalanceKind } from '../../domain/money/money';

function describeOutcome(transaction: Transaction): string {
  const { status, balance, feeMinor, isRefundPending, changeUnits } = transaction;
  const balanceName = BALANCE_NAMES[balance];
  if (!isDebit(transaction)) {
    return status === 'pending'
      ? `This isn't in your ${balanceName} yet.`
      : `Nothing was added to your ${balanceName}.`;
  }
  if (status === 'pending') return "This is still on its way. Don't send it again.";
  if (status === 'expired') return `This was never sent. Nothing left your ${balanceName}.`;
  if (isRefundPending)
    return `This didn't go through. The money is on its way back to your ${balanceName}.`;
  const otherBalance = getOtherBalanceKind(balance);
  if (changeUnits[otherBalance] > 0n) {
    return `This didn't go through. The money came back as ${BALANCE_NAMES[otherBalance]}.`;
  }
  return `This didn't go through. The money is back in your ${balanceName}${feeMinor > 0n ? ', less the fee' : ''}.`;
}

/** Says where the money of a transaction is, unless it has completed. */
export function OutcomeBanner({ transaction }: { transaction: Transaction }): ReactNode {
  const { status, isRefundPending } = transaction;
  if (status === 'completed') return null;

  const message = describeOutcome(transaction);
  return status === 'pending' || isRefundPending ? (
    <Banner variant="warning" icon="clock" message={message} />
  ) : (
    <Banner message={message} />
  );
}
