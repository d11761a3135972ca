import { unescape } from 'node:querystring';

import { base32nopad, base58, base64nopad, bech32, hex } from '@scure/base';
import { mnemonicToEntropy, mnemonicToSeedSync } from 'bip39';

import { deriveIdentity } from '../../dev/fakes/spark/identity';
import {
  deriveApiPrivateKey,
  SPARK_ACCOUNT_NUMBERS,
} from '../../src/services/keystore/keyDerivation';
import type { Output } from './recordOutputs';

/** The shortest parts of a secret that count as a leak. Shorter ones could occur by chance. */
const FRAGMENT_WORD_COUNT = 3;
const FRAGMENT_BYTE_COUNT = 16;

/** The text of these depends on the offset of the bytes within the encoded value. */
const BLOCK_ENCODERS = [
  (bytes: Uint8Array) => base64nopad.encode(bytes),
  (bytes: Uint8Array) => base32nopad.encode(bytes),
  (bytes: Uint8Array) => bech32.encode('a', bech32.toWords(bytes), false).slice(2, -6),
];
const BLOCK_OFFSETS = [0, 1, 2, 3, 4];

/** Removes escapes, case, separators, and the index keys of a typed array in JSON. */
function normalizeText(text: string): string {
  return unescape(text)
    .replace(/\\+[nrt]|"\d+\\*":/g, '')
    .replace(/[^a-z0-9]/gi, '')
    .toLowerCase();
}

function encodeFragment(fragment: Uint8Array): string[] {
  const blockTexts = BLOCK_ENCODERS.flatMap((encodeBytes) =>
    BLOCK_OFFSETS.map((offset) => {
      const padding = new Uint8Array(offset);
      // The characters at both ends also depend on the neighbouring bytes.
      return encodeBytes(Buffer.concat([padding, fragment])).slice(encodeBytes(padding).length, -1);
    }),
  );
  return [hex.encode(fragment), fragment.join(), ...blockTexts];
}

function listEncodings(secret: Uint8Array): string[] {
  const fragments = Array.from(
    { length: Math.floor(secret.length / FRAGMENT_BYTE_COUNT) },
    (_, index) => secret.subarray(index * FRAGMENT_BYTE_COUNT, (index + 1) * FRAGMENT_BYTE_COUNT),
  );
  const integer = BigInt(`0x${hex.encode(secret)}`);
  return [base58.encode(secret), String(integer), ...fragments.flatMap(encodeFragment)];
}

function buildBytePattern(secret: Uint8Array): string {
  return listEncodings(secret).map(normalizeText).join('|');
}

/** Matches consecutive words, numbered or not. */
function buildWordPattern(words: string[]): string {
  return words
    .slice(FRAGMENT_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + FRAGMENT_WORD_COUNT).join('\\d*'))
    .join('|');
}

/** Returns a description, such as `seed in console`, of each secret of `phrase` in `outputs`. */
export function findLeaks(outputs: Output[], phrase: string): string[] {
  const seed = mnemonicToSeedSync(phrase);
  const patterns = Object.entries({
    phrase: `${buildWordPattern(phrase.split(' '))}|${buildBytePattern(Buffer.from(phrase))}`,
    entropy: buildBytePattern(hex.decode(mnemonicToEntropy(phrase))),
    seed: buildBytePattern(seed),
    'API key': buildBytePattern(deriveApiPrivateKey(seed)),
    'identity key': buildBytePattern(
      deriveIdentity(seed, SPARK_ACCOUNT_NUMBERS.regtest).privateKey,
    ),
  }).map(([name, source]) => ({ name, pattern: new RegExp(source) }));

  const leaks = outputs.flatMap(({ channel, text }) => {
    const searchedText = `${normalizeText(text)} ${Buffer.from(text, 'latin1').toString('hex')}`;
    return patterns
      .filter(({ pattern }) => pattern.test(searchedText))
      .map(({ name }) => `${name} in ${channel}`);
  });
  return [...new Set(leaks)].sort();
}
