import { getWallet } from '../ledger/ledger';
import type { TokenTransactionRecord, TransferRecord, WalletRecord } from '../ledger/records';
import type { Caller } from './lightningOperations';

/** Operators truncate a larger page without an error. */
const MAX_PAGE_SIZE = 100;

/** The SDK sends no limit with a query by hash, so the operators' default truncates the result. */
const HASH_QUERY_LIMIT = 50;

interface TransferQuery {
  limit: number;
  offset: number;
}

interface TokenTransactionQuery {
  ownerKeys: string[];
  tokenIdentifiers: string[];
  pageSize: number;
  cursor?: string;
  direction?: 'NEXT' | 'PREVIOUS';
}

interface TokenTransactionPage {
  transactions: TokenTransactionRecord[];
  hasNextPage: boolean;
  hasPreviousPage: boolean;
  nextCursor: string;
  previousCursor: string;
}

/** Returns transfers newest first. */
export function getTransfers(
  { wallet }: Caller,
  { limit, offset }: TransferQuery,
): { transfers: TransferRecord[]; offset: number } {
  const pageSize = Math.min(limit || MAX_PAGE_SIZE, MAX_PAGE_SIZE);
  const transfers = wallet.transfers
    .filter(({ isVisible }) => isVisible)
    .map(({ row }) => row)
    .reverse()
    .slice(offset, offset + pageSize);
  return { transfers, offset: transfers.length === pageSize ? offset + pageSize : -1 };
}

export function getTransfer(
  { wallet }: Caller,
  { id }: { id: string },
): TransferRecord | undefined {
  return wallet.transfers.find(({ row, isVisible }) => isVisible && row.id === id)?.row;
}

/** Token history lags as a whole, so a transaction never appears behind a cursor. */
function listTokenTransactions({ tokenTransactions }: WalletRecord): TokenTransactionRecord[] {
  const hiddenIndex = tokenTransactions.findIndex(({ isVisible }) => !isVisible);
  return tokenTransactions
    .slice(0, hiddenIndex < 0 ? undefined : hiddenIndex)
    .map(({ row }) => row);
}

/** Every page is oldest first. `NEXT` starts at the oldest page and `PREVIOUS` at the newest. */
export function queryTokenTransactionsWithFilters(
  { ledger }: Caller,
  { ownerKeys, tokenIdentifiers, pageSize, cursor, direction }: TokenTransactionQuery,
): TokenTransactionPage {
  const matches = ownerKeys
    .flatMap((ownerKey) => listTokenTransactions(getWallet(ledger, ownerKey)))
    .filter(
      (row) => tokenIdentifiers.length === 0 || tokenIdentifiers.includes(row.tokenIdentifier),
    );
  const rowCount = Math.min(pageSize, MAX_PAGE_SIZE);
  const cursorIndex = matches.findIndex(({ hash }) => hash === cursor);
  let startIndex = cursorIndex + 1;
  let endIndex = startIndex + rowCount;
  if (direction === 'PREVIOUS') {
    endIndex = cursorIndex < 0 ? matches.length : cursorIndex;
    startIndex = Math.max(endIndex - rowCount, 0);
  }
  const transactions = matches.slice(startIndex, endIndex);
  return {
    transactions,
    hasNextPage: endIndex < matches.length,
    hasPreviousPage: startIndex > 0,
    // Only an empty page lacks cursors, so a cursor does not imply a further page.
    nextCursor: transactions.at(-1)?.hash ?? '',
    previousCursor: transactions.at(0)?.hash ?? '',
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
    .slice(0, HASH_QUERY_LIMIT);
}
