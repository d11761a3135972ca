import { formatPaymentInput } from './formatPaymentInput';
import type { PaymentInput } from './paymentInput';

/** Returns canonical text that parses back to `input`, or `undefined` for a single-use invoice. */
export function formatReusableTarget(input: PaymentInput): string | undefined {
  return 'invoice' in input ? undefined : formatPaymentInput(input);
}
