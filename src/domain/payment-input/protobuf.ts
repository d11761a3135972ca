import { BinaryReader, WireType } from '@bufbuild/protobuf/wire';

/** The fields of a Protocol Buffers message by field number. */
export interface ProtobufMessage {
  integers: Map<number, bigint>;
  bytes: Map<number, Uint8Array>;
}

/** Throws on invalid data, and on a repeated field, which another decoder could read differently. */
export function readProtobufMessage(data: Uint8Array): ProtobufMessage {
  const message: ProtobufMessage = { integers: new Map(), bytes: new Map() };
  const reader = new BinaryReader(data);
  while (reader.pos < reader.len) {
    const [fieldNumber, wireType] = reader.tag();
    if (message.integers.has(fieldNumber) || message.bytes.has(fieldNumber)) {
      throw new Error(`Duplicate fieldNumber=${fieldNumber}`);
    }
    if (wireType === WireType.Varint) message.integers.set(fieldNumber, BigInt(reader.uint64()));
    else if (wireType === WireType.LengthDelimited) message.bytes.set(fieldNumber, reader.bytes());
    else reader.skip(wireType, fieldNumber);
  }
  return message;
}
