import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BALANCE_NAMES } from '../../constants/balanceNames';
import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import type { PaymentQuote } from '../../domain/payments/quote';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useIsOffline } from '../../hooks/useWalletSnapshot';
import { ConnectionBanner } from '../shared/ConnectionBanner';
import { describeWalletError } from '../shared/describeWalletError';
import { KeypadError } from '../shared/KeypadError';
import { SessionFailureBanner } from '../unlock/SessionFailureBanner';
import { describeQuoteError } from './describeQuoteError';
import type { Payment } from './usePayment';

function renderQuoteError(
  error: Error,
  { draft, refreshQuote }: Payment,
  format: MoneyFormat,
): ReactNode {
  const { message, remedy } = describeQuoteError(error, format);
  const actions = {
    retry: { label: 'Tap to retry.', onPress: refreshQuote },
    // "Max" of Digital Cash must not be one tap away from all of the user's savings.
    use_bitcoin:
      draft.request.amount === 'max'
        ? undefined
        : { label: 'Use Bitcoin instead.', onPress: () => draft.selectBalance('bitcoin') },
  };
  const action = remedy && actions[remedy];
  if (!action) return <KeypadError message={message} />;
  return (
    <Banner
      variant="danger"
      message={`${message} ${action.label}`}
      emphasis={action.label}
      onPress={action.onPress}
    />
  );
}

function renderShortfall(quote: PaymentQuote, format: MoneyFormat): ReactNode {
  const { balance: kind, shortfallMinor, feeMinor, cashError } = quote;
  const shortfall = formatMoney({ kind, amountMinor: shortfallMinor }, format);
  const fee = formatMoney({ kind, amountMinor: feeMinor }, format);
  const feeClause = feeMinor > 0n ? `, including the ${fee} fee` : '';
  const cashReason = cashError ? ` ${describeQuoteError(cashError, format).message}` : '';
  const message = `You need ${shortfall} more in ${BALANCE_NAMES[kind]}${feeClause}.${cashReason}`;
  return <KeypadError message={message} emphasis={shortfall} />;
}

function renderBitcoinFallback({ cashError }: PaymentQuote, format: MoneyFormat): ReactNode {
  const reason = cashError
    ? describeQuoteError(cashError, format).message
    : "Your Digital Cash doesn't cover this.";
  return <Banner lead="Paying from Bitcoin." message={reason} announced />;
}

/** The one thing that the user most needs to know before paying, if there is any. */
export function PaymentBanner({ payment }: { payment: Payment }): ReactNode {
  const { draft, quote, quoteError, submission, isPaying } = payment;
  const format = useMoneyFormat();
  const isOffline = useIsOffline();

  if (isOffline && !isPaying) return <ConnectionBanner pausedActivity="Sending" />;
  if (quoteError) return renderQuoteError(quoteError, payment, format);
  if (quote && quote.shortfallMinor > 0n) return renderShortfall(quote, format);
  if (submission.error) {
    return <Banner variant="danger" message={describeWalletError(submission.error, format)} />;
  }
  if (submission.authenticationFailure) {
    return <SessionFailureBanner failure={submission.authenticationFailure} />;
  }
  const hasFallenBack = quote?.balance === 'bitcoin' && draft.expectedBalance === 'cash';
  return hasFallenBack ? renderBitcoinFallback(quote, format) : null;
}
