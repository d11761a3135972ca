import { getOtherBalanceKind } from '../../domain/money/money';
import { convertMinorToUnits, roundUnitsDown, roundUnitsUp } from '../../domain/money/networkUnits';
import {
  calculateRateCents,
  type ConversionQuote,
  type ConversionRequest,
} from '../../domain/payments/quote';
import type { SwapQuotes } from '../spark/orchestra/swapQuotes';
import type { BalanceSync } from '../wallet/balanceSync';
import { createQuote } from './createQuote';

const QUOTE_LIFETIME_MS = 30_000;

/** Prices a conversion between the two balances. Moves no funds. */
export class ConversionQuoter {
  constructor(
    private readonly swapQuotes: SwapQuotes,
    private readonly balanceSync: BalanceSync,
  ) {}

  /** Throws `WalletError`. `max` takes the exact balance, fractions of a cent included. */
  async quoteConversion({ from, amountMinor }: ConversionRequest): Promise<ConversionQuote> {
    const to = getOtherBalanceKind(from);
    const amountUnits =
      amountMinor === 'max'
        ? await this.balanceSync.fetchMaxUnits(from)
        : convertMinorToUnits(from, amountMinor);
    const createdAtMs = Date.now();
    const plan = await this.swapQuotes.planSwap({ from, amountUnits });
    return {
      ...(await createQuote(plan, this.balanceSync, {
        createdAtMs,
        lifetimeMs: QUOTE_LIFETIME_MS,
      })),
      from,
      to,
      inMinor: roundUnitsUp(from, amountUnits),
      outMinor: roundUnitsDown(to, plan.swap.outputUnits),
      feeMinor: roundUnitsUp('cash', plan.swap.feeUsdbUnits),
      rateCents: calculateRateCents(from, amountUnits, plan.swap),
    };
  }
}
