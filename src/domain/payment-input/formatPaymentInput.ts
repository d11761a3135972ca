import { encodeLnurl } from './lnurlCode';
import type { PaymentInput } from './paymentInput';

/** Returns canonical text that parses back to `input`, without anything that surrounded it. */
export function formatPaymentInput(input: PaymentInput): string {
  switch (input.kind) {
    case 'lightning_address':
    case 'spark_address':
      return input.address;
    case 'lnurl':
      return encodeLnurl(input.url);
    case 'bolt11':
    case 'spark_invoice':
      return input.invoice.encoded;
  }
}
