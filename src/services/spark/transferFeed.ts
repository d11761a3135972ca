import type { Transfer } from '../../domain/history/transfer';

export interface TransferPage {
  /** Newest first. */
  transfers: Transfer[];
  /** Unset on the oldest page. */
  olderCursor: string | undefined;
}

/** Transfers that are stored already, which a feed need not decode again. */
export type KnownTransfers = ReadonlyMap<string, Transfer>;

/** One balance's history on the wallet network. */
export interface TransferFeed {
  /** Without `cursor`, fetches the newest page. */
  fetchPage(
    pageSize: number,
    cursor: string | undefined,
    known: KnownTransfers,
  ): Promise<TransferPage>;
  /** Leaves out the ids that the network does not list. */
  fetchByIds(ids: string[], known: KnownTransfers): Promise<Transfer[]>;
}
