import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useCancelPurchase } from '../../../hooks/useCardPurchase';

interface CheckoutOptions {
  id: string;
  hasCheckoutUrl: boolean;
  /** Whether the provider is still waiting for the payment. */
  isUnpaid: boolean;
}

interface Checkout {
  isBrowserOpen: boolean;
  hasLoadFailed: boolean;
  hasCancelFailed: boolean;
  closeBrowser: () => void;
  handleLoadError: () => void;
  retryCancel: () => void;
}

/** An unpaid purchase is either open in the browser or being cancelled. */
export function useCheckout({ id, hasCheckoutUrl, isUnpaid }: CheckoutOptions): Checkout {
  const [browserState, setBrowserState] = useState<'open' | 'closed' | 'load_failed'>(
    hasCheckoutUrl ? 'open' : 'closed',
  );
  const { mutate: cancelPurchase, isError } = useCancelPurchase(id);
  const isBrowserOpen = isUnpaid && browserState === 'open';
  const shouldCancel = isUnpaid && !isBrowserOpen;
  const closeBrowser = useCallback(() => setBrowserState('closed'), []);
  const handleLoadError = useCallback(() => setBrowserState('load_failed'), []);

  // Android's Back and iOS's swipe close only the browser, so that the user sees the outcome.
  usePreventRemove(isBrowserOpen, closeBrowser);
  useEffect(() => {
    if (shouldCancel) cancelPurchase();
  }, [shouldCancel, cancelPurchase]);

  return {
    isBrowserOpen,
    hasLoadFailed: browserState === 'load_failed',
    hasCancelFailed: shouldCancel && isError,
    closeBrowser,
    handleLoadError,
    retryCancel: () => cancelPurchase(),
  };
}
