import type { ReactNode } from 'react';

import { CenteredContent } from '../../components/CenteredContent';
import { Spinner } from '../../components/Spinner';
import { getLastAmount } from '../../domain/favourites/favourite';
import { useFavourites } from '../../hooks/useFavourites';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useResolvedText } from '../../hooks/usePaymentInput';
import type { SheetScreenProps } from '../../navigation/routes';
import { LnurlError } from '../../services/lnurl/lnurlError';
import { describePaymentError } from '../shared/describePaymentError';
import { SheetPage } from '../shared/SheetPage';
import { WithdrawFlow } from '../withdraw/WithdrawFlow';
import { PaymentForm } from './PaymentForm';
import { UnpayablePage } from './UnpayablePage';

function ConfirmContent({ navigation, route }: SheetScreenProps<'Confirm'>): ReactNode {
  const { text, favouriteId } = route.params;
  const format = useMoneyFormat();
  const { data: input, error, refetch } = useResolvedText(text);
  const favourite = useFavourites().data?.find(({ id }) => id === favouriteId);

  function showResult(id: string): void {
    navigation.reset({
      routes: [{ name: 'PaymentResult', params: { id, retryParams: route.params } }],
    });
  }

  if (error) {
    const onRetry = error instanceof LnurlError ? () => void refetch() : undefined;
    return <UnpayablePage message={describePaymentError(error, format)} onRetry={onRetry} />;
  }
  if (!input) {
    return (
      <SheetPage title="Confirm">
        <CenteredContent>
          <Spinner label="Loading payment" size="large" />
        </CenteredContent>
      </SheetPage>
    );
  }
  if (input.kind === 'withdraw') return <WithdrawFlow request={input.request} />;
  return (
    <PaymentForm
      payee={input.payee}
      initialAmount={favourite && getLastAmount(favourite)}
      onSubmitted={showResult}
    />
  );
}

/** A link can change the params of an open Confirm. Nothing chosen for one payee reaches the next. */
export function ConfirmScreen(props: SheetScreenProps<'Confirm'>): ReactNode {
  return <ConfirmContent key={props.route.params.text} {...props} />;
}
