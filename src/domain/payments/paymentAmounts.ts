import type { Money } from '../money/money';
import type { PaymentQuote } from './quote';

export type PaymentAmounts = Record<'amount' | 'fee' | 'total', Money>;

/** Takes a quote or a transaction. All three results are in the unit of the paying balance. */
export function getPaymentAmounts({
  balance: kind,
  amountMinor,
  feeMinor,
}: Pick<PaymentQuote, 'balance' | 'amountMinor' | 'feeMinor'>): PaymentAmounts {
  return {
    amount: { kind, amountMinor },
    fee: { kind, amountMinor: feeMinor },
    total: { kind, amountMinor: amountMinor + feeMinor },
  };
}
