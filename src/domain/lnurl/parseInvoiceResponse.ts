import { decodeBolt11 } from '../payment-input/bolt11';
import { findConstraintError, type PaymentContext } from '../payment-input/constraints';
import { MAX_PAYMENT_INPUT_LENGTH, type Bolt11Invoice } from '../payment-input/paymentInput';
import type { Result } from '../result';
import type { LnurlErrorCode, SuccessAction } from './lnurl';
import { INVALID_RESPONSE, type JsonObject } from './responseFields';
import { parseSuccessAction } from './successAction';

export interface LnurlInvoice {
  invoice: Bolt11Invoice;
  successAction?: SuccessAction;
}

/**
 * Parses the reply to a pay callback that asked for `amountMsat`. The description hash is not
 * compared with the metadata: LUD-06 does not require it, and many services would fail.
 */
export function parseInvoiceResponse(
  body: JsonObject,
  amountMsat: bigint,
  context: PaymentContext,
): Result<LnurlInvoice, LnurlErrorCode> {
  const { pr } = body;
  if (typeof pr !== 'string' || pr.length > MAX_PAYMENT_INPUT_LENGTH) return INVALID_RESPONSE;
  const invoice = decodeBolt11(pr.trim());
  if (!invoice.ok) return INVALID_RESPONSE;
  const constraintError = findConstraintError(invoice.value, context);
  if (constraintError) return { ok: false, error: constraintError };
  if (invoice.value.amountMsat !== amountMsat) return { ok: false, error: 'amount_mismatch' };
  const successAction = parseSuccessAction(body.successAction);
  if (!successAction.ok) return successAction;
  return { ok: true, value: { invoice: invoice.value, successAction: successAction.value } };
}
