import { shortenCounterparty } from '../history/transactionTitle';
import { findPaymentCode } from '../payment-input/findPaymentCode';
import { MAX_FAVOURITE_NAME_LENGTH } from './favourite';

/** Returns the address or domain by which the user knows `target`. */
export function formatTargetLabel(target: string): string {
  const code = findPaymentCode(target);
  if (!code.ok) return target;
  const { input } = code.value;
  return input.kind === 'lnurl' ? new URL(input.url).hostname : shortenCounterparty(target);
}

/** A long label keeps its end, so that it cannot be cut down to another domain. */
export function suggestFavouriteName(target: string): string {
  const label = formatTargetLabel(target);
  if (label.length <= MAX_FAVOURITE_NAME_LENGTH) return label;
  return `…${label.slice(1 - MAX_FAVOURITE_NAME_LENGTH)}`;
}
