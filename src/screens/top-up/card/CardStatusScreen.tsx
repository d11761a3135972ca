import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { useCardPurchase } from '../../../hooks/useCardPurchase';
import type { SheetScreenProps } from '../../../navigation/routes';
import { QueryPlaceholder } from '../QueryPlaceholder';
import { StaleStatusBanner } from '../StaleStatusBanner';
import { CheckoutPage } from './CheckoutPage';
import { PurchaseStatus } from './PurchaseStatus';
import { useCheckout } from './useCheckout';

export function CardStatusScreen({ route }: SheetScreenProps<'CardStatus'>): ReactNode {
  const { id, checkoutUrl } = route.params;
  const query = useCardPurchase(id);
  const purchase = query.data;
  const hasCheckoutUrl = checkoutUrl !== undefined;
  const isUnpaid = purchase ? purchase.status === 'in_provider' : hasCheckoutUrl;
  const checkout = useCheckout({ id, hasCheckoutUrl, isUnpaid });

  function retryRequests(): void {
    if (checkout.hasCancelFailed) checkout.retryCancel();
    void query.refetch();
  }

  if (hasCheckoutUrl && checkout.isBrowserOpen) {
    return (
      <CheckoutPage
        url={checkoutUrl}
        onReturn={checkout.closeBrowser}
        onLoadError={checkout.handleLoadError}
      />
    );
  }
  if (!purchase) return <QueryPlaceholder title="Card top-up" subject="status" query={query} />;

  return (
    <PurchaseStatus purchase={purchase}>
      {checkout.hasLoadFailed && purchase.status === 'cancelled' && (
        <Banner variant="danger" message="The payment page didn't load." />
      )}
      {(query.isError || checkout.hasCancelFailed) && <StaleStatusBanner onRetry={retryRequests} />}
    </PurchaseStatus>
  );
}
