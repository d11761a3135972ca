import { listVisibleRows } from '../ledger/history';
import { getWallet } from '../ledger/ledger';
import type { TokenTransactionRecord, TransferRecord } from '../ledger/records';
import type { Caller } from './lightningOperations';

/** Operators truncate a larger page without an error. */
const MAX_PAGE_SIZE = 100;

interface TransferQuery {
  limit: number;
  offset: number;
  createdAfterMs?: number;
  createdBeforeMs?: number;
}

interface TokenTransactionQuery {
  ownerKeys: string[];
  tokenIdentifiers: string[];
  pageSize: number;
  /** The hash of the last transaction of the previous page. */
  cursor?: string;
}

export function getTransfers(
  { wallet }: Caller,
  { limit, offset, createdAfterMs = -Infinity, createdBeforeMs = Infinity }: TransferQuery,
): { transfers: TransferRecord[]; offset: number } {
  const pageSize = Math.min(limit || MAX_PAGE_SIZE, MAX_PAGE_SIZE);
  const transfers = listVisibleRows(wallet.transfers)
    .filter(({ createdAtMs }) => createdAtMs > createdAfterMs && createdAtMs < createdBeforeMs)
    .slice(offset, offset + pageSize);
  return { transfers, offset: transfers.length === pageSize ? offset + pageSize : -1 };
}

export function getTransfer(
  { wallet }: Caller,
  { id }: { id: string },
): TransferRecord | undefined {
  return wallet.transfers.find(({ row, isVisible }) => isVisible && row.id === id)?.row;
}

export function queryTokenTransactionsWithFilters(
  { ledger }: Caller,
  { ownerKeys, tokenIdentifiers, pageSize, cursor }: TokenTransactionQuery,
): { transactions: TokenTransactionRecord[]; hasNextPage: boolean } {
  const matches = ownerKeys
    .flatMap((ownerKey) => listVisibleRows(getWallet(ledger, ownerKey).tokenTransactions))
    .filter(
      (row) => tokenIdentifiers.length === 0 || tokenIdentifiers.includes(row.tokenIdentifier),
    );
  const startIndex = cursor ? matches.findIndex(({ hash }) => hash === cursor) + 1 : 0;
  const endIndex = startIndex + Math.min(pageSize, MAX_PAGE_SIZE);
  return {
    transactions: matches.slice(startIndex, endIndex),
    hasNextPage: endIndex < matches.length,
  };
}

export function queryTokenTransactionsByTxHashes(
  { ledger }: Caller,
  { hashes }: { hashes: string[] },
): TokenTransactionRecord[] {
  // Operators do not answer in the order of the request.
  return [...new Set(hashes)]
    .flatMap((hash) => ledger.tokenTransactionsByHash.get(hash) ?? [])
    .sort((first, second) => second.createdAtMs - first.createdAtMs)
    .slice(0, MAX_PAGE_SIZE);
}
