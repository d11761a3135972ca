import { secp256k1 } from '@noble/curves/secp256k1';
import { bech32, hex } from '@scure/base';

import { buildInvoice } from '../../../../test-support/buildInvoice';
import { parsePaymentInput } from '../parsePaymentInput';
import { encodeSparkAddress } from '../sparkAddress';

export const NOW_SEC = 1_800_000_000;
export const ENDPOINT = 'https://pay.example.com/lnurlp/aB3?pin=Z9';
export const INVOICE = buildMainnetInvoice();
export const LNURL = buildLnurl(ENDPOINT);
export const ONCHAIN_ADDRESS = 'bc1qm542dz7074mwma3h9tq3mce4urpxeyq58wkucr';
export const PUBLIC_KEY = hex.encode(secp256k1.getPublicKey('11'.repeat(32)));
export const SPARK_ADDRESS = encodeSparkAddress(PUBLIC_KEY, 'mainnet');

export function buildMainnetInvoice(options = {}) {
  return buildInvoice({ network: 'mainnet', timestampSec: NOW_SEC, ...options });
}

export function buildLnurl(url: string) {
  return bech32.encode('lnurl', bech32.toWords(Buffer.from(url)), false);
}

export function parseText(text: string) {
  return parsePaymentInput(text, { network: 'mainnet', nowMs: NOW_SEC * 1_000 });
}
