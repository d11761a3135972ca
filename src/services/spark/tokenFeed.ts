import { bech32m, hex } from '@scure/base';

import type { Transfer } from '../../domain/history/transfer';
import { type ClockReading, readClocks } from '../timing/clockReading';
import { StallDetector } from '../timing/stallDetector';
import type { SparkConnection } from './sparkConnection';
import {
  convertTokenTransaction,
  readTokenTransactions,
  type TokenTransaction,
} from './tokenTransaction';
import type { KnownTransfers, TransferFeed, TransferPage } from './transferFeed';

/** Operators silently drop the rest of a larger query. */
const MAX_HASHES_PER_QUERY = 50;

interface TokenFeedOptions {
  identityPublicKey: string;
  sparkAddress: string;
  usdbTokenIdentifier: string;
}

/** An input names no owner, so it is read from the parent. Returns `undefined` if there is none. */
function isSentBy(
  publicKey: string,
  { firstInput, status }: TokenTransaction,
  transactionsByHash: ReadonlyMap<string, TokenTransaction>,
): boolean | undefined {
  if (!firstInput) return status === 'completed' ? false : undefined;
  const spentOutput = transactionsByHash.get(firstInput.hash)?.outputs[firstInput.outputIndex];
  return spentOutput && spentOutput.ownerPublicKey === publicKey;
}

/** The history of Digital Cash, from raw token transactions. */
export class TokenFeed implements TransferFeed {
  private readonly stallDetector = new StallDetector();

  constructor(
    private readonly connection: SparkConnection,
    private readonly options: TokenFeedOptions,
  ) {}

  /** Operators list oldest first. `PREVIOUS` without a cursor gives the newest page, still ascending. */
  async fetchPage(
    pageSize: number,
    cursor: string | undefined,
    known: KnownTransfers,
  ): Promise<TransferPage> {
    const requestedAt = readClocks();
    const { tokenTransactionsWithStatus, pageResponse } = await this.connection.request((client) =>
      client.queryTokenTransactionsWithFilters({
        sparkAddresses: [this.options.sparkAddress],
        tokenIdentifiers: [this.options.usdbTokenIdentifier],
        direction: 'PREVIOUS',
        pageSize,
        cursor,
      }),
    );
    const transactions = readTokenTransactions(tokenTransactionsWithStatus).reverse();
    return {
      transfers: await this.convertTransactions(transactions, known, requestedAt),
      olderCursor: pageResponse?.hasPreviousPage ? pageResponse.previousCursor : undefined,
    };
  }

  async fetchByIds(ids: string[], known: KnownTransfers): Promise<Transfer[]> {
    const requestedAt = readClocks();
    return this.convertTransactions(await this.fetchTransactions(ids), known, requestedAt);
  }

  private async fetchTransactions(hashes: string[]): Promise<TokenTransaction[]> {
    const transactions: TokenTransaction[] = [];
    for (let index = 0; index < hashes.length; index += MAX_HASHES_PER_QUERY) {
      const response = await this.connection.request((client) =>
        client.queryTokenTransactionsByTxHashes(hashes.slice(index, index + MAX_HASHES_PER_QUERY)),
      );
      transactions.push(...readTokenTransactions(response.tokenTransactionsWithStatus));
    }
    return transactions;
  }

  /** Leaves out a transaction whose sender is unknown, so that one row cannot block every sync. */
  private async convertTransactions(
    transactions: TokenTransaction[],
    known: KnownTransfers,
    requestedAt: ClockReading,
  ): Promise<Transfer[]> {
    const { identityPublicKey, usdbTokenIdentifier } = this.options;
    const byHash = new Map(transactions.map((transaction) => [transaction.hash, transaction]));
    const missingHashes = transactions.flatMap(({ hash, firstInput }) =>
      firstInput && !known.has(hash) && !byHash.has(firstInput.hash) ? [firstInput.hash] : [],
    );
    for (const parent of await this.fetchTransactions([...new Set(missingHashes)])) {
      byHash.set(parent.hash, parent);
    }

    const tokenIdentifier = hex.encode(bech32m.decodeToBytes(usdbTokenIdentifier).bytes);
    return transactions.flatMap((transaction) => {
      const knownTransfer = known.get(transaction.hash);
      const status = this.resolveStatus(transaction, knownTransfer, requestedAt);
      if (knownTransfer) return { ...knownTransfer, status };
      const isSender = isSentBy(identityPublicKey, transaction, byHash);
      if (isSender === undefined) return [];
      const account = { identityPublicKey, tokenIdentifier };
      return { ...convertTokenTransaction(transaction, account, isSender), status };
    });
  }

  private resolveStatus(
    { hash, status, createdAtMs }: TokenTransaction,
    known: Transfer | undefined,
    requestedAt: ClockReading,
  ): Transfer['status'] {
    if (status !== 'uncommitted') return status;
    const hasExpired =
      known?.status === 'failed' || this.stallDetector.hasTimedOut(hash, createdAtMs, requestedAt);
    return hasExpired ? 'failed' : 'pending';
  }
}
