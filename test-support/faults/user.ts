import { isVoid } from '../../src/domain/history/transactionAmounts';
import { parsePaymentInput } from '../../src/domain/payment-input/parsePaymentInput';
import type { ConversionRequest, Quote } from '../../src/domain/payments/quote';
import { WalletError } from '../../src/domain/walletError';
import { LnurlError } from '../../src/services/lnurl/lnurlError';
import type { Money } from '../../src/domain/money/money';
import type { WalletServices } from '../../src/services/wallet/walletServices';
import type { Device } from './device';
import type { Payee } from './payees';

const MAX_ATTEMPT_COUNT = 3;

interface ShownQuote {
  quote: Quote;
  /** The total that the screen showed. */
  total: Money;
}

/** One press of Pay or Confirm. */
export interface Confirmation extends ShownQuote {
  /** `error` tells the user that no money moved. */
  result: 'transaction' | 'error' | 'killed';
}

/** One payment or conversion that the user means to make once. */
export interface Intent {
  device: Device;
  target: { payee: Payee } | { conversion: ConversionRequest };
  tapCount: number;
  attemptCount: number;
  confirmations: Confirmation[];
}

async function fetchQuote(
  services: WalletServices,
  target: Intent['target'],
): Promise<ShownQuote | undefined> {
  if ('conversion' in target) {
    const quote = await services.conversionQuoter.quoteConversion(target.conversion);
    return { quote, total: { kind: quote.from, amountMinor: quote.inMinor } };
  }
  const input = parsePaymentInput(target.payee.text, { network: 'regtest', nowMs: Date.now() });
  const resolved = input.ok ? await services.payeeResolver.resolveInput(input.value) : undefined;
  if (resolved?.kind !== 'pay') return undefined;
  const quote = await services.paymentQuoter.quotePayment({ ...target.payee.request, ...resolved });
  return { quote, total: { kind: quote.balance, amountMinor: quote.amountMinor + quote.feeMinor } };
}

/** The screens have words for these two error classes only. */
function rethrowUnexpectedError(error: unknown): undefined {
  if (error instanceof WalletError || error instanceof LnurlError) return undefined;
  throw error;
}

/** Goes from scanning to the result once. `onConfirm` runs just before the press. */
export async function attemptIntent(intent: Intent, onConfirm?: () => void): Promise<void> {
  intent.attemptCount += 1;
  const { services, raceKill } = await intent.device.openApp();
  const shown = await raceKill(fetchQuote(services, intent.target)).catch(rethrowUnexpectedError);
  if (!shown) return;

  onConfirm?.();
  const taps = Array.from({ length: intent.tapCount }, () =>
    services.quoteExecutor.executeQuote(shown.quote),
  );
  try {
    const transactionIds = await raceKill(Promise.all(taps));
    intent.confirmations.push({ ...shown, result: transactionIds ? 'transaction' : 'killed' });
  } catch (error) {
    rethrowUnexpectedError(error);
    intent.confirmations.push({ ...shown, result: 'error' });
  }
}

/** The user tries again once every press has given an error, a failed or expired row, or no row. */
export async function shouldRetry({
  device,
  attemptCount,
  confirmations,
}: Intent): Promise<boolean> {
  if (attemptCount >= MAX_ATTEMPT_COUNT) return false;
  const history = await device.readHistory();
  return confirmations.every(
    ({ quote, result }) =>
      result === 'error' || history?.filter(({ id }) => id === quote.id).every(isVoid),
  );
}
