import { getPlanDebit, type Attempt } from '../payments/attempt';
import { describeSwap } from './swapTransaction';
import type { Transaction } from './transaction';
import { formatTimestamp, sumChanges } from './transactionFields';

/** Builds the row of an attempt whose transfer the network does not list, or not yet. */
export function buildAttemptTransaction(attempt: Attempt): Transaction {
  const isExpired = attempt.state === 'expired';
  const { amountMinor, feeMinor } = getPlanDebit(attempt);
  return {
    id: attempt.id,
    ...(attempt.swap ? describeSwap(attempt.balance, attempt.swap) : { kind: 'send' }),
    balance: attempt.balance,
    amountMinor,
    feeMinor: isExpired ? 0n : feeMinor,
    status: isExpired ? 'expired' : 'pending',
    createdAt: formatTimestamp(attempt.createdAtMs),
    ...attempt.details,
    externalRef: attempt.paymentHash ?? attempt.transferId,
    changeUnits: sumChanges(),
  };
}
