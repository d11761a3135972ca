import { findLimitViolation } from '../../../domain/top-up/amountLimits';
import type { DepositOrder, DepositRoute } from '../../../domain/top-up/chainDeposit';
import { useCreateDeposit } from '../../../hooks/useDeposit';
import { useIsTyping } from '../../../hooks/useIsTyping';
import { ApiError } from '../../../services/api/apiError';
import { describeLimitViolation, describeTopUpError } from '../describeTopUpError';
import { useTopUpFormat } from '../useTopUpFormat';
import { useAwaitCreation, useResetTopUpFlow } from '../useTopUpNavigation';

interface DepositOrderState {
  errorMessage: string | undefined;
  canSubmit: boolean;
  isSubmitting: boolean;
  submitOrder: () => void;
}

function isRefundAddressError(error: Error): boolean {
  return (
    error instanceof ApiError && error.fields.invalidFields?.includes('refundAddress') === true
  );
}

/** Validates an order on a route, and opens its deposit address once that has been created. */
export function useDepositOrder(
  { token, chain, chainName, limits }: DepositRoute,
  { amountCents, refundAddress }: Pick<DepositOrder, 'amountCents' | 'refundAddress'>,
): DepositOrderState {
  const { formatTokens } = useTopUpFormat();
  const resetFlow = useResetTopUpFlow();
  const isEntered = !useIsTyping(amountCents) && amountCents > 0n;
  const violation = findLimitViolation(amountCents, limits);
  const creation = useCreateDeposit({ token, chain, amountCents, refundAddress });
  useAwaitCreation(creation, ({ id }) => resetFlow('DepositStatus', { id }));

  function describeError(): string | undefined {
    const formatAmount = (limitCents: bigint): string => formatTokens(limitCents, token);
    if (isEntered && violation) return describeLimitViolation(violation, formatAmount);
    if (!creation.error) return undefined;
    return isRefundAddressError(creation.error)
      ? `That refund address isn't on ${chainName}. Change or remove it.`
      : describeTopUpError(creation.error, formatAmount);
  }

  return {
    errorMessage: describeError(),
    canSubmit: amountCents > 0n && !violation,
    isSubmitting: creation.isPending,
    submitOrder: creation.submitOrder,
  };
}
