import type { Fault } from '../faults';
import type { Ledger } from '../ledger/ledger';
import { SETTLEMENT_DURATION_MS, releaseTasks } from '../ledger/scheduler';
import { runDueTasks } from '../runDueTasks';
import { decodeAddress } from '../spark/address';
import { resolveWallet } from './walletCommands';

function parsePriceCents(price: string): bigint {
  const [, dollars = '0', cents = ''] = /^(\d+)(?:\.(\d{1,2}))?$/.exec(price) ?? [];
  const priceCents = BigInt(dollars + cents.padEnd(2, '0'));
  if (priceCents > 0n) return priceCents;
  throw new Error(`price=${price} must be a positive decimal with at most 2 decimal places`);
}

export const networkCommands = {
  /** Sets the USD price of 1 BTC. With `wallet`, only that wallet's swap quotes change. */
  setPrice(ledger: Ledger, { price, wallet }: { price: string; wallet?: string }): void {
    const target = wallet ? resolveWallet(ledger, wallet) : ledger;
    target.priceCents = parsePriceCents(price);
  },

  injectFault(ledger: Ledger, { wallet, count = Infinity, ...fault }: Fault): void {
    const walletKey = wallet ? decodeAddress(wallet).identityKey : undefined;
    ledger.faults.push({ ...fault, walletKey, remainingCount: count });
  },

  /** Removes the faults of `wallet`, or all faults, and resumes whatever they delayed. */
  clearFaults(ledger: Ledger, { wallet }: { wallet?: string } = {}): void {
    const walletKey = wallet ? decodeAddress(wallet).identityKey : undefined;
    ledger.faults = walletKey ? ledger.faults.filter((fault) => fault.walletKey !== walletKey) : [];
    releaseTasks(ledger, ({ faultWalletKey }) =>
      walletKey ? faultWalletKey === walletKey : faultWalletKey !== undefined,
    );
  },

  /** Finishes every wallet's flows without waiting for the clock. Holds and stalls remain. */
  settlePayments(ledger: Ledger): void {
    runDueTasks(ledger, ledger.nowMs, SETTLEMENT_DURATION_MS);
  },
};
