import { consumeFault } from '../faults';
import { getInvoiceSats, resolveInvoice } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { calculateLightningFee, lockFunds, requestSend } from '../ledger/lightningSends';
import type { InvoiceRecord, LightningSendRecord, WalletRecord } from '../ledger/records';
import { requireAvailableSats } from '../ledger/sats';
import { SparkFailureError, failAtOperator, failValidation } from './failures';

export interface Caller {
  ledger: Ledger;
  wallet: WalletRecord;
}

interface PayInvoiceParams {
  invoice: string;
  maxFeeSats: number;
  amountSatsToSend?: number;
  idempotencyKey?: string;
}

function parseInvoice(ledger: Ledger, encodedInvoice: string): InvoiceRecord {
  try {
    return resolveInvoice(ledger, encodedInvoice.toLowerCase());
  } catch (error) {
    throw new SparkFailureError({ kind: 'provider', message: `Invalid invoice: ${String(error)}` });
  }
}

function resolveAmountSats(invoice: InvoiceRecord, amountSatsToSend: number | undefined): bigint {
  const context = { field: 'amountMSats', value: Number(invoice.amountMsat), expected: '0' };
  const subject = 'amountSatsToSend for 0 amount lightning invoice';
  if (invoice.amountMsat > 0n) {
    if (amountSatsToSend === undefined) return getInvoiceSats(invoice);
    failValidation(`Invalid amount. User can only specify ${subject}`, context);
  }
  if (amountSatsToSend === undefined) {
    failValidation(`Invalid amount. User must specify ${subject}`, context);
  }
  if (!Number.isInteger(amountSatsToSend) || amountSatsToSend <= 0) {
    failValidation('Invalid amount', {
      field: 'amountSats',
      value: amountSatsToSend,
      expected: 'greater than 0',
    });
  }
  return BigInt(amountSatsToSend);
}

export function getLightningSendFeeEstimate(
  { ledger }: Caller,
  params: { encodedInvoice: string; amountSats?: number },
): bigint {
  const invoice = parseInvoice(ledger, params.encodedInvoice);
  const amountSats = getInvoiceSats(invoice) || BigInt(params.amountSats ?? 0);
  if (amountSats > 0n) return calculateLightningFee(amountSats);
  const message = 'amount_sats is required for an invoice without an amount';
  throw new SparkFailureError({ kind: 'provider', message });
}

export function payLightningInvoice(
  { ledger, wallet }: Caller,
  { invoice: encodedInvoice, maxFeeSats, amountSatsToSend, idempotencyKey }: PayInvoiceParams,
): LightningSendRecord {
  const invoice = parseInvoice(ledger, encodedInvoice);
  const amountSats = resolveAmountSats(invoice, amountSatsToSend);
  const feeSats = calculateLightningFee(amountSats);
  if (maxFeeSats < feeSats) {
    failValidation('maxFeeSats does not cover fee estimate', {
      field: 'maxFeeSats',
      value: maxFeeSats,
      expected: `${feeSats} sats`,
    });
  }
  // The SDK selects leaves before it sends the idempotency key, so a replay needs the funds again.
  requireAvailableSats(wallet, amountSats + feeSats);
  const replayed = idempotencyKey
    ? wallet.transfersByIdempotencyKey.get(idempotencyKey)
    : undefined;
  const transfer = replayed ?? lockFunds(ledger, wallet, { invoice, amountSats });
  if (idempotencyKey) wallet.transfersByIdempotencyKey.set(idempotencyKey, transfer);
  if (consumeFault(ledger, 'interrupted_send', { walletKey: wallet.identityKey })) {
    failAtOperator('UNAVAILABLE', 'Connection dropped');
  }
  return requestSend(ledger, transfer, { invoice, amountSats });
}
