import { failValidation } from '../spark/failures';
import { sumAmounts } from './arithmetic';
import { createHistoryEntry } from './history';
import { getWallet } from './ledger';
import type { Ledger } from './ledger';
import { generateUuid } from './random';
import type { TransferRecord, WalletRecord } from './records';
import { delayTaskByFault, scheduleTask } from './scheduler';

type TransferFields = Pick<TransferRecord, 'senderKey' | 'receiverKey' | 'amountSats'> &
  Partial<TransferRecord>;

export function getAvailableSats({ claimedSats, swappingSats }: WalletRecord): bigint {
  return claimedSats > swappingSats ? claimedSats - swappingSats : 0n;
}

export function getIncomingSats(wallet: WalletRecord): bigint {
  return sumAmounts([...wallet.unclaimedTransfers].map(({ row }) => row.amountSats));
}

export function requireAvailableSats(wallet: WalletRecord, amountSats: bigint): void {
  const availableSats = getAvailableSats(wallet);
  if (amountSats <= availableSats) return;
  failValidation('Total target amount exceeds available balance', {
    field: 'targetAmounts',
    value: Number(amountSats),
    expected: `less than or equal to ${availableSats}`,
  });
}

/** Adds a transfer to both parties' histories without moving funds. */
export function recordTransfer(ledger: Ledger, fields: TransferFields): TransferRecord {
  const transfer: TransferRecord = {
    id: generateUuid(ledger),
    type: 'TRANSFER',
    status: 'SENDER_KEY_TWEAKED',
    createdAtMs: ledger.nowMs,
    updatedAtMs: ledger.nowMs,
    ...fields,
  };
  for (const walletKey of new Set([transfer.senderKey, transfer.receiverKey])) {
    const entry = createHistoryEntry(ledger, transfer, walletKey, transfer.senderKey);
    getWallet(ledger, walletKey).transfers.push(entry);
  }
  return transfer;
}

/** Creates a transfer for the receiver to claim. The sender is not debited. */
export function creditSats(ledger: Ledger, fields: TransferFields): TransferRecord {
  const { receiverKey } = fields;
  const entry = { row: recordTransfer(ledger, fields), isVisible: true };
  if (delayTaskByFault(ledger, { kind: 'revealEntry', entry }, 'late_claim', receiverKey)) {
    entry.isVisible = false;
  }
  getWallet(ledger, receiverKey).unclaimedTransfers.add(entry);
  return entry.row;
}

export function sendSats(ledger: Ledger, fields: TransferFields): TransferRecord {
  const sender = getWallet(ledger, fields.senderKey);
  requireAvailableSats(sender, fields.amountSats);
  sender.claimedSats -= fields.amountSats;
  return creditSats(ledger, fields);
}

export function claimTransfers(ledger: Ledger, wallet: WalletRecord): void {
  for (const entry of wallet.unclaimedTransfers) {
    if (!entry.isVisible) continue;
    const transfer = entry.row;
    wallet.unclaimedTransfers.delete(entry);
    wallet.claimedSats += transfer.amountSats;
    transfer.status = 'COMPLETED';
    transfer.updatedAtMs = ledger.nowMs;
    if (transfer.lightningReceive) transfer.lightningReceive.status = 'TRANSFER_COMPLETED';
  }
}

/** A leaf swap has no history row, because the SDK's `getTransfers` filters out its type. */
export function startLeafSwap(
  ledger: Ledger,
  wallet: WalletRecord,
  amountSats: bigint,
  durationMs?: number,
): void {
  wallet.swappingSats += amountSats;
  scheduleTask(ledger, { kind: 'finishLeafSwap', wallet, amountSats }, durationMs);
}
