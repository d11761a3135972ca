import { formatMoney, type MoneyFormat } from '../../domain/money/formatMoney';
import { WalletError, type WalletErrorCode } from '../../domain/walletError';

const MESSAGES: Record<WalletErrorCode, string> = {
  network_unreachable:
    "Can't reach the wallet network. No money has moved. Check your connection and try again.",
  network_refused: 'The wallet network refused this. No money has moved. Try again later.',
  storage_failed:
    "Couldn't save to this phone. No money has moved. Free up some space and try again.",
  insufficient_funds: "This balance doesn't cover the amount and its fee. No money has moved.",
  balance_settling: 'Your balance is updating. No money has moved. Try again in a few seconds.',
  quote_expired: 'That quote has expired. No money has moved. Check the new one.',
  price_unavailable:
    "The bitcoin price isn't available. Enter the amount in this balance's own unit.",
  expired_invoice: 'This invoice has expired. No money has moved. Ask for a new one.',
  already_paid: 'This invoice is already paid, so it was not paid again.',
  payment_in_progress: 'You are already paying this invoice. Follow it in History.',
  own_address: "That's your own wallet. Use Convert to move money between your balances.",
  unpayable_invoice: 'This invoice is for another currency or another payer. Ask for a new one.',
  wrong_balance: "This payment can't be made from that balance. Choose the other one.",
  below_minimum: 'That amount is too small for this payee.',
  above_maximum: 'That amount is too large for this payee.',
  swap_below_minimum: 'That amount is too small to convert.',
  swap_above_maximum: 'That amount is too large to convert at once.',
  swap_not_configured: "Converting isn't available in this version of Twofold.",
  swap_unreachable: "Can't reach the conversion service. No money has moved. Try again shortly.",
  swap_refused: 'The conversion service refused this. No money has moved. Try again later.',
  swap_invalid_reply:
    "The conversion service's quote didn't match. No money has moved. Try again later.",
};

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. No money has moved. Try again.';

/** Words the failure of a quote, a payment, a conversion or a new invoice. */
export function describeWalletError(error: unknown, format: MoneyFormat): string {
  if (!(error instanceof WalletError)) return UNKNOWN_ERROR_MESSAGE;
  const { code, limit } = error;
  if (!limit) return MESSAGES[code];
  const limitName =
    code === 'below_minimum' || code === 'swap_below_minimum' ? 'minimum' : 'maximum';
  return `${MESSAGES[code]} The ${limitName} is ${formatMoney(limit, format)}.`;
}
