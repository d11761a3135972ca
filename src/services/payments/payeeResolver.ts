import type { LnurlWithdrawRequest } from '../../domain/lnurl/lnurl';
import type { PaymentInput, SparkInvoice } from '../../domain/payment-input/paymentInput';
import { assertInvoiceUnpaid } from '../../domain/payments/invoiceChecks';
import {
  buildBolt11Payee,
  buildLnurlPayee,
  buildSparkAddressPayee,
  buildSparkInvoicePayee,
  type Payee,
} from '../../domain/payments/payee';
import { WalletError } from '../../domain/walletError';
import type { LightningAddressService } from '../addresses/lightningAddressService';
import type { HistoryRecords } from '../history/historyRecords';
import type { LnurlClient } from '../lnurl/lnurlClient';
import type { InvoiceService } from '../spark/invoiceService';

export type ResolvedInput =
  { kind: 'pay'; payee: Payee } | { kind: 'withdraw'; request: LnurlWithdrawRequest };

interface PayeeResolverOptions {
  identityPublicKey: string;
  usdbTokenIdentifier: string;
  records: HistoryRecords;
  lnurl: LnurlClient;
  invoices: InvoiceService;
  lightningAddress: LightningAddressService;
}

/** Turns a parsed payment input into what the wallet can do with it. Moves no funds. */
export class PayeeResolver {
  constructor(private readonly options: PayeeResolverOptions) {}

  /** Throws `WalletError` or `LnurlError`. Only an LNURL or a Lightning address takes a request. */
  async resolveInput(input: PaymentInput): Promise<ResolvedInput> {
    if (await this.belongsToWallet(input)) {
      throw new WalletError('own_address', `kind=${input.kind} is this wallet's own`);
    }
    switch (input.kind) {
      case 'bolt11':
        return this.resolveInvoice(buildBolt11Payee(input.invoice));
      case 'spark_invoice':
        this.assertPayable(input.invoice);
        return this.resolveInvoice(buildSparkInvoicePayee(input.invoice));
      case 'spark_address':
        return { kind: 'pay', payee: buildSparkAddressPayee(input.address, input.publicKey) };
      case 'lightning_address':
      case 'lnurl': {
        const request = await this.options.lnurl.fetchRequest(input.url);
        if (request.kind === 'withdraw') return { kind: 'withdraw', request };
        return { kind: 'pay', payee: buildLnurlPayee(input, request) };
      }
    }
  }

  private async belongsToWallet(input: PaymentInput): Promise<boolean> {
    const { identityPublicKey, invoices, lightningAddress } = this.options;
    switch (input.kind) {
      case 'bolt11':
        return invoices.isOwnInvoice(input.invoice.paymentHash);
      case 'spark_invoice':
        return input.invoice.receiverPublicKey === identityPublicKey;
      case 'spark_address':
        return input.publicKey === identityPublicKey;
      case 'lightning_address':
      case 'lnurl':
        return lightningAddress.isOwnUrl(input.url);
    }
  }

  private assertPayable({ tokenIdentifier, senderPublicKey }: SparkInvoice): void {
    if (tokenIdentifier !== null && tokenIdentifier !== this.options.usdbTokenIdentifier) {
      throw new WalletError('unpayable_invoice', `tokenIdentifier=${tokenIdentifier} is not USDB`);
    }
    if (senderPublicKey !== null && senderPublicKey !== this.options.identityPublicKey) {
      throw new WalletError(
        'unpayable_invoice',
        `senderPublicKey=${senderPublicKey} is another wallet`,
      );
    }
  }

  private async resolveInvoice(payee: Payee): Promise<ResolvedInput> {
    const { records } = this.options;
    await records.load();
    assertInvoiceUnpaid(payee.paymentHash, records.getHistory());
    return { kind: 'pay', payee };
  }
}
