import { divideRoundingUp } from '../money/division';
import { BITCOIN_SUPPLY_SATS, MSAT_PER_SAT } from '../money/units';
import type { Result } from '../result';
import {
  BITS_PER_WORD,
  convertWordsToHex,
  convertWordsToNumber,
  convertWordsToText,
  decodeBolt11Envelope,
  type Bolt11EnvelopeErrorCode,
} from './bolt11Envelope';
import { hasValidSignature } from './bolt11Signature';
import { convertExpiryToMs } from './constraints';
import type { Bolt11Invoice, EncodedNetwork } from './paymentInput';

export type Bolt11ErrorCode =
  | Bolt11EnvelopeErrorCode
  | 'invalid_prefix'
  | 'invalid_amount'
  | 'missing_field'
  | 'invalid_description'
  | 'unknown_required_feature'
  | 'invalid_signature';

const PREFIX = /^ln(bc|bcrt|tb|tbs)(?:(\d{1,24})([munp])?)?$/;
const NETWORKS_BY_CURRENCY: Record<string, EncodedNetwork> = {
  bc: 'mainnet',
  bcrt: 'regtest',
  tb: 'testnet',
  tbs: 'signet',
};
const PICOBITCOIN_PER_BITCOIN = 1_000_000_000_000n;
const PICOBITCOIN_PER_MSAT = 10n;
const PICOBITCOIN_BY_MULTIPLIER: Record<string, bigint> = {
  m: 1_000_000_000n,
  u: 1_000_000n,
  n: 1_000n,
  p: 1n,
};
const DEFAULT_EXPIRY_SEC = 3_600;
/** BOLT 9: onion format, payment secret, multi-part, route blinding, attribution data, metadata. */
const KNOWN_REQUIRED_FEATURE_BITS = [8, 14, 16, 24, 36, 48];

function parsePrefix(
  prefix: string,
): Result<Pick<Bolt11Invoice, 'network' | 'amountMsat'>, Bolt11ErrorCode> {
  const [, currency = '', digits = '0', multiplier = ''] = PREFIX.exec(prefix) ?? [];
  const network = NETWORKS_BY_CURRENCY[currency];
  if (!network) return { ok: false, error: 'invalid_prefix' };
  const picobitcoin =
    BigInt(digits) * (PICOBITCOIN_BY_MULTIPLIER[multiplier] ?? PICOBITCOIN_PER_BITCOIN);
  const amountMsat = picobitcoin / PICOBITCOIN_PER_MSAT;
  if (
    picobitcoin % PICOBITCOIN_PER_MSAT !== 0n ||
    amountMsat > BITCOIN_SUPPLY_SATS * MSAT_PER_SAT
  ) {
    return { ok: false, error: 'invalid_amount' };
  }
  return { ok: true, value: { network, amountMsat: amountMsat === 0n ? null : amountMsat } };
}

/** Even feature bits are required, odd ones optional. Bit 0 is the lowest of the last word. */
function requiresUnknownFeature(words: number[]): boolean {
  for (let bit = 0; bit < words.length * BITS_PER_WORD; bit += 2) {
    const word = words[words.length - 1 - Math.floor(bit / BITS_PER_WORD)] as number;
    const isSet = (word & (1 << (bit % BITS_PER_WORD))) !== 0;
    if (isSet && !KNOWN_REQUIRED_FEATURE_BITS.includes(bit)) return true;
  }
  return false;
}

/** Decodes an invoice with the checks that BOLT 11 requires of a reader, except network and expiry. */
export function decodeBolt11(text: string): Result<Bolt11Invoice, Bolt11ErrorCode> {
  const envelope = decodeBolt11Envelope(text);
  if (!envelope.ok) return envelope;
  const { prefix, timestampSec, fields } = envelope.value;
  const networkAndAmount = parsePrefix(prefix);
  if (!networkAndAmount.ok) return networkAndAmount;

  const {
    paymentHash,
    paymentSecret,
    description,
    descriptionHash,
    expiry,
    features = [],
  } = fields;
  if (!paymentHash || !paymentSecret) return { ok: false, error: 'missing_field' };
  const hasExactlyOneDescription = Boolean(description) !== Boolean(descriptionHash);
  if (!hasExactlyOneDescription) return { ok: false, error: 'invalid_description' };
  if (requiresUnknownFeature(features)) return { ok: false, error: 'unknown_required_feature' };
  if (!hasValidSignature(envelope.value)) return { ok: false, error: 'invalid_signature' };

  const expirySec = expiry ? convertWordsToNumber(expiry) : DEFAULT_EXPIRY_SEC;
  return {
    ok: true,
    value: {
      encoded: text.toLowerCase(),
      ...networkAndAmount.value,
      paymentHash: convertWordsToHex(paymentHash),
      description: description ? convertWordsToText(description) : null,
      descriptionHash: descriptionHash ? convertWordsToHex(descriptionHash) : null,
      createdAtMs: timestampSec * 1_000,
      expiresAtMs: convertExpiryToMs(timestampSec + expirySec),
    },
  };
}

/** Returns the sats that paying `invoice` takes, rounded up, or `null` if the payer chooses. */
export function getInvoiceAmountSats(invoice: Bolt11Invoice): bigint | null {
  return invoice.amountMsat === null ? null : divideRoundingUp(invoice.amountMsat, MSAT_PER_SAT);
}
