import { BinaryReader, BinaryWriter, WireType } from '@bufbuild/protobuf/wire';
import { bech32m, hex } from '@scure/base';

export const ADDRESS_PREFIXES = { MAINNET: 'spark', REGTEST: 'sparkrt' };
export type SparkNetwork = keyof typeof ADDRESS_PREFIXES;

const MAX_ENCODED_LENGTH = 1024;

/** A protobuf field number and its value. An undefined value is omitted. */
export type MessageField = [number, Uint8Array | bigint | undefined];

interface DecodedMessage {
  bytes: Map<number, Uint8Array>;
  integers: Map<number, bigint>;
}

export interface DecodedAddress {
  prefix: string;
  identityKey: string;
  invoiceFields: Uint8Array | undefined;
}

export function encodeMessage(fields: MessageField[]): Uint8Array {
  const writer = new BinaryWriter();
  for (const [fieldNumber, value] of fields) {
    if (typeof value === 'bigint') writer.tag(fieldNumber, WireType.Varint).uint64(value);
    else if (value) writer.tag(fieldNumber, WireType.LengthDelimited).bytes(value);
  }
  return writer.finish();
}

export function decodeMessage(encoded: Uint8Array = new Uint8Array()): DecodedMessage {
  const reader = new BinaryReader(encoded);
  const message: DecodedMessage = { bytes: new Map(), integers: new Map() };
  while (reader.pos < reader.len) {
    const [fieldNumber, wireType] = reader.tag();
    if (wireType === WireType.Varint) message.integers.set(fieldNumber, BigInt(reader.uint64()));
    else message.bytes.set(fieldNumber, reader.bytes());
  }
  return message;
}

export function decodeBech32m(encoded: string): { prefix: string; payload: Uint8Array } {
  const { prefix, words } = bech32m.decode(encoded as `${string}1${string}`, MAX_ENCODED_LENGTH);
  return { prefix, payload: bech32m.fromWords(words) };
}

export function encodeAddress(
  identityKey: string,
  network: SparkNetwork = 'REGTEST',
  extraFields: MessageField[] = [],
): string {
  const payload = encodeMessage([[1, hex.decode(identityKey)], ...extraFields]);
  return bech32m.encode(ADDRESS_PREFIXES[network], bech32m.toWords(payload), MAX_ENCODED_LENGTH);
}

export function decodeAddress(address: string): DecodedAddress {
  const { prefix, payload } = decodeBech32m(address);
  const { bytes } = decodeMessage(payload);
  const identityKey = bytes.get(1);
  if (identityKey?.length !== 33) throw new Error(`address=${address} has no 33-byte identity key`);
  return { prefix, identityKey: hex.encode(identityKey), invoiceFields: bytes.get(2) };
}
