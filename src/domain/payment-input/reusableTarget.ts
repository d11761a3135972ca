import { encodeLnurl } from './lnurlCode';
import type { PaymentInput } from './paymentInput';

/** Returns canonical text that parses back to `input`, or `undefined` for a single-use invoice. */
export function formatReusableTarget(input: PaymentInput): string | undefined {
  switch (input.kind) {
    case 'lightning_address':
    case 'spark_address':
      return input.address;
    case 'lnurl':
      return encodeLnurl(input.url);
    case 'bolt11':
    case 'spark_invoice':
      return undefined;
  }
}
