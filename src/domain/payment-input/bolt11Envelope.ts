import { bech32, hex, utils } from '@scure/base';

import type { Result } from '../result';
import { sanitizeText } from '../text/sanitizeText';
import { decodeUtf8 } from '../text/utf8';

/** The tagged fields that a payer reads, as 5-bit words. */
type Bolt11Fields = Partial<Record<FieldName, number[]>>;

type FieldName =
  | 'paymentHash'
  | 'features'
  | 'expiry'
  | 'description'
  | 'paymentSecret'
  | 'payee'
  | 'descriptionHash';

/** The parts of an invoice, before their values are interpreted. */
export interface Bolt11Envelope {
  prefix: string;
  timestampSec: number;
  fields: Bolt11Fields;
  signedWords: number[];
  signatureWords: number[];
}

export type Bolt11EnvelopeErrorCode =
  'invalid_encoding' | 'invalid_field_length' | 'duplicate_field';

export const BITS_PER_WORD = 5;

const TIMESTAMP_WORD_COUNT = 7;
const FIELD_HEADER_WORD_COUNT = 3;
const SIGNATURE_WORD_COUNT = 104;
const FIELDS_BY_TYPE: Record<number, { name: FieldName; wordCount?: number }> = {
  1: { name: 'paymentHash', wordCount: 52 },
  5: { name: 'features' },
  6: { name: 'expiry' },
  13: { name: 'description' },
  16: { name: 'paymentSecret', wordCount: 52 },
  19: { name: 'payee', wordCount: 53 },
  23: { name: 'descriptionHash', wordCount: 52 },
};

export function convertWordsToNumber(words: number[]): number {
  return words.reduce((total, word) => total * 2 ** BITS_PER_WORD + word, 0);
}

/** Pads a final partial byte with zero bits. */
export function convertWordsToPaddedBytes(words: number[]): Uint8Array {
  return Uint8Array.from(utils.convertRadix2(words, BITS_PER_WORD, 8, true));
}

/** Drops a final partial byte. */
export function convertWordsToBytes(words: number[]): Uint8Array {
  return convertWordsToPaddedBytes(words).slice(0, Math.floor((words.length * BITS_PER_WORD) / 8));
}

export function convertWordsToHex(words: number[]): string {
  return hex.encode(convertWordsToBytes(words));
}

/** The result is free of control and bidirectional characters. */
export function convertWordsToText(words: number[]): string {
  return sanitizeText(decodeUtf8(convertWordsToBytes(words)));
}

function readFields(words: number[]): Result<Bolt11Fields, Bolt11EnvelopeErrorCode> {
  const fields: Bolt11Fields = {};
  let offset = 0;
  while (offset < words.length) {
    const field = FIELDS_BY_TYPE[words[offset] as number];
    const dataOffset = offset + FIELD_HEADER_WORD_COUNT;
    const wordCount = convertWordsToNumber(words.slice(offset + 1, dataOffset));
    offset = dataOffset + wordCount;
    if (offset > words.length || wordCount !== (field?.wordCount ?? wordCount)) {
      return { ok: false, error: 'invalid_field_length' };
    }
    if (!field) continue;
    if (fields[field.name]) return { ok: false, error: 'duplicate_field' };
    fields[field.name] = words.slice(dataOffset, offset);
  }
  return { ok: true, value: fields };
}

export function decodeBolt11Envelope(
  text: string,
): Result<Bolt11Envelope, Bolt11EnvelopeErrorCode> {
  const decoded = bech32.decodeUnsafe(text, false);
  if (!decoded || decoded.words.length < TIMESTAMP_WORD_COUNT + SIGNATURE_WORD_COUNT) {
    return { ok: false, error: 'invalid_encoding' };
  }
  const signedWords = decoded.words.slice(0, -SIGNATURE_WORD_COUNT);
  const fields = readFields(signedWords.slice(TIMESTAMP_WORD_COUNT));
  if (!fields.ok) return fields;
  return {
    ok: true,
    value: {
      prefix: decoded.prefix,
      timestampSec: convertWordsToNumber(signedWords.slice(0, TIMESTAMP_WORD_COUNT)),
      fields: fields.value,
      signedWords,
      signatureWords: decoded.words.slice(-SIGNATURE_WORD_COUNT),
    },
  };
}
