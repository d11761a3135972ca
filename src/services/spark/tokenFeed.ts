import { bech32m, hex } from '@scure/base';

import type { Transfer } from '../../domain/history/transfer';
import { WalletError } from '../../domain/walletError';
import type { SparkConnection } from './sparkConnection';
import {
  convertTokenTransaction,
  readTokenTransaction,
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

/** The history of Digital Cash, from raw token transactions. */
export class TokenFeed implements TransferFeed {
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
    const { tokenTransactionsWithStatus, pageResponse } = await this.connection.request((client) =>
      client.queryTokenTransactionsWithFilters({
        sparkAddresses: [this.options.sparkAddress],
        tokenIdentifiers: [this.options.usdbTokenIdentifier],
        direction: 'PREVIOUS',
        pageSize,
        cursor,
      }),
    );
    const transactions = tokenTransactionsWithStatus.map(readTokenTransaction).reverse();
    return {
      transfers: await this.convertTransactions(transactions, known),
      olderCursor: pageResponse?.hasPreviousPage ? pageResponse.previousCursor : undefined,
    };
  }

  async fetchByIds(ids: string[], known: KnownTransfers): Promise<Transfer[]> {
    return this.convertTransactions(await this.fetchTransactions(ids), known);
  }

  private async fetchTransactions(hashes: string[]): Promise<TokenTransaction[]> {
    const transactions: TokenTransaction[] = [];
    for (let index = 0; index < hashes.length; index += MAX_HASHES_PER_QUERY) {
      const response = await this.connection.request((client) =>
        client.queryTokenTransactionsByTxHashes(hashes.slice(index, index + MAX_HASHES_PER_QUERY)),
      );
      transactions.push(...response.tokenTransactionsWithStatus.map(readTokenTransaction));
    }
    return transactions;
  }

  /** An input names no owner, so the sender of a new transaction is read from its parent. */
  private async convertTransactions(
    transactions: TokenTransaction[],
    known: KnownTransfers,
  ): Promise<Transfer[]> {
    const { identityPublicKey, usdbTokenIdentifier } = this.options;
    const byHash = new Map(transactions.map((transaction) => [transaction.hash, transaction]));
    const missingHashes = transactions.flatMap(({ hash, firstInput }) =>
      firstInput && !known.has(hash) && !byHash.has(firstInput.hash) ? [firstInput.hash] : [],
    );
    for (const parent of await this.fetchTransactions([...new Set(missingHashes)])) {
      byHash.set(parent.hash, parent);
    }

    function isSentByWallet({ hash, firstInput }: TokenTransaction): boolean {
      if (!firstInput) return false;
      const spentOutput = byHash.get(firstInput.hash)?.outputs[firstInput.outputIndex];
      if (!spentOutput)
        throw new WalletError('network_unreachable', `The parent of hash=${hash} is not listed`);
      return spentOutput.ownerPublicKey === identityPublicKey;
    }

    const tokenIdentifier = hex.encode(bech32m.decodeToBytes(usdbTokenIdentifier).bytes);
    return transactions.map((transaction) => {
      const knownTransfer = known.get(transaction.hash);
      if (knownTransfer) return { ...knownTransfer, status: transaction.status };
      return convertTokenTransaction(
        transaction,
        { identityPublicKey, tokenIdentifier },
        isSentByWallet(transaction),
      );
    });
  }
}
