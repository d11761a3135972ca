import type { LnurlErrorCode } from '../../domain/lnurl/lnurl';
import type { MoneyFormat } from '../../domain/money/formatMoney';
import {
  MAX_PAYMENT_INPUT_LENGTH,
  type PaymentInputErrorCode,
} from '../../domain/payment-input/paymentInput';
import { PaymentInputError } from '../../domain/payment-input/paymentInputError';
import { LnurlError } from '../../services/lnurl/lnurlError';
import { describeWalletError } from './describeWalletError';

export const INPUT_ERROR_MESSAGES: Record<PaymentInputErrorCode, string> = {
  unrecognized: "That isn't a payment code. Use an invoice, or an address like name@example.com.",
  malformed: 'That code is incomplete or has a typo. Check it, or ask for a new one.',
  ambiguous: "That holds several codes, or amounts that don't match. Ask for a single invoice.",
  too_long: `That's too long. A payment code has at most ${MAX_PAYMENT_INPUT_LENGTH} characters.`,
  expired_invoice: 'This invoice has expired. Ask for a new one.',
  wrong_network: 'That code is for a different bitcoin network. Ask for another one.',
  insecure_url: "That code leads to a site that isn't secure, so Twofold won't contact it.",
  onchain_unsupported:
    "That's a regular (on-chain) bitcoin address, which Twofold can't pay. Ask for a Lightning invoice.",
  bolt12_unsupported:
    "That's a newer kind of code (a BOLT12 offer), which Twofold can't pay. Ask for an invoice or a Lightning address.",
  lnurl_auth_unsupported: "That's a sign-in code, not a payment. Twofold doesn't sign in to sites.",
  other_chain_address:
    "That address is on another network, which Twofold can't pay. Ask for a Lightning invoice.",
  recovery_phrase:
    "That looks like a recovery phrase. It was cleared and wasn't sent anywhere. Never share it.",
};

/** Each continues a sentence that starts with the service's domain. */
const LNURL_CAUSES: Record<LnurlErrorCode, string> = {
  unreachable: "can't be reached",
  service_error: 'refused the request',
  invalid_response: "sent a reply that Twofold can't read",
  insecure_url: "asked for a connection that isn't secure",
  not_pay_request: "doesn't take payments with this code",
  nothing_to_withdraw: 'has nothing left to redeem on this code',
  amount_out_of_range: "doesn't accept that amount",
  amount_mismatch: 'asked for a different amount than you chose',
  expired_invoice: 'sent an invoice that has expired',
  wrong_network: 'sent an invoice for a different bitcoin network',
  unsupported_success_action: "would send a receipt that Twofold can't show",
};

function describeLnurlError({ code, domain, reason }: LnurlError): string {
  if (reason) return `${domain} says: “${reason}” No money has moved.`;
  const advice =
    code === 'unreachable'
      ? 'Check the address and your connection.'
      : 'Try again, or ask for another code.';
  return `${domain} ${LNURL_CAUSES[code]}. No money has moved. ${advice}`;
}

/** Words any failure between reading a payment code and paying or redeeming it. */
export function describePaymentError(error: unknown, format: MoneyFormat): string {
  if (error instanceof PaymentInputError) return INPUT_ERROR_MESSAGES[error.code];
  if (error instanceof LnurlError) return describeLnurlError(error);
  return describeWalletError(error, format);
}
