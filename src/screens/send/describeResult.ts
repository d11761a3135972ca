import type { StatusSummaryProps } from '../../components/StatusSummary';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import type { Transaction } from '../../domain/history/transaction';
import { getCrossBalanceRefund } from '../../domain/history/transactionAmounts';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import { getPaymentAmounts } from '../../domain/payments/paymentAmounts';

interface ResultNotice {
  lead: string;
  message: string;
}

interface ResultDescription extends StatusSummaryProps {
  /** Where the money is and what to do next, unless the payment has completed. */
  notice?: ResultNotice;
}

const PENDING_NOTICE = {
  lead: 'No need to pay again.',
  message: 'You can close this and follow it in History.',
};
/** `expired` is inferred from the absence of a transfer, which the network can still list later. */
const EXPIRED_NOTICE = {
  lead: 'It was probably never sent.',
  message: 'To be sure, check with the payee before you pay again.',
};

function describeRefund(transaction: Transaction, format: MoneyFormat): string {
  const { fee } = getPaymentAmounts(transaction);
  if (transaction.isRefundPending) return "Your refund hasn't arrived yet. Follow it in History.";
  const refund = getCrossBalanceRefund(transaction);
  if (refund) return `Your money came back as ${BALANCE_NAMES[refund.kind]}.`;
  if (fee.amountMinor > 0n) return `Your money is back, less a ${formatMoney(fee, format)} fee.`;
  return 'You still have your money.';
}

/** A payment that history does not list yet is pending: absence proves no failure. */
export function describeResult(
  transaction: Transaction | null | undefined,
  payeeLabel: string,
  format: MoneyFormat,
): ResultDescription {
  const message = `to ${payeeLabel}`;
  if (!transaction) return { status: 'pending', title: 'Sending', message, notice: PENDING_NOTICE };
  const amount = formatMoney(getPaymentAmounts(transaction).amount, format);
  switch (transaction.status) {
    case 'completed':
      return { status: 'success', title: `Paid ${amount}`, message };
    case 'pending':
      return { status: 'pending', title: `Sending ${amount}`, message, notice: PENDING_NOTICE };
    case 'failed':
      return {
        status: 'failed',
        title: 'Payment failed',
        message: `${amount} ${message}`,
        notice: { lead: "The payee wasn't paid.", message: describeRefund(transaction, format) },
      };
    case 'expired':
      return {
        status: 'neutral',
        icon: 'clock',
        title: 'Payment expired',
        message: `${amount} ${message}`,
        notice: EXPIRED_NOTICE,
      };
  }
}
