import type { Transfer } from '../../domain/history/transfer';
import { convertSatsTransfer } from './satsTransfer';
import type { SparkConnection } from './sparkConnection';
import type { SparkResult } from './sparkSdk';
import type { KnownTransfers, TransferFeed, TransferPage } from './transferFeed';

/** The history of the Bitcoin balance. Its cursor is an offset, which new rows shift harmlessly. */
export class SatsFeed implements TransferFeed {
  constructor(
    private readonly connection: SparkConnection,
    private readonly identityPublicKey: string,
  ) {}

  async fetchPage(
    pageSize: number,
    cursor: string | undefined,
    known: KnownTransfers,
  ): Promise<TransferPage> {
    const { transfers, offset } = await this.connection.request((client) =>
      client.getTransfers(pageSize, Number(cursor ?? 0)),
    );
    return {
      transfers: this.convertTransfers(transfers, known),
      olderCursor: offset < 0 ? undefined : String(offset),
    };
  }

  async fetchByIds(ids: string[], known: KnownTransfers): Promise<Transfer[]> {
    const transfers = await this.connection.request((client) =>
      Promise.all(ids.map((id) => client.getTransfer(id))),
    );
    return this.convertTransfers(
      transfers.filter((transfer) => transfer !== undefined),
      known,
    );
  }

  private convertTransfers(
    transfers: SparkResult<'transfer'>[],
    known: KnownTransfers,
  ): Transfer[] {
    return transfers.map((transfer) =>
      convertSatsTransfer(transfer, this.identityPublicKey, known.get(transfer.id)),
    );
  }
}
