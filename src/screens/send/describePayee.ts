import { shortenCounterparty } from '../../domain/history/transactionTitle';
import type { Payee } from '../../domain/payments/payee';

const INVOICE_PREFIX_LENGTH = 12;
const INVOICE_SUFFIX_LENGTH = 8;

export interface PayeeDescription {
  /** Chosen by the user or by Twofold. A memo never is a name, because the payee writes it. */
  name: string;
  /** Where the money goes: an address, a domain or the ends of an invoice. */
  address: string;
}

function shortenInvoice(encoded: string): string {
  return `${encoded.slice(0, INVOICE_PREFIX_LENGTH)}…${encoded.slice(-INVOICE_SUFFIX_LENGTH)}`;
}

export function describePayee(
  { destination, details }: Payee,
  favouriteName?: string,
): PayeeDescription {
  switch (destination.kind) {
    case 'bolt11':
      return { name: 'Lightning invoice', address: shortenInvoice(destination.invoice.encoded) };
    case 'spark_invoice':
      return { name: 'Spark invoice', address: shortenInvoice(destination.invoice.encoded) };
    case 'spark_address':
      return {
        name: favouriteName ?? 'Spark address',
        address: destination.address,
      };
    case 'lnurl': {
      const address = details.counterparty ?? destination.request.domain;
      return { name: favouriteName ?? address, address };
    }
  }
}

/** Names the payee in one line that can follow "to". */
export function formatPayeeLabel(payee: Payee): string {
  const { address } = describePayee(payee);
  if ('invoice' in payee.destination) return `invoice …${address.slice(-INVOICE_SUFFIX_LENGTH)}`;
  return shortenCounterparty(address);
}
