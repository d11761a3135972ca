import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import type { Transaction } from '../../domain/history/transaction';
import {
  getCrossBalanceRefund,
  isDebit,
  isInFlight,
} from '../../domain/history/transactionAmounts';

function describeRefund(transaction: Transaction): string {
  const { balance, feeMinor, isRefundPending } = transaction;
  if (isRefundPending) return `The money is on its way back to your ${BALANCE_NAMES[balance]}.`;
  const refund = getCrossBalanceRefund(transaction);
  if (refund) return `The money came back as ${BALANCE_NAMES[refund.kind]}.`;
  return `The money is back in your ${BALANCE_NAMES[balance]}${feeMinor > 0n ? ', less the fee' : ''}.`;
}

function describeOutcome(transaction: Transaction): string {
  const { kind, status, balance } = transaction;
  const balanceName = BALANCE_NAMES[balance];
  if (!isDebit(transaction)) {
    return status === 'pending'
      ? `This isn't in your ${balanceName} yet.`
      : `Nothing was added to your ${balanceName}.`;
  }
  if (status === 'pending') return "This is still on its way. Don't send it again.";
  if (status === 'failed') return `This didn't go through. ${describeRefund(transaction)}`;
  // `expired` is inferred from the absence of a transfer, which the network can still list later.
  const advice =
    kind === 'send'
      ? 'Check with the payee before you pay again.'
      : 'Check your balances before you convert again.';
  return `This was probably never sent. The network has no record of it so far. ${advice}`;
}

/** Says where the money of a transaction is, unless it has completed. */
export function OutcomeBanner({ transaction }: { transaction: Transaction }): ReactNode {
  if (transaction.status === 'completed') return null;

  const message = describeOutcome(transaction);
  return isInFlight(transaction) ? (
    <Banner variant="warning" icon="clock" message={message} />
  ) : (
    <Banner message={message} />
  );
}
