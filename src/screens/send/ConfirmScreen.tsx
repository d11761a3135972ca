import type { ReactNode } from 'react';

import { PageSkeleton } from '../../components/PageSkeleton';
import { getLastAmount, type Favourite } from '../../domain/favourites/favourite';
import { useFavourites } from '../../hooks/useFavourites';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useResolvedText } from '../../hooks/usePaymentInput';
import type { SheetScreenProps } from '../../navigation/routes';
import type { FailedPaymentParams } from '../../navigation/sheets/sendRoutes';
import { LnurlError } from '../../services/lnurl/lnurlError';
import { describePaymentError } from '../shared/describePaymentError';
import { SheetPage } from '../shared/SheetPage';
import { WithdrawFlow } from '../withdraw/WithdrawFlow';
import { PaymentForm } from './PaymentForm';
import { UnpayablePage } from './UnpayablePage';
import type { SubmittedPayment } from './usePayment';
import type { PaymentPrefill } from './usePaymentDraft';

function selectPrefill(
  failedPayment: FailedPaymentParams | undefined,
  favourite: Favourite | undefined,
): PaymentPrefill | undefined {
  if (failedPayment) {
    const { kind, amountMinor } = failedPayment.amount;
    return { ...failedPayment, amount: { kind, amountMinor: BigInt(amountMinor) } };
  }
  const amount = favourite && getLastAmount(favourite);
  return amount && { amount, balance: amount.kind };
}

function ConfirmContent({ navigation, route }: SheetScreenProps<'Confirm'>): ReactNode {
  const { text, favouriteId, failedPayment } = route.params;
  const format = useMoneyFormat();
  const { data: input, error, refetch } = useResolvedText(text);
  const favourite = useFavourites().data?.find(({ id }) => id === favouriteId);

  function showResult({ transactionId: id, payeeLabel, ...choices }: SubmittedPayment): void {
    const amount = { ...choices.amount, amountMinor: String(choices.amount.amountMinor) };
    const retryParams = { text, failedPayment: { ...choices, amount } };
    navigation.reset({
      routes: [{ name: 'PaymentResult', params: { id, payeeLabel, retryParams } }],
    });
  }

  if (error) {
    const onRetry = error instanceof LnurlError ? () => void refetch() : undefined;
    return <UnpayablePage message={describePaymentError(error, format)} onRetry={onRetry} />;
  }
  if (!input) {
    return (
      <SheetPage title="Confirm">
        <PageSkeleton label="Loading payment" />
      </SheetPage>
    );
  }
  if (input.kind === 'withdraw') return <WithdrawFlow request={input.request} />;
  return (
    <PaymentForm
      payee={input.payee}
      prefill={selectPrefill(failedPayment, favourite)}
      onSubmitted={showResult}
    />
  );
}

/** A link can change the params of an open Confirm. Nothing chosen for one payee reaches the next. */
export function ConfirmScreen(props: SheetScreenProps<'Confirm'>): ReactNode {
  return <ConfirmContent key={props.route.params.text} {...props} />;
}
