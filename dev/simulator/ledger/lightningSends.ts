import { SparkFailureError, failAtOperator } from '../spark/failures';
import { calculateFee } from './arithmetic';
import { PROVIDER_KEY } from './identityKeys';
import { settleInvoice } from './invoices';
import { getWallet } from './ledger';
import type { Ledger } from './ledger';
import { generateUuid } from './random';
import type { InvoiceRecord, LightningSendRecord, TransferRecord, WalletRecord } from './records';
import { recordTransfer } from './sats';
import { holdTask, scheduleTask } from './scheduler';
import type { RoutePaymentTask } from './scheduler';

const PROVIDER_FEE_BPS = 25n;
const ROUTING_FEE_SATS = 2n;
const LOCK_DURATION_MS = 16 * 24 * 60 * 60 * 1000;

interface LightningPayment {
  invoice: InvoiceRecord;
  amountSats: bigint;
}

export function calculateLightningFee(amountSats: bigint): bigint {
  return calculateFee(amountSats, PROVIDER_FEE_BPS) + ROUTING_FEE_SATS;
}

/** The first half of a send: the operators lock amount and fee for the provider. */
export function lockFunds(
  ledger: Ledger,
  wallet: WalletRecord,
  { invoice, amountSats }: LightningPayment,
): TransferRecord {
  invoice.attemptCount += 1;
  if (invoice.latestTransfer && invoice.latestTransfer.status !== 'RETURNED') {
    failAtOperator(
      'ALREADY_EXISTS',
      `preimage request already exists for paymentHash ${invoice.paymentHash}`,
    );
  }
  const totalSats = amountSats + calculateLightningFee(amountSats);
  wallet.claimedSats -= totalSats;
  wallet.lockedSats += totalSats;
  const transfer = recordTransfer(ledger, {
    type: 'PREIMAGE_SWAP',
    status: 'SENDER_KEY_TWEAK_PENDING',
    senderKey: wallet.identityKey,
    receiverKey: PROVIDER_KEY,
    amountSats: totalSats,
    expiresAtMs: ledger.nowMs + LOCK_DURATION_MS,
  });
  invoice.latestTransfer = transfer;
  scheduleTask(ledger, { kind: 'returnTransfer', transfer }, LOCK_DURATION_MS);
  return transfer;
}

/** The second half of a send: the provider starts to route. It is idempotent per transfer. */
export function requestSend(
  ledger: Ledger,
  transfer: TransferRecord,
  { invoice, amountSats }: LightningPayment,
): LightningSendRecord {
  if (transfer.lightningSend) return transfer.lightningSend;
  if (transfer.status === 'RETURNED') {
    throw new SparkFailureError({ kind: 'provider', message: `transferId=${transfer.id} expired` });
  }
  const send: LightningSendRecord = {
    id: `SparkLightningSendRequest:${generateUuid(ledger)}`,
    status: 'LIGHTNING_PAYMENT_INITIATED',
    encodedInvoice: invoice.encodedInvoice,
    amountSats,
    feeSats: transfer.amountSats - amountSats,
    transferId: transfer.id,
    createdAtMs: ledger.nowMs,
    updatedAtMs: ledger.nowMs,
  };
  transfer.lightningSend = send;
  scheduleTask(ledger, { kind: 'routePayment', transfer, send, invoice });
  return send;
}

function unlockTransfer(
  ledger: Ledger,
  transfer: TransferRecord,
  status: 'COMPLETED' | 'RETURNED',
): void {
  getWallet(ledger, transfer.senderKey).lockedSats -= transfer.amountSats;
  transfer.status = status;
  transfer.updatedAtMs = ledger.nowMs;
  const send = transfer.lightningSend;
  if (send) {
    send.status = status === 'COMPLETED' ? 'TRANSFER_COMPLETED' : 'USER_SWAP_RETURNED';
    send.updatedAtMs = ledger.nowMs;
  }
  ledger.tasks = ledger.tasks.filter(
    ({ task }) => !('transfer' in task && task.transfer === transfer),
  );
}

export function routePayment(ledger: Ledger, task: RoutePaymentTask): void {
  const { transfer, send, invoice } = task;
  if (invoice.outcome === 'hold') {
    holdTask(ledger, task, invoice);
  } else if (settleInvoice(ledger, invoice, send.amountSats, send.createdAtMs)) {
    send.preimage = invoice.preimage;
    unlockTransfer(ledger, transfer, 'COMPLETED');
  } else {
    send.status = 'LIGHTNING_PAYMENT_FAILED';
    send.updatedAtMs = ledger.nowMs;
    scheduleTask(ledger, { kind: 'returnTransfer', transfer });
  }
}

export function returnTransfer(ledger: Ledger, transfer: TransferRecord): void {
  unlockTransfer(ledger, transfer, 'RETURNED');
  getWallet(ledger, transfer.senderKey).claimedSats += transfer.amountSats;
}
