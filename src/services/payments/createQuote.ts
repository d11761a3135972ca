import { v4 as generateUuid } from 'uuid';

import { getPlanTotalUnits, type TransferPlan } from '../../domain/payments/attempt';
import { calculateShortfall, type Quote } from '../../domain/payments/quote';
import { WalletError } from '../../domain/walletError';
import type { BalanceSync } from '../wallet/balanceSync';

/** Checks `plan` against its balance. `createdAtMs` is when its pricing began. */
export async function createQuote(
  plan: TransferPlan,
  balanceSync: BalanceSync,
  { createdAtMs, lifetimeMs }: { createdAtMs: number; lifetimeMs: number },
): Promise<Quote> {
  const debitUnits = getPlanTotalUnits(plan);
  let balance = (await balanceSync.getLatestBalances())[plan.balance];
  // A cached balance may be stale, so a shortfall is reported only from a new reading.
  if (debitUnits > balance.availableUnits) {
    balance = (await balanceSync.refreshBalances())[plan.balance];
  }

  const shortfallMinor = calculateShortfall(plan, balance.totalUnits);
  if (shortfallMinor === 0n && debitUnits > balance.availableUnits) {
    throw new WalletError(
      'balance_settling',
      `availableUnits=${balance.availableUnits} is below debitUnits=${debitUnits}`,
    );
  }
  return {
    id: generateUuid(),
    plan,
    createdAtMs,
    expiresAtMs: createdAtMs + lifetimeMs,
    shortfallMinor,
  };
}
