import type { Transaction } from '../history/transaction';
import { WalletError } from '../walletError';

/** Throws if `history` shows that the invoice of `paymentHash` is paid or being paid. */
export function assertInvoiceUnpaid(paymentHash: string | undefined, history: Transaction[]): void {
  if (paymentHash === undefined) return;
  const statuses = history
    .filter(({ externalRef }) => externalRef === paymentHash)
    .map(({ status }) => status);
  if (statuses.includes('completed')) {
    throw new WalletError('already_paid', `paymentHash=${paymentHash} is paid`);
  }
  if (statuses.includes('pending')) {
    throw new WalletError('payment_in_progress', `paymentHash=${paymentHash} is being paid`);
  }
}

export function assertInvoiceUnexpired(expiresAtMs: number | undefined, nowMs: number): void {
  if (expiresAtMs !== undefined && nowMs >= expiresAtMs) {
    throw new WalletError('expired_invoice', `The invoice expired at expiresAtMs=${expiresAtMs}`);
  }
}
