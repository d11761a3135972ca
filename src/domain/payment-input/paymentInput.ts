import type { Network } from '../network';
import type { Result } from '../result';

/** Above the 4,296 alphanumeric characters of the largest QR code. */
export const MAX_PAYMENT_INPUT_LENGTH = 5_000;

/** A network that a code can name. The wallet itself runs only on a `Network`. */
export type EncodedNetwork = Network | 'testnet' | 'signet';

export interface Bolt11Invoice {
  /** Lower case, without a URI scheme. */
  encoded: string;
  network: EncodedNetwork;
  /** `null` when the payer chooses the amount. */
  amountMsat: bigint | null;
  paymentHash: string;
  /** Free of control and bidirectional characters. */
  description: string | null;
  descriptionHash: string | null;
  createdAtMs: number;
  expiresAtMs: number;
}

export interface SparkInvoice {
  encoded: string;
  receiverPublicKey: string;
  /** The bech32m token identifier, or `null` for an invoice in sats. */
  tokenIdentifier: string | null;
  /** Sats or token base units; `null` when the payer chooses the amount. */
  amountUnits: bigint | null;
  /** Free of control and bidirectional characters. */
  memo: string | null;
  /** The only identity key that may pay, if the invoice names one. */
  senderPublicKey: string | null;
  expiresAtMs: number | null;
}

/** What scanned, pasted, tapped or linked text holds. Classifying it makes no request. */
export type PaymentInput =
  | { kind: 'bolt11'; invoice: Bolt11Invoice }
  | { kind: 'lightning_address'; address: string; url: string }
  | { kind: 'lnurl'; url: string }
  | { kind: 'spark_address'; address: string; publicKey: string }
  | { kind: 'spark_invoice'; invoice: SparkInvoice };

export type PaymentInputErrorCode =
  | 'unrecognized'
  | 'malformed'
  /** Several different payment codes, or a URI whose amount contradicts its invoice. */
  | 'ambiguous'
  | 'too_long'
  | 'expired_invoice'
  | 'wrong_network'
  | 'insecure_url'
  | 'onchain_unsupported'
  | 'bolt12_unsupported'
  | 'lnurl_auth_unsupported'
  | 'other_chain_address'
  | 'recovery_phrase';

/** The network and the time to which a code is restricted, if any. */
export interface PaymentConstraints {
  network?: EncodedNetwork;
  expiresAtMs?: number | null;
}

/** A decoded input whose constraints have not been checked yet. */
interface PaymentCode extends PaymentConstraints {
  input: PaymentInput;
}

export type PaymentCodeResult = Result<PaymentCode, PaymentInputErrorCode>;
