import type { Payee } from '../../domain/payments/payee';
import { abbreviateCode } from '../../domain/text/abbreviateCode';

export interface PayeeDescription {
  /** Chosen by the user or by Twofold. A memo never is a name, because the payee writes it. */
  name: string;
  /** Where the money goes: an address, a domain or the ends of a code. */
  address: string;
}

export function describePayee(
  { destination, details }: Payee,
  favouriteName?: string,
): PayeeDescription {
  switch (destination.kind) {
    case 'bolt11':
      return { name: 'Lightning invoice', address: abbreviateCode(destination.invoice.encoded) };
    case 'spark_invoice':
      return { name: 'Spark invoice', address: abbreviateCode(destination.invoice.encoded) };
    case 'spark_address':
      return {
        name: favouriteName ?? 'Spark address',
        address: abbreviateCode(destination.address),
      };
    case 'lnurl': {
      const address = details.counterparty ?? destination.request.domain;
      return { name: favouriteName ?? address, address };
    }
  }
}
