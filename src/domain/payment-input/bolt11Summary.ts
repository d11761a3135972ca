import { convertWordsToHex, convertWordsToText, decodeBolt11Envelope } from './bolt11Envelope';

/** Reads an invoice that has been paid already, so it skips the slow signature check. */
export function summarizeBolt11(text: string): { paymentHash?: string; memo?: string } {
  const envelope = decodeBolt11Envelope(text);
  if (!envelope.ok) return {};
  const { paymentHash, description = [] } = envelope.value.fields;
  return {
    paymentHash: paymentHash && convertWordsToHex(paymentHash),
    memo: convertWordsToText(description) || undefined,
  };
}
