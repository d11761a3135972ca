import type { Bech32mTokenIdentifier } from '@buildonspark/spark-sdk';
import { Mutex } from 'async-mutex';

import { isTransferFinal, type Transfer } from '../../domain/history/transfer';
import type { BalanceKind, Balances } from '../../domain/money/money';
import { roundUnitsDown } from '../../domain/money/networkUnits';
import type { SparkConnection } from './sparkConnection';

/** Twice as long as the SDK itself waits for a leaf swap. */
const LEAF_SWAP_TIMEOUT_MS = 30_000;

interface ExactBalance {
  totalUnits: bigint;
  /** Below `totalUnits` for the seconds in which the SDK reorganizes funds. */
  availableUnits: bigint;
}

export type ExactBalances = Record<BalanceKind, ExactBalance>;

export function roundBalances({ cash, bitcoin }: ExactBalances): Balances {
  return {
    cash: { kind: 'cash', amountMinor: roundUnitsDown('cash', cash.totalUnits) },
    bitcoin: { kind: 'bitcoin', amountMinor: bitcoin.totalUnits },
  };
}

/**
 * Reads balances that do not flicker. The SDK's `available` sats dip during its background leaf
 * swaps. Its `owned` sats do not, but they include Lightning sends, even some that have settled.
 * The balance is therefore `owned` less the sats that are known to be spent.
 */
export class BalanceReader {
  private readonly mutex = new Mutex();
  private spentSats = 0n;
  private settledSendCount = 0;
  private unexplainedSinceMs: number | undefined;

  constructor(
    private readonly connection: SparkConnection,
    private readonly usdbTokenIdentifier: string,
  ) {}

  recordLightningSend(totalSats: bigint): void {
    this.spentSats += totalSats;
  }

  /** `satsSends` are the outgoing Bitcoin transfers in the wallet's history. */
  fetchBalances(satsSends: Transfer[]): Promise<ExactBalances> {
    const unsettledSends = satsSends.filter((send) => !isTransferFinal(send));
    return this.mutex.runExclusive(async () => {
      await this.refreshLeafCache(satsSends.length - unsettledSends.length);
      return this.readBalances(unsettledSends.reduce((sum, send) => sum + send.totalUnits, 0n));
    });
  }

  /**
   * Without an event stream the SDK never learns that a send has settled, and so would refuse to
   * spend the leaves that a failed one has returned.
   */
  private async refreshLeafCache(settledSendCount: number): Promise<void> {
    if (settledSendCount === this.settledSendCount) return;
    await this.connection.request((client) => client.experimental_syncWallet());
    this.settledSendCount = settledSendCount;
  }

  private async readBalances(lockedSats: bigint): Promise<ExactBalances> {
    const spentSatsAtStart = this.spentSats;
    const { satsBalance, tokenBalances } = await this.connection.request((client) =>
      client.getBalance(),
    );
    const knownSats = spentSatsAtStart > lockedSats ? spentSatsAtStart : lockedSats;
    const spentSats = this.resolveSpentSats(satsBalance.owned - satsBalance.available, knownSats);
    // A send that was recorded during the request stays recorded.
    this.spentSats += spentSats - spentSatsAtStart;

    const usdb = tokenBalances.get(this.usdbTokenIdentifier as Bech32mTokenIdentifier);
    return {
      bitcoin: { totalUnits: satsBalance.owned - spentSats, availableUnits: satsBalance.available },
      cash: {
        totalUnits: usdb?.ownedBalance ?? 0n,
        availableUnits: usdb?.availableToSendBalance ?? 0n,
      },
    };
  }

  /** Sats that stay unavailable for longer than any leaf swap were spent, as by another device. */
  private resolveSpentSats(unavailableSats: bigint, knownSats: bigint): bigint {
    if (unavailableSats > knownSats) {
      this.unexplainedSinceMs ??= performance.now();
      if (performance.now() - this.unexplainedSinceMs < LEAF_SWAP_TIMEOUT_MS) return knownSats;
    }
    this.unexplainedSinceMs = undefined;
    return unavailableSats;
  }
}
