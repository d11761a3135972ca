import { findPaymentCode } from './findPaymentCode';
import { expandSmartPoster, readRecordText, type NdefRecord } from './ndefRecord';
import type { PaymentInputErrorCode } from './paymentInput';

export interface NdefTag {
  /** Android omits it when the tag has no cached message. */
  ndefMessage?: readonly NdefRecord[] | null;
}

const NON_PAYMENT_ERRORS: PaymentInputErrorCode[] = ['unrecognized', 'too_long', 'recovery_phrase'];

/**
 * Returns the text of the first record that holds a supported payment code. Failing that, returns
 * the first unsupported or damaged code, so that the parser can name the cause, or else `null`.
 */
export function findPaymentText(tag: NdefTag): string | null {
  let unsupportedText: string | null = null;
  for (const record of (tag.ndefMessage ?? []).flatMap(expandSmartPoster)) {
    const text = readRecordText(record);
    if (text === null) continue;
    const code = findPaymentCode(text);
    if (code.ok) return text;
    if (!NON_PAYMENT_ERRORS.includes(code.error)) unsupportedText ??= text;
  }
  return unsupportedText;
}
