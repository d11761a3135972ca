import type { Transaction, TransactionStatus } from './transaction';
import { getTransferChange, type Transfer } from './transfer';

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function getTransferStatus({ status }: Transfer): TransactionStatus {
  return status === 'refunding' ? 'failed' : status;
}

export function sumChanges(...transfers: (Transfer | undefined)[]): Transaction['changeUnits'] {
  const changeUnits = { cash: 0n, bitcoin: 0n };
  for (const transfer of transfers) {
    if (transfer) changeUnits[transfer.balance] += getTransferChange(transfer);
  }
  return changeUnits;
}
