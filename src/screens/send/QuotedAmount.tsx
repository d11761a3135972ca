import type { ReactNode } from 'react';

import { FittedAmount } from '../../components/FittedAmount';
import { Text } from '../../components/Text';
import {
  formatMoney,
  formatMoneyParts,
  type MoneyFormat,
  type MoneyParts,
} from '../../domain/money/formatMoney';
import type { BitcoinPrice } from '../../domain/money/money';
import { convertMoney } from '../../domain/money/price';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useCurrentPrice } from '../shared/useCurrentPrice';
import type { Payment } from './usePayment';

function describeAmount(
  { payee, draft, quote, amounts, balance, isBlocked }: Payment,
  price: BitcoinPrice | undefined,
  format: MoneyFormat,
): { headline?: MoneyParts; caption?: string } {
  const isQuoting = !quote && !isBlocked;
  if (isQuoting && draft.request.amount === 'max') return {};

  const amount = amounts?.amount ?? payee.fixedAmount ?? draft.entry.amount;
  const headline = formatMoneyParts(amount, format);
  if (quote && quote.output.kind !== balance) {
    return { headline, caption: formatMoney(quote.output, format) };
  }
  if (!price) return { headline };

  const estimate = convertMoney(amount, price);
  if (isQuoting && estimate.kind === balance) {
    // The estimate leads, so that the headline keeps its unit when the quote arrives.
    const { value, unit } = formatMoneyParts(estimate, format);
    return { headline: { value: `≈${value}`, unit }, caption: formatMoney(amount, format) };
  }
  return { headline, caption: `≈ ${formatMoney(estimate, format)}` };
}

/** The amount in the paying balance's unit, above what the payee receives or else an estimate. */
export function QuotedAmount({ payment }: { payment: Payment }): ReactNode {
  const format = useMoneyFormat();
  const price = useCurrentPrice();
  // A space holds the caption's height.
  const { headline, caption = ' ' } = describeAmount(payment, price, format);

  return (
    <>
      <FittedAmount testID="payment-amount" value={headline?.value} unit={headline?.unit} />
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </>
  );
}
