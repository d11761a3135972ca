import { hex } from '@scure/base';

import { decodeBolt11 } from './bolt11';
import { decodeLightningAddress, decodeLnurl } from './lnurlCode';
import type { PaymentCodeResult, PaymentInput, PaymentInputErrorCode } from './paymentInput';
import { decodeSparkEnvelope } from './sparkEnvelope';
import { decodeSparkInvoice } from './sparkInvoice';

const BOLT11_PREFIX = /^ln(?:bc|bcrt|tb|tbs)\d/i;
const LNURL_PREFIX = /^lnurl1/i;
/** The legacy prefix is shared with silent payments: `sp1p` is Spark, and `sp1q` is on-chain. */
const SPARK_PREFIX = /^(?:spark(?:rt|t|s)?1|sp(?:rt|t|s)?1p)/i;

/** These are recognized by shape alone, only to explain why they cannot be paid. */
const UNSUPPORTED_FORMATS: { pattern: RegExp; error: PaymentInputErrorCode }[] = [
  { pattern: /^ln[oir]1/i, error: 'bolt12_unsupported' },
  // Spark's local development network
  { pattern: /^(?:spark|sp)l1p/i, error: 'wrong_network' },
  // SegWit, silent payment, Base58
  { pattern: /^(?:bc|bcrt|tb)1[a-z\d]{11,87}$/i, error: 'onchain_unsupported' },
  { pattern: /^(?:sp|tsp|sprt)1q[a-z\d]+$/i, error: 'onchain_unsupported' },
  { pattern: /^[123mn][1-9A-HJ-NP-Za-km-z]{25,34}$/, error: 'onchain_unsupported' },
  // Ethereum and compatible chains, Tron, Solana, Litecoin and Liquid
  { pattern: /^0x[\da-f]{40}$/i, error: 'other_chain_address' },
  { pattern: /^T[1-9A-HJ-NP-Za-km-z]{33}$/, error: 'other_chain_address' },
  { pattern: /^[1-9A-HJ-NP-Za-km-z]{43,44}$/, error: 'other_chain_address' },
  { pattern: /^(?:ltc|lq|ex)1[a-z\d]{30,}$/i, error: 'other_chain_address' },
];

function decodeBolt11Code(text: string): PaymentCodeResult {
  const result = decodeBolt11(text);
  if (!result.ok) return { ok: false, error: 'malformed' };
  const invoice = result.value;
  const { network, expiresAtMs } = invoice;
  return { ok: true, value: { input: { kind: 'bolt11', invoice }, network, expiresAtMs } };
}

function decodeSparkCode(text: string): PaymentCodeResult {
  const envelope = decodeSparkEnvelope(text);
  if (!envelope) return { ok: false, error: 'malformed' };
  const { encoded, network, publicKey, invoiceFields } = envelope;
  if (!invoiceFields) {
    const input: PaymentInput = {
      kind: 'spark_address',
      address: encoded,
      publicKey: hex.encode(publicKey),
    };
    return { ok: true, value: { input, network } };
  }
  const invoice = decodeSparkInvoice(envelope, invoiceFields);
  if (!invoice) return { ok: false, error: 'malformed' };
  const { expiresAtMs } = invoice;
  return { ok: true, value: { input: { kind: 'spark_invoice', invoice }, network, expiresAtMs } };
}

/** Decodes one code that has no URI scheme. */
export function decodeBareCode(text: string): PaymentCodeResult {
  if (text.includes('@')) return decodeLightningAddress(text);
  // Bech32 forbids mixed case, but keyboards capitalize, and the checksum still protects the code.
  const lowerCaseText = text.toLowerCase();
  if (BOLT11_PREFIX.test(text)) return decodeBolt11Code(lowerCaseText);
  if (LNURL_PREFIX.test(text)) return decodeLnurl(lowerCaseText);
  if (SPARK_PREFIX.test(text)) return decodeSparkCode(lowerCaseText);
  const format = UNSUPPORTED_FORMATS.find(({ pattern }) => pattern.test(text));
  return { ok: false, error: format?.error ?? 'unrecognized' };
}
