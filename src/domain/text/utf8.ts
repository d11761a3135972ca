/** Decodes `bytes`, with U+FFFD in place of an invalid sequence. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
