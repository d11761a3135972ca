import type { TransferRecord } from '../../dev/simulator/ledger/records';
import type { Transaction } from '../../src/domain/history/transaction';
import type { BalanceKind } from '../../src/domain/money/money';
import type { Network } from './network';

/** What one history row should say, worked out from the ledger without the app's code. */
export interface LedgerRow extends Pick<
  Transaction,
  'kind' | 'balance' | 'status' | 'changeUnits'
> {
  id: string;
  createdAtMs: number;
  /** What left the wallet, whether or not it came back. 0n for a receipt. */
  debitUnits: bigint;
  /** The idempotency key of a Lightning send, or else the receiver's public key. */
  sendKey: string;
  /** The payment hash of a Lightning invoice, or else the receiver's public key. */
  payeeKey: string;
}

interface Movement {
  id: string;
  createdAtMs: number;
  receiverKey: string;
  balance: BalanceKind;
  units: bigint;
}

function buildRow({ account }: Network, { receiverKey, units, ...fields }: Movement): LedgerRow {
  const isReceipt = receiverKey === account.identityKey;
  return {
    ...fields,
    kind: isReceipt ? 'receive' : 'send',
    status: 'completed',
    changeUnits: { cash: 0n, bitcoin: 0n, [fields.balance]: isReceipt ? units : -units },
    debitUnits: isReceipt ? 0n : units,
    sendKey: receiverKey,
    payeeKey: receiverKey,
  };
}

function buildSatsRow(network: Network, transfer: TransferRecord): LedgerRow {
  const { id, createdAtMs, receiverKey, amountSats: units, lightningSend } = transfer;
  const row = buildRow(network, { id, createdAtMs, receiverKey, balance: 'bitcoin', units });
  for (const [key, keyedTransfer] of network.account.transfersByIdempotencyKey) {
    if (keyedTransfer === transfer) row.sendKey = key;
  }
  for (const { encodedInvoice, paymentHash } of network.ledger.invoicesByHash.values()) {
    if (encodedInvoice === lightningSend?.encodedInvoice) row.payeeKey = paymentHash;
  }
  if (transfer.status === 'SENDER_KEY_TWEAK_PENDING') return { ...row, status: 'pending' };
  if (transfer.status !== 'RETURNED') return row;
  return { ...row, status: 'failed', changeUnits: { cash: 0n, bitcoin: 0n } };
}

function listTokenRows(network: Network): LedgerRow[] {
  return network.account.tokenTransactions.flatMap(({ row: transaction }) => {
    const { hash: id, createdAtMs, inputs, outputs } = transaction;
    const [{ transactionHash, index }] = inputs;
    const [{ ownerKey: receiverKey, amount: units }] = outputs;
    const parent = network.ledger.tokenTransactionsByHash.get(transactionHash);
    if (parent?.outputs[index].ownerKey === receiverKey) return [];
    const row = buildRow(network, { id, createdAtMs, receiverKey, balance: 'cash', units });
    const topUp = network.topUps.find(({ sparkTransactionId }) => sparkTransactionId === id);
    return { ...row, kind: topUp?.kind ?? row.kind };
  });
}

/** Every swap order must have ended. */
export function listLedgerRows(network: Network): LedgerRow[] {
  const satsRows = network.account.transfers.map(({ row }) => buildSatsRow(network, row));
  const rows = new Map([...satsRows, ...listTokenRows(network)].map((row) => [row.id, row]));
  for (const { order, invoice } of network.ledger.quotesByDepositKey.values()) {
    if (!order) continue;
    const deposit = rows.get(order.deposit.transactionId)!;
    deposit.status = order.status === 'completed' ? 'completed' : 'failed';
    if (invoice) deposit.payeeKey = invoice.paymentHash;
    else deposit.kind = 'convert';

    const payout = rows.get(order.deliveryTransactionId ?? order.refundTransactionId ?? '');
    if (!payout) continue;
    deposit.changeUnits[payout.balance] += payout.changeUnits[payout.balance];
    rows.delete(payout.id);
  }
  return [...rows.values()];
}
