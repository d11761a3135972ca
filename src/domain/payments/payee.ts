import { sha256 } from '@noble/hashes/sha2';
import { hex } from '@scure/base';

import type { LnurlPayRequest } from '../lnurl/lnurl';
import { BALANCE_KINDS, type BalanceKind, type Balances, type Money } from '../money/money';
import { roundUnitsUp } from '../money/networkUnits';
import { getInvoiceAmountSats } from '../payment-input/bolt11';
import type { Bolt11Invoice, PaymentInput, SparkInvoice } from '../payment-input/paymentInput';
import { formatReusableTarget } from '../payment-input/reusableTarget';
import type { PaymentDetails } from './paymentLabel';

type LightningDestination =
  { kind: 'bolt11'; invoice: Bolt11Invoice } | { kind: 'lnurl'; request: LnurlPayRequest };

export type SparkDestination = Extract<PaymentInput, { kind: 'spark_address' | 'spark_invoice' }>;

/** Everything that Confirm shows before there is a quote. */
export interface Payee {
  destination: LightningDestination | SparkDestination;
  details: PaymentDetails;
  /** The balances that can pay, in order of preference. */
  balances: readonly [BalanceKind] | typeof BALANCE_KINDS;
  /** Unset when the user chooses the amount. */
  fixedAmount?: Money;
  /** Set for an invoice, which can be paid only once. */
  paymentHash?: string;
}

export function hashSparkInvoice(encodedInvoice: string): string {
  return hex.encode(sha256(encodedInvoice));
}

export function buildBolt11Payee(invoice: Bolt11Invoice): Payee {
  const amountSats = getInvoiceAmountSats(invoice);
  return {
    destination: { kind: 'bolt11', invoice },
    details: { memo: invoice.description || undefined },
    // Orchestra pays only the amount that an invoice states.
    balances: amountSats === null ? ['bitcoin'] : BALANCE_KINDS,
    fixedAmount: amountSats === null ? undefined : { kind: 'bitcoin', amountMinor: amountSats },
    paymentHash: invoice.paymentHash,
  };
}

export function buildLnurlPayee(input: PaymentInput, request: LnurlPayRequest): Payee {
  const { domain, description, minSats, maxSats } = request;
  return {
    destination: { kind: 'lnurl', request },
    details: {
      counterparty: input.kind === 'lightning_address' ? input.address : domain,
      reusableTarget: formatReusableTarget(input),
      memo: description || undefined,
    },
    balances: BALANCE_KINDS,
    fixedAmount: minSats === maxSats ? { kind: 'bitcoin', amountMinor: minSats } : undefined,
  };
}

export function buildSparkAddressPayee(address: string, publicKey: string): Payee {
  return {
    destination: { kind: 'spark_address', address, publicKey },
    details: { counterparty: address, reusableTarget: address },
    balances: BALANCE_KINDS,
  };
}

/** `invoice` must be for sats or for USDB. */
export function buildSparkInvoicePayee(invoice: SparkInvoice): Payee {
  const kind = invoice.tokenIdentifier === null ? 'bitcoin' : 'cash';
  const { amountUnits } = invoice;
  return {
    destination: { kind: 'spark_invoice', invoice },
    details: { memo: invoice.memo || undefined },
    balances: [kind],
    fixedAmount:
      amountUnits === null ? undefined : { kind, amountMinor: roundUnitsUp(kind, amountUnits) },
    paymentHash: hashSparkInvoice(invoice.encoded),
  };
}

/** Returns the balance that is tried first when the user has chosen none. */
export function getPreferredBalance(payee: Payee, balances: Balances | undefined): BalanceKind {
  if (payee.balances.length === 1) return payee.balances[0];
  return balances?.cash.amountMinor === 0n ? 'bitcoin' : 'cash';
}
