import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useCancelPurchase, useCardPurchase } from '../../../hooks/useCardPurchase';
import type { SheetScreenProps } from '../../../navigation/routes';
import { SheetPage } from '../../shared/SheetPage';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { ResultActions } from '../ResultActions';
import { StaleStatusBanner } from '../StaleStatusBanner';
import { CheckoutPage } from './CheckoutPage';
import { PurchaseStatus } from './PurchaseStatus';
import { useCheckout } from './useCheckout';

const TITLE = 'Card top-up';

export function CardStatusScreen({ route }: SheetScreenProps<'CardStatus'>): ReactNode {
  const { id, checkoutUrl } = route.params;
  const { topUp: purchase, query } = useCardPurchase(id);
  const status = purchase?.status ?? 'in_provider';
  const isUnpaid = status === 'in_provider';
  const cancellation = useCancelPurchase(id);
  const hasCancelFailed = isUnpaid && cancellation.isError;
  const checkout = useCheckout({
    isPayable: isUnpaid && checkoutUrl !== undefined,
    onCancel: cancellation.mutate,
  });

  function retryRequests(): void {
    if (hasCancelFailed) cancellation.mutate();
    void query.refetch();
  }

  if (checkoutUrl !== undefined && checkout.isBrowserOpen) {
    return (
      <CheckoutPage
        url={checkoutUrl}
        onClose={checkout.closeBrowser}
        onReturn={checkout.handleReturn}
        onLoadError={checkout.handleLoadError}
      />
    );
  }
  if (!purchase) return <QueryPlaceholder title={TITLE} subject="status" query={query} />;

  const canStartAgain = status === 'cancelled' || status === 'failed';
  return (
    <SheetPage
      title={TITLE}
      footer={
        <>
          <ResultActions restartRoute={canStartAgain ? 'CardAmount' : undefined} />
          {isUnpaid && (
            <Button
              label="Cancel top-up"
              variant="outline"
              busy={cancellation.isPending}
              onPress={() => cancellation.mutate()}
            />
          )}
        </>
      }
    >
      {checkout.hasLoadFailed && (
        <Banner variant="danger" message="The payment page stopped working." />
      )}
      {(query.isError || hasCancelFailed) && <StaleStatusBanner onRetry={retryRequests} />}
      <PurchaseStatus purchase={purchase} />
    </SheetPage>
  );
}
