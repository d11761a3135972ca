import { useIsFocused } from '@react-navigation/native';

import type { BalanceKind } from '../../domain/money/money';
import type { Payee } from '../../domain/payments/payee';
import { getPaymentAmounts, type PaymentAmounts } from '../../domain/payments/paymentAmounts';
import type { PaymentQuote } from '../../domain/payments/quote';
import { usePaymentQuote } from '../../hooks/usePaymentQuote';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { formatPayeeLabel } from './describePayee';
import { usePayeeFavourite, type PayeeFavourite } from './usePayeeFavourite';
import { usePaymentDraft, type PaymentDraft, type PaymentPrefill } from './usePaymentDraft';
import { usePaymentSubmission, type PaymentSubmission } from './usePaymentSubmission';

export interface SubmittedPayment extends PaymentPrefill {
  transactionId: string;
  payeeLabel: string;
}

export interface PaymentOptions {
  payee: Payee;
  prefill: PaymentPrefill | undefined;
  onSubmitted: (payment: SubmittedPayment) => void;
}

/** Everything that the steps of Confirm show and do. */
export interface Payment {
  payee: Payee;
  payeeLabel: string;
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

export function usePayment({ payee, prefill, onSubmitted }: PaymentOptions): Payment {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const draft = usePaymentDraft(payee, prefill);
  const favourite = usePayeeFavourite(payee);
  const payeeLabel = favourite.name ?? formatPayeeLabel(payee);
  const submission = usePaymentSubmission();
  const isPaying = submission.submittedQuote !== undefined;
  // A new quote has a new id, so paying it as well would be a second payment.
  const latest = usePaymentQuote(draft.request, isPaying || isOffline || !isFocused);
  const quote = submission.submittedQuote ?? latest.quote;
  const hasShortfall = quote !== undefined && quote.shortfallMinor > 0n;

  function submitPayment(): void {
    if (!quote) return;
    const { balance } = quote;
    const { comment } = draft.request;
    const quotedAmount = getPaymentAmounts(quote).amount;
    const amount = draft.request.amount === 'max' ? quotedAmount : draft.request.amount;
    submission.submitQuote(quote, {
      onSubmitted: (transactionId) => {
        // A swap can round the entered amount, and a Favourite must not drift with each payment.
        favourite.recordPayment(amount.kind === balance ? amount : quotedAmount);
        onSubmitted({ transactionId, payeeLabel, amount, balance, comment });
      },
      onRefused: latest.refreshQuote,
    });
  }

  return {
    payee,
    payeeLabel,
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
