import type { ReactNode } from 'react';

import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import { formatMoney, formatMoneyParts } from '../../domain/money/formatMoney';
import { convertMoney } from '../../domain/money/price';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePrice } from '../../hooks/usePrice';
import type { Payment } from './usePayment';

/** The amount in the paying balance's unit, above what the payee receives or else an estimate. */
export function QuotedAmount({ payment }: { payment: Payment }): ReactNode {
  const { payee, draft, quote, amounts, balance, isBlocked } = payment;
  const format = useMoneyFormat();
  const { tick, isStale } = usePrice();
  const isMax = draft.request.amount === 'max';
  const requested = payee.fixedAmount ?? draft.entry.amount;
  // An amount in the other unit waits for its quote, so that the figure does not change unit.
  const canShowRequested = isBlocked || (!isMax && requested.kind === balance);
  const amount = amounts?.amount ?? (canShowRequested ? requested : undefined);

  function formatOtherUnit(): string {
    if (quote && quote.output.kind !== quote.balance) return formatMoney(quote.output, format);
    if (amount && tick && !isStale) return `≈ ${formatMoney(convertMoney(amount, tick), format)}`;
    // A space holds the line's height.
    return ' ';
  }

  return (
    <>
      <FittedAmount
        testID="payment-amount"
        value={undefined}
        {...(amount && formatMoneyParts(amount, format))}
      />
      <Text variant="caption" color="textMuted" align="center">
        {formatOtherUnit()}
      </Text>
    </>
  );
}
