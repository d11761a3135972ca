import type { TopUp } from './topUp';
import type { Transaction } from './transaction';
import { formatTimestamp, sumChanges } from './transactionFields';
import type { Transfer } from './transfer';
import { getTransferTransaction } from './transferTransaction';

/** Only its `delivery` on the wallet network completes a top-up, whatever the backend reports. */
export function buildTopUpTransaction(topUp: TopUp, delivery: Transfer | undefined): Transaction {
  const description = {
    id: topUp.id,
    kind: topUp.kind,
    feeMinor: topUp.feeCents,
    createdAt: formatTimestamp(topUp.createdAtMs),
    counterparty: topUp.source,
    externalRef: topUp.id,
  };
  if (delivery) return { ...getTransferTransaction(delivery), ...description };
  return {
    ...description,
    balance: 'cash',
    amountMinor: topUp.expectedCents,
    status: topUp.status === 'completed' ? 'pending' : topUp.status,
    changeUnits: sumChanges(),
  };
}
