import type { Result } from '../result';
import { findConstraintError, type PaymentContext } from './constraints';
import { findPaymentCode } from './findPaymentCode';
import type { PaymentInput, PaymentInputErrorCode } from './paymentInput';

/** The one parser for scanned, pasted, typed, tapped and linked text. It makes no request. */
export function parsePaymentInput(
  text: string,
  context: PaymentContext,
): Result<PaymentInput, PaymentInputErrorCode> {
  const code = findPaymentCode(text);
  if (!code.ok) return code;
  const error = findConstraintError(code.value, context);
  return error ? { ok: false, error } : { ok: true, value: code.value.input };
}
