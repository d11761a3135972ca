import { decodeUtf8 } from '../text/utf8';

/** A record as react-native-nfc-manager delivers it. */
export interface NdefRecord {
  /** The type name format, which says how to read `type`. */
  tnf: number;
  type: ArrayLike<number> | string;
  payload: ArrayLike<number>;
}

const TNF = { wellKnown: 1, mediaType: 2, absoluteUri: 3 };
const HEADER_MASKS = { tnf: 0x07, hasId: 0x08, isShort: 0x10 };
const TEXT_STATUS_MASKS = { languageLength: 0x3f, isUtf16: 0x80 };
/** Higher identifier codes, such as `tel:` and `mailto:`, never start a payment code. */
const URI_PREFIXES = ['', 'http://www.', 'https://www.', 'http://', 'https://'];

function readUnsignedInteger(bytes: Uint8Array): number {
  return bytes.reduce((total, byte) => total * 256 + byte, 0);
}

/** Expo's `TextDecoder` supports only UTF-8. Without a byte order mark, NDEF text is big-endian. */
function decodeUtf16(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const characters = Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    String.fromCharCode(view.getUint16(index * 2, isLittleEndian)),
  );
  return characters.join('').replace(/^\ufeff/, '');
}

function decodeTextPayload(payload: Uint8Array): string {
  const status = readUnsignedInteger(payload.subarray(0, 1));
  const text = payload.subarray(1 + (status & TEXT_STATUS_MASKS.languageLength));
  return status & TEXT_STATUS_MASKS.isUtf16 ? decodeUtf16(text) : decodeUtf8(text);
}

function decodeUriPayload(payload: Uint8Array): string | null {
  const prefix = URI_PREFIXES[readUnsignedInteger(payload.subarray(0, 1))];
  return prefix === undefined ? null : prefix + decodeUtf8(payload.subarray(1));
}

/** Returns the complete records of a serialized message. */
function splitMessage(message: Uint8Array): NdefRecord[] {
  const records: NdefRecord[] = [];
  let offset = 0;
  function readBytes(length: number): Uint8Array {
    offset += length;
    return message.subarray(offset - length, offset);
  }
  while (offset < message.length) {
    const header = readUnsignedInteger(readBytes(1));
    const typeLength = readUnsignedInteger(readBytes(1));
    const payloadLength = readUnsignedInteger(readBytes(header & HEADER_MASKS.isShort ? 1 : 4));
    const idLength = readUnsignedInteger(readBytes(header & HEADER_MASKS.hasId ? 1 : 0));
    const type = readBytes(typeLength);
    offset += idLength;
    const payload = readBytes(payloadLength);
    if (offset <= message.length) records.push({ tnf: header & HEADER_MASKS.tnf, type, payload });
  }
  return records;
}

function getRecordType({ type }: NdefRecord): string {
  return typeof type === 'string' ? type : decodeUtf8(Uint8Array.from(type));
}

/** Returns the records inside a Smart Poster, or else `record` itself. */
export function expandSmartPoster(record: NdefRecord): NdefRecord[] {
  const isSmartPoster = record.tnf === TNF.wellKnown && getRecordType(record) === 'Sp';
  return isSmartPoster ? splitMessage(Uint8Array.from(record.payload)) : [record];
}

/** Returns the text or URI in `record`, or `null` for any other kind of record. */
export function readRecordText(record: NdefRecord): string | null {
  const type = getRecordType(record);
  const payload = Uint8Array.from(record.payload);
  if (record.tnf === TNF.wellKnown && type === 'U') return decodeUriPayload(payload);
  if (record.tnf === TNF.wellKnown && type === 'T') return decodeTextPayload(payload);
  if (record.tnf === TNF.mediaType && /^text\/plain\b/i.test(type)) return decodeUtf8(payload);
  return record.tnf === TNF.absoluteUri ? type : null;
}
