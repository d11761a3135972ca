import { hex } from '@scure/base';

import { sanitizeText } from '../text/sanitizeText';
import { decodeUtf8 } from '../text/utf8';
import { convertWordsToBytes, decodeBolt11Envelope } from './bolt11Envelope';

/** Reads an invoice that has been paid already, so it skips the slow signature check. */
export function summarizeBolt11(text: string): { paymentHash?: string; memo?: string } {
  const envelope = decodeBolt11Envelope(text);
  if (!envelope.ok) return {};
  const { paymentHash, description = [] } = envelope.value.fields;
  return {
    paymentHash: paymentHash && hex.encode(convertWordsToBytes(paymentHash)),
    memo: sanitizeText(decodeUtf8(convertWordsToBytes(description))) || undefined,
  };
}
