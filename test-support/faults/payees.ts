import { decodeAddress } from '../../dev/simulator/spark/address';
import type { BalanceKind, Money } from '../../src/domain/money/money';
import { buildCents, buildSats } from '../buildMoney';
import type { Network } from './network';
import type { PaymentAction } from './steps';

const SATS_PER_CENT = 16n;
const USDB_UNITS_PER_CENT = 10_000n;

export interface Payee {
  /** What the user scans. */
  text: string;
  /** An address, which a user may mean to pay several times. */
  isReusable: boolean;
  request: { balance: BalanceKind; amount: Money | 'max' };
  /** The payment hashes or the public key under which the ledger records payments to the payee. */
  listKeys(): string[];
}

export async function createPayee(
  { control, ledger }: Network,
  { payeeKind, balance, amountSats, outcome }: PaymentAction,
): Promise<Payee> {
  const sats = amountSats === 'max' ? 2_000n : amountSats;
  const cents = sats / SATS_PER_CENT;
  const money = balance === 'cash' ? buildCents(cents) : buildSats(sats);
  const request = { balance, amount: amountSats === 'max' ? amountSats : money };

  function buildSparkPayee(text: string, isReusable: boolean): Payee {
    return { text, isReusable, request, listKeys: () => [decodeAddress(text).identityKey] };
  }

  async function buildInvoicePayee(text: string): Promise<Payee> {
    const { paymentHash } = await control.getInvoice({ invoice: text });
    return { text, isReusable: false, request, listKeys: () => [paymentHash] };
  }

  switch (payeeKind) {
    case 'spark_address':
      return buildSparkPayee(await control.createSparkAddress(), true);
    case 'spark_invoice': {
      const invoice = await control.createSparkInvoice(
        balance === 'cash'
          ? { asset: 'usdb', amount: cents * USDB_UNITS_PER_CENT }
          : { asset: 'sats', amount: sats },
      );
      return buildSparkPayee(invoice, false);
    }
    case 'bolt11':
      return buildInvoicePayee(await control.createInvoice({ amountSats: sats, outcome }));
    case 'bolt11_without_amount':
      return {
        ...(await buildInvoicePayee(await control.createInvoice({ outcome }))),
        request: { balance: 'bitcoin', amount: amountSats === 'max' ? 'max' : buildSats(sats) },
      };
    case 'lightning_address': {
      const { address } = await control.createLightningAddress({ outcome });
      const { requests } = ledger.lightningAddresses.get(address)!;
      const listKeys = () => requests.map(({ invoice }) => invoice.paymentHash);
      return { text: address, isReusable: true, request, listKeys };
    }
  }
}
