import type { BalanceKind, Money } from '../../domain/money/money';
import { convertMinorToUnits } from '../../domain/money/networkUnits';
import { convertMoney, isPriceStale } from '../../domain/money/price';
import { getPlanDebit, getPlanTotalUnits } from '../../domain/payments/attempt';
import { getPreferredBalance, type Payee } from '../../domain/payments/payee';
import type { PaymentQuote, PaymentRequest } from '../../domain/payments/quote';
import { hasErrorCode, WalletError } from '../../domain/walletError';
import { roundBalances } from '../spark/balances';
import type { SwapQuotes } from '../spark/orchestra/swapQuotes';
import type { BalanceSync } from '../wallet/balanceSync';
import { createQuote } from './createQuote';
import type { PaymentPlanner, PlannedPayment } from './paymentPlanner';

/** Half the time for which Orchestra holds its price, which leaves the rest for the deposit. */
const QUOTE_LIFETIME_MS = 60_000;
const MAX_AMOUNT_ITERATION_LIMIT = 5;

function getOutputKind({ destination }: Payee, balance: BalanceKind): BalanceKind {
  return destination.kind === 'bolt11' || destination.kind === 'lnurl' ? 'bitcoin' : balance;
}

/** Chooses the balance and the exact amount of a payment, and prices it. Moves no funds. */
export class PaymentQuoter {
  constructor(
    private readonly planner: PaymentPlanner,
    private readonly swapQuotes: SwapQuotes,
    private readonly balanceSync: BalanceSync,
  ) {}

  /** Throws `WalletError` or `LnurlError`. A balance that is too low is a `shortfallMinor` instead. */
  async quotePayment(request: PaymentRequest): Promise<PaymentQuote> {
    if (request.balance) return this.quoteFromBalance(request, request.balance);
    const balance = getPreferredBalance(
      request.payee,
      roundBalances(await this.balanceSync.getLatestBalances()),
    );
    const canFallBack = balance === 'cash' && request.payee.balances.length > 1;
    return canFallBack
      ? this.quoteFromCashOrBitcoin(request)
      : this.quoteFromBalance(request, balance);
  }

  private async quoteFromCashOrBitcoin(request: PaymentRequest): Promise<PaymentQuote> {
    let cashQuote: PaymentQuote;
    try {
      cashQuote = await this.quoteFromBalance(request, 'cash');
    } catch (error) {
      // "Max" of Digital Cash must never turn into all of the user's savings.
      if (request.amount === 'max' || hasErrorCode(error, 'balance_settling')) throw error;
      return { ...(await this.quoteFromBalance(request, 'bitcoin')), cashError: error as Error };
    }
    if (cashQuote.shortfallMinor === 0n) return cashQuote;
    const bitcoinQuote = await this.quoteFromBalance(request, 'bitcoin').catch(() => cashQuote);
    return bitcoinQuote.shortfallMinor === 0n ? bitcoinQuote : cashQuote;
  }

  private async quoteFromBalance(
    request: PaymentRequest,
    balance: BalanceKind,
  ): Promise<PaymentQuote> {
    if (!request.payee.balances.includes(balance)) {
      throw new WalletError('wrong_balance', `The payee cannot be paid from balance=${balance}`);
    }
    const createdAtMs = Date.now();
    const amount = request.payee.fixedAmount ?? request.amount;
    const payment =
      amount === 'max'
        ? await this.planMaxPayment(request, balance)
        : await this.planner.planPayment(
            request,
            balance,
            await this.convertToOutputUnits(amount, request, balance),
          );
    const quote = await createQuote(payment.plan, this.balanceSync, {
      createdAtMs,
      lifetimeMs: QUOTE_LIFETIME_MS,
    });
    return { ...quote, ...payment, ...getPlanDebit(payment.plan), balance };
  }

  private async convertToOutputUnits(
    amount: Money,
    { payee, price }: PaymentRequest,
    balance: BalanceKind,
  ): Promise<bigint> {
    const outputKind = getOutputKind(payee, balance);
    const units = convertMinorToUnits(amount.kind, amount.amountMinor);
    if (amount.kind === outputKind) return units;
    // Orchestra's own rate makes the dollars that leave Digital Cash the dollars that were entered.
    if (amount.kind === balance) return this.swapQuotes.estimateSats(units);
    if (!price || isPriceStale(price, Date.now())) {
      throw new WalletError(
        'price_unavailable',
        `No current price converts kind=${amount.kind} to kind=${outputKind}`,
      );
    }
    const { amountMinor } = convertMoney(amount, price);
    if (amountMinor > 0n) return convertMinorToUnits(outputKind, amountMinor);
    const limit = { kind: outputKind, amountMinor: 1n };
    throw new WalletError('below_minimum', `amountMinor=${amount.amountMinor} converts to 0`, {
      limit,
    });
  }

  /** The fee depends on the amount and the destination, so the amount shrinks until both fit. */
  private async planMaxPayment(
    request: PaymentRequest,
    balance: BalanceKind,
  ): Promise<PlannedPayment> {
    const { destination } = request.payee;
    const totalUnits = await this.balanceSync.fetchMaxUnits(balance);
    const isSwap = getOutputKind(request.payee, balance) !== balance;
    let outputUnits = isSwap ? await this.swapQuotes.estimateSats(totalUnits) : totalUnits;
    if (destination.kind === 'lnurl' && outputUnits > destination.request.maxSats) {
      outputUnits = destination.request.maxSats;
    }
    for (
      let iteration = 0;
      iteration < MAX_AMOUNT_ITERATION_LIMIT && outputUnits > 0n;
      iteration += 1
    ) {
      const payment = await this.planner.planPayment(request, balance, outputUnits);
      const debitUnits = getPlanTotalUnits(payment.plan);
      if (debitUnits <= totalUnits) return payment;
      outputUnits = (outputUnits * totalUnits) / debitUnits;
    }
    throw new WalletError('insufficient_funds', `totalUnits=${totalUnits} does not cover the fee`);
  }
}
