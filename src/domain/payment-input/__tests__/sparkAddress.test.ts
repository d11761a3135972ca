import * as sparkSdk from '@buildonspark/spark-sdk';
import { secp256k1 } from '@noble/curves/secp256k1';
import { bech32, bech32m, hex } from '@scure/base';

import { decodeSparkAddress, encodeSparkAddress } from '../sparkAddress';
import { encodeTokenIdentifier } from '../tokenIdentifier';
import signedInvoices from './signedSparkInvoices.json';

const publicKey = hex.encode(secp256k1.getPublicKey('11'.repeat(32)));
const ADDRESS = encodeSparkAddress(publicKey, 'mainnet');
const ADDRESS_WORDS = bech32m.decode(ADDRESS).words;

describe('Spark address', () => {
  test.each(['mainnet', 'regtest'])('encodes as the SDK does on %s', (network) => {
    expect(encodeSparkAddress(publicKey, network)).toBe(
      sparkSdk.encodeSparkAddress({ identityPublicKey: publicKey, network: network.toUpperCase() }),
    );
  });

  test.each(['mainnet', 'regtest', 'testnet', 'signet'])(
    'decodes an SDK address on %s',
    (network) => {
      const address = sparkSdk.encodeSparkAddress({
        identityPublicKey: publicKey,
        network: network.toUpperCase(),
      });

      expect(decodeSparkAddress(address).value).toEqual({ publicKey, network });
    },
  );

  test('decodes a legacy prefix', () => {
    expect(decodeSparkAddress(bech32m.encode('sprt', ADDRESS_WORDS)).value).toEqual({
      publicKey,
      network: 'regtest',
    });
  });

  test.each([
    ['a truncated address', ADDRESS.slice(0, -1)],
    ['a bech32 checksum', bech32.encode('spark', ADDRESS_WORDS)],
    ['an unknown prefix', bech32m.encode('sparkx', ADDRESS_WORDS)],
    ['a key that is not on the curve', encodeSparkAddress(`02${'5'.padStart(64, '0')}`, 'mainnet')],
    [
      'a payload that is no message',
      bech32m.encode('spark', bech32m.toWords(Uint8Array.of(10, 99))),
    ],
    ['an invoice', signedInvoices.mainnet],
  ])('refuses %s', (_name, text) => {
    expect(decodeSparkAddress(text).error).toBe('malformed');
  });
});

test.each(['mainnet', 'regtest'])('encodes a token identifier as the SDK does on %s', (network) => {
  const bytes = new Uint8Array(32).fill(2);
  const expected = sparkSdk.encodeBech32mTokenIdentifier({
    tokenIdentifier: bytes,
    network: network.toUpperCase(),
  });

  expect(encodeTokenIdentifier(bytes, network)).toBe(expected);
});
