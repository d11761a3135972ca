import { hex } from '@scure/base';

import { MERCHANT_HOSTS, UNRELATED_TOKEN_IDENTIFIER, USDB_TOKEN_IDENTIFIER } from '../constants';
import {
  issueInvoice,
  issueWalletInvoice,
  payInvoiceExternally,
  resolveInvoice,
} from '../ledger/invoices';
import type { InvoiceOptions } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { generateHex, generateKeyPair, generateUuid } from '../ledger/random';
import type { InvoiceRecord } from '../ledger/records';
import { releaseTasks } from '../ledger/scheduler';
import { getLightningAddress } from '../merchants/lightningAddresses';
import { encodeLnurl } from '../merchants/lnurl';
import type { LightningAddressOptions, VoucherOptions } from '../merchants/records';
import { getVoucherUrl } from '../merchants/vouchers';
import { decodeAddress, decodeBech32m, encodeAddress } from '../spark/address';
import { encodeSparkInvoice } from '../spark/sparkInvoice';

const TOKEN_IDENTIFIERS = {
  usdb: USDB_TOKEN_IDENTIFIER,
  unrelatedToken: UNRELATED_TOKEN_IDENTIFIER,
};

interface SparkInvoiceOptions {
  asset: 'sats' | keyof typeof TOKEN_IDENTIFIERS;
  /** In sats or token base units. */
  amount?: bigint;
  memo?: string;
  /** A negative value gives an expired invoice. */
  expirySec?: number;
}

interface LnurlLink {
  url: string;
  lnurl: string;
}

export const merchantCommands = {
  /** Returns a BOLT11 invoice of a merchant outside Spark, or of `wallet` if it is given. */
  createInvoice(ledger: Ledger, options: InvoiceOptions & { wallet?: string } = {}): string {
    const invoice = options.wallet
      ? issueWalletInvoice(ledger, decodeAddress(options.wallet).identityKey, options)
      : issueInvoice(ledger, options);
    return invoice.encodedInvoice;
  },

  getInvoice(
    ledger: Ledger,
    { invoice }: { invoice: string },
  ): Pick<InvoiceRecord, 'paymentHash' | 'preimage' | 'paidSats' | 'attemptCount'> {
    const { paymentHash, preimage, paidSats, attemptCount } = resolveInvoice(ledger, invoice);
    return { paymentHash, preimage, paidSats, attemptCount };
  },

  /** Sets the outcome of the invoice's pending and future payments. */
  releaseInvoice(ledger: Ledger, params: { invoice: string; outcome?: 'succeed' | 'fail' }): void {
    const invoice = resolveInvoice(ledger, params.invoice);
    invoice.outcome = params.outcome ?? 'succeed';
    releaseTasks(ledger, ({ heldInvoice }) => heldInvoice === invoice);
  },

  /** Pays a BOLT11 invoice as another Lightning wallet. */
  payInvoice(ledger: Ledger, params: { invoice: string; amountSats?: bigint }): void {
    payInvoiceExternally(ledger, params.invoice, params.amountSats);
  },

  /** Returns an unused address. `getBalances` reads what it was paid. */
  createSparkAddress(ledger: Ledger): string {
    return encodeAddress(generateKeyPair(ledger).identityKey);
  },

  /** Returns an invoice of an unused wallet. `getBalances` reads what it was paid. */
  createSparkInvoice(
    ledger: Ledger,
    { asset, amount, memo, expirySec }: SparkInvoiceOptions,
  ): string {
    const fields = {
      id: hex.decode(generateUuid(ledger).replaceAll('-', '')),
      rawTokenIdentifier:
        asset === 'sats' ? undefined : decodeBech32m(TOKEN_IDENTIFIERS[asset]).payload,
      amount,
      memo,
      expiresAtMs: expirySec === undefined ? undefined : ledger.nowMs + expirySec * 1000,
    };
    return encodeSparkInvoice(fields, generateKeyPair(ledger));
  },

  /** Replaces the options of `address`, by default an unused name at example.com. */
  createLightningAddress(
    ledger: Ledger,
    params: LightningAddressOptions & { address?: string } = {},
  ): LnurlLink & { address: string } {
    const { address = `shop${generateHex(ledger).slice(0, 8)}@example.com`, ...options } = params;
    const [name = '', host = ''] = address.split('@');
    if (!MERCHANT_HOSTS.includes(host)) {
      throw new Error(`address=${address} must be at one of ${MERCHANT_HOSTS.join(', ')}`);
    }
    getLightningAddress(ledger, address).options = options;
    const url = `https://${host}/.well-known/lnurlp/${name}`;
    return { address, url, lnurl: encodeLnurl(url) };
  },

  /** Returns every invoice that the address issued, and the payments that it received. */
  getLightningAddress(
    ledger: Ledger,
    { address }: { address: string },
  ): { invoices: string[]; payments: { amountSats: bigint; comment?: string }[] } {
    const { requests } = getLightningAddress(ledger, address);
    return {
      invoices: requests.map(({ invoice }) => invoice.encodedInvoice),
      payments: requests
        .filter(({ invoice }) => invoice.paidSats > 0n)
        .map(({ invoice, comment }) => ({ amountSats: invoice.paidSats, comment })),
    };
  },

  createVoucher(ledger: Ledger, options: VoucherOptions): LnurlLink {
    const id = generateUuid(ledger);
    ledger.vouchersById.set(id, { options, k1: generateHex(ledger), withdrawnSats: 0n });
    const url = getVoucherUrl(id);
    return { url, lnurl: encodeLnurl(url) };
  },
};
