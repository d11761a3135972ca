import { useIsFocused } from '@react-navigation/native';

import type { BalanceKind, Money } from '../../domain/money/money';
import type { Payee } from '../../domain/payments/payee';
import { getPaymentAmounts, type PaymentAmounts } from '../../domain/payments/paymentAmounts';
import type { PaymentQuote } from '../../domain/payments/quote';
import { usePaymentQuote } from '../../hooks/usePaymentQuote';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { usePayeeFavourite, type PayeeFavourite } from './usePayeeFavourite';
import { usePaymentDraft, type PaymentDraft } from './usePaymentDraft';
import { usePaymentSubmission, type PaymentSubmission } from './usePaymentSubmission';

export interface PaymentOptions {
  payee: Payee;
  initialAmount: Money | undefined;
  onSubmitted: (transactionId: string) => void;
}

/** Everything that the steps of Confirm show and do. */
export interface Payment {
  payee: Payee;
  draft: PaymentDraft;
  favourite: PayeeFavourite;
  submission: PaymentSubmission;
  balance: BalanceKind;
  quote: PaymentQuote | undefined;
  amounts: PaymentAmounts | undefined;
  quoteError: Error | null;
  refreshQuote: () => void;
  /** The phone is offline, the quote has failed, or the balance does not cover it. */
  isBlocked: boolean;
  isPaying: boolean;
  submitPayment: () => void;
}

export function usePayment({ payee, initialAmount, onSubmitted }: PaymentOptions): Payment {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const draft = usePaymentDraft(payee, initialAmount);
  const favourite = usePayeeFavourite(payee);
  const submission = usePaymentSubmission();
  const isPaying = submission.submittedQuote !== undefined;
  // A new quote has a new id, so paying it as well would be a second payment.
  const latest = usePaymentQuote(draft.request, isPaying || isOffline || !isFocused);
  const quote = submission.submittedQuote ?? latest.quote;
  const hasShortfall = quote !== undefined && quote.shortfallMinor > 0n;

  function submitPayment(): void {
    if (!quote) return;
    const { amount } = draft.request;
    // A swap can round the entered amount, and a Favourite must not drift with each payment.
    const isEnteredAmountUsable = amount !== 'max' && amount.kind === quote.balance;
    const lastAmount = isEnteredAmountUsable ? amount : getPaymentAmounts(quote).amount;
    submission.submitQuote(quote, {
      onSubmitted: (transactionId) => {
        favourite.recordPayment(lastAmount);
        onSubmitted(transactionId);
      },
      onRefused: latest.refreshQuote,
    });
  }

  return {
    payee,
    draft,
    favourite,
    submission,
    balance: quote?.balance ?? draft.expectedBalance,
    quote,
    amounts: quote && getPaymentAmounts(quote),
    quoteError: latest.error,
    refreshQuote: latest.refreshQuote,
    isBlocked: isOffline || latest.error !== null || hasShortfall,
    isPaying,
    submitPayment,
  };
}
