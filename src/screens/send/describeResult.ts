import type { Transaction } from '../../domain/history/transaction';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import { getPaymentAmounts } from '../../domain/payments/paymentAmounts';

export interface ResultDescription {
  status: 'success' | 'pending' | 'failed' | 'neutral';
  title: string;
  message: string | undefined;
}

function describeFailure(transaction: Transaction, format: MoneyFormat): string {
  const { amount, fee } = getPaymentAmounts(transaction);
  if (transaction.isRefundPending)
    return `Your ${formatMoney(amount, format)} is on its way back to you.`;
  if (fee.amountMinor > 0n) return `Your money is back, less a ${formatMoney(fee, format)} fee.`;
  return `The payee wasn't paid. You still have your ${formatMoney(amount, format)}.`;
}

/** A payment that history does not list yet is pending: absence proves no failure. */
export function describeResult(
  transaction: Transaction | null | undefined,
  payeeName: string | undefined,
  format: MoneyFormat,
): ResultDescription {
  if (!transaction) return { status: 'pending', title: 'Sending', message: undefined };
  const amount = formatMoney(getPaymentAmounts(transaction).amount, format);
  const recipient = payeeName && `to ${payeeName}`;
  switch (transaction.status) {
    case 'completed':
      return { status: 'success', title: `Paid ${amount}`, message: recipient };
    case 'pending':
      return { status: 'pending', title: `Sending ${amount}`, message: recipient };
    case 'failed':
      return {
        status: 'failed',
        title: 'Payment failed',
        message: describeFailure(transaction, format),
      };
    case 'expired':
      return {
        status: 'neutral',
        title: 'Payment expired',
        message:
          'The network has no record of it, and no money has moved. Check with the payee before you pay again.',
      };
  }
}
