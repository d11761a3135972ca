import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface CheckoutOptions {
  /** Whether there is a checkout URL and the provider is still waiting for the payment. */
  isPayable: boolean;
  onCancel: () => void;
}

interface Checkout {
  isBrowserOpen: boolean;
  hasLoadFailed: boolean;
  closeBrowser: () => void;
  handleReturn: () => void;
  handleLoadError: () => void;
}

/**
 * Only the user's closing of the browser cancels. After the return link, a load error or a lock,
 * a payment that the bank approved may be unreported as yet, and "cancelled" would invite a second.
 */
export function useCheckout({ isPayable, onCancel }: CheckoutOptions): Checkout {
  const [browserState, setBrowserState] = useState<'open' | 'closed' | 'load_failed'>('open');
  const isBrowserOpen = isPayable && browserState === 'open';
  // A payment link can open Confirm above this page, and its result resets the stack.
  const isFocused = useIsFocused();
  const handleReturn = useCallback(() => setBrowserState('closed'), []);
  const handleLoadError = useCallback(() => setBrowserState('load_failed'), []);

  function closeBrowser(): void {
    setBrowserState('closed');
    onCancel();
  }

  // Android's Back and iOS's swipe close only the browser, so that the user sees the outcome.
  usePreventRemove(isBrowserOpen && isFocused, closeBrowser);

  return {
    isBrowserOpen,
    hasLoadFailed: isPayable && browserState === 'load_failed',
    closeBrowser,
    handleReturn,
    handleLoadError,
  };
}
