import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '../../components/DetailRow';
import { formatFiat } from '../../domain/money/formatMoney';
import type { Money } from '../../domain/money/money';
import type { DisplayedQuote } from '../../hooks/useConversionQuote';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { CountdownRow } from '../shared/CountdownRow';
import { QuoteNotice } from './QuoteNotice';

interface QuoteDetailsProps {
  /** `undefined` renders placeholders. */
  quote: DisplayedQuote | undefined;
  sourceBalance: Money | undefined;
}

export const QuoteDetails = memo(function QuoteDetails({
  quote,
  sourceBalance,
}: QuoteDetailsProps): ReactNode {
  const { separators } = useMoneyFormat();
  const isReplacement = quote?.replacesExpiredQuote === true;
  const expiryLabel = isReplacement ? 'New quote expires in' : 'Quote expires in';
  // A balance is shown rounded down and a debit rounded up, so Max can read one cent higher.
  const hasSubCentRemainder = quote && sourceBalance && quote.inMinor > sourceBalance.amountMinor;

  return (
    <View>
      <DetailRow
        size="small"
        label="Rate"
        value={quote && `1 BTC = ${formatFiat(quote.rateCents, 'USD', separators)}`}
      />
      <DetailRow
        size="small"
        label="Fee"
        value={quote && formatFiat(quote.feeMinor, 'USD', separators)}
      />
      {quote ? (
        <CountdownRow size="small" label={expiryLabel} expiresAtMs={quote.expiresAtMs} />
      ) : (
        <DetailRow size="small" label={expiryLabel} value={undefined} />
      )}
      {isReplacement && (
        <QuoteNotice variant="warning" message="That quote expired. Check the new one." />
      )}
      {hasSubCentRemainder && !isReplacement && (
        <QuoteNotice variant="neutral" message="Max includes a fraction of a cent." />
      )}
    </View>
  );
});
