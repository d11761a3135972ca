import { findLimitViolation, type AmountLimits } from '../../../domain/top-up/amountLimits';
import type { CardOrder, CardQuote } from '../../../domain/top-up/cardPurchase';
import { useCardQuote, useCreateCheckout } from '../../../hooks/useCardPurchase';
import { useIsTyping } from '../../../hooks/useIsTyping';
import { describeLimitViolation, describeTopUpError } from '../describeTopUpError';
import { useTopUpFormat } from '../useTopUpFormat';
import { useAwaitCreation, useResetTopUpFlow } from '../useTopUpNavigation';

interface CardOrderState {
  quote: CardQuote | undefined;
  errorMessage: string | undefined;
  hasQuoteFailed: boolean;
  isSubmitting: boolean;
  retryQuote: () => void;
  submitOrder: () => void;
}

/** Validates and quotes `order`, and opens the provider's checkout once it has been created. */
export function useCardOrder(order: CardOrder, limits: AmountLimits): CardOrderState {
  const { formatDollars } = useTopUpFormat();
  const resetFlow = useResetTopUpFlow();
  const isEntered = !useIsTyping(order.amountCents) && order.amountCents > 0n;
  const violation = isEntered ? findLimitViolation(order.amountCents, limits) : undefined;
  const quoteQuery = useCardQuote(order, isEntered && !violation);
  const creation = useCreateCheckout(order);
  useAwaitCreation(creation, ({ id, url }) => resetFlow('CardStatus', { id, checkoutUrl: url }));

  function describeError(): string | undefined {
    if (violation) return describeLimitViolation(violation, formatDollars);
    const error = creation.error ?? quoteQuery.error;
    return error ? describeTopUpError(error, formatDollars) : undefined;
  }

  return {
    quote: violation ? undefined : quoteQuery.data,
    errorMessage: describeError(),
    hasQuoteFailed: quoteQuery.isError && !violation,
    isSubmitting: creation.isPending,
    retryQuote: () => void quoteQuery.refetch(),
    submitOrder: creation.submitOrder,
  };
}
