import { useIsMutating } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesContext';
import { useIncomingLink } from '../contexts/IncomingLinkContext';
import { formatPaymentInput } from '../domain/payment-input/formatPaymentInput';
import { parsePaymentInput } from '../domain/payment-input/parsePaymentInput';
import { useOpenSheet } from './useSheetNavigation';

/** A bank's app can return with this link, and the open checkout then finds its own result. */
const CHECKOUT_RETURN_PREFIX = 'twofold://card/';

/** Opens Confirm for each payment link. A link never covers a payment that is being submitted. */
export function usePaymentLinks(): void {
  const { network } = useDependencies().config;
  const openSheet = useOpenSheet();
  const isSubmitting = useIsMutating() > 0;

  function openLink(url: string): void {
    if (url.startsWith(CHECKOUT_RETURN_PREFIX)) return;
    const input = parsePaymentInput(url, { network, nowMs: Date.now() });
    if (input.ok) openSheet('Confirm', { text: formatPaymentInput(input.value) });
    else openSheet('InvalidLink', { errorCode: input.error });
  }

  useIncomingLink(openLink, { isPaused: isSubmitting });
}
