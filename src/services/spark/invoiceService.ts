import type { SparkConnection } from './sparkConnection';
import type { SparkResult } from './sparkSdk';

const INVOICE_EXPIRY_SEC = 3_600;

/** The provider has the preimage, so the funds belong to this wallet even before it claims them. */
const PAID_STATUSES: `${SparkResult<'createLightningInvoice'>['status']}`[] = [
  'PAYMENT_PREIMAGE_RECOVERED',
  'LIGHTNING_PAYMENT_RECEIVED',
  'TRANSFER_COMPLETED',
];

export interface WalletInvoice {
  id: string;
  encoded: string;
  /** Also the `externalRef` of the transaction that pays it. */
  paymentHash: string;
  amountSats: bigint;
  /** By the device's clock, so that a countdown is right even if that clock is wrong. */
  expiresAtMs: number;
}

/** Lightning invoices that pay into this wallet's Bitcoin balance. */
export class InvoiceService {
  private readonly paymentHashes = new Set<string>();

  constructor(private readonly connection: SparkConnection) {}

  async createInvoice(amountSats: bigint, memo?: string): Promise<WalletInvoice> {
    const expiresAtMs = Date.now() + INVOICE_EXPIRY_SEC * 1_000;
    const { id, invoice } = await this.connection.request((client) =>
      client.createLightningInvoice({
        amountSats: Number(amountSats),
        memo,
        expirySeconds: INVOICE_EXPIRY_SEC,
      }),
    );
    this.paymentHashes.add(invoice.paymentHash);
    return {
      id,
      encoded: invoice.encodedInvoice,
      paymentHash: invoice.paymentHash,
      amountSats,
      expiresAtMs,
    };
  }

  async isInvoicePaid(id: string): Promise<boolean> {
    const request = await this.connection.request((client) =>
      client.getLightningReceiveRequest(id),
    );
    return request !== null && PAID_STATUSES.includes(request.status);
  }

  /** Knows the invoices created since the last unlock. */
  isOwnInvoice(paymentHash: string): boolean {
    return this.paymentHashes.has(paymentHash);
  }
}
