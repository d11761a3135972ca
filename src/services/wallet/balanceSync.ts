import type { BalanceKind } from '../../domain/money/money';
import { WalletError } from '../../domain/walletError';
import type { HistoryRecords } from '../history/historyRecords';
import { roundBalances, type BalanceReader, type ExactBalances } from '../spark/balances';
import type { WalletState } from './walletState';

/** Keeps the exact balances for quotes, and publishes the rounded ones to the screens. */
export class BalanceSync {
  private latestBalances: ExactBalances | undefined;

  constructor(
    private readonly reader: BalanceReader,
    private readonly records: HistoryRecords,
    private readonly state: WalletState,
  ) {}

  async refreshBalances(): Promise<ExactBalances> {
    await this.records.load();
    const satsSends = this.records.transfers
      .listRows()
      .filter(({ direction, balance }) => direction === 'outgoing' && balance === 'bitcoin');
    const balances = await this.reader.fetchBalances(satsSends);
    this.latestBalances = balances;
    this.state.publishBalances(roundBalances(balances));
    return balances;
  }

  /** Makes a request only if the balances have not been read since unlock or the last send. */
  async getLatestBalances(): Promise<ExactBalances> {
    return this.latestBalances ?? this.refreshBalances();
  }

  /** Returns the whole of a balance, from a new reading. */
  async fetchMaxUnits(balance: BalanceKind): Promise<bigint> {
    const { totalUnits } = (await this.refreshBalances())[balance];
    if (totalUnits === 0n) {
      throw new WalletError('insufficient_funds', `balance=${balance} is empty`);
    }
    return totalUnits;
  }

  /** `lightningSats` is the total of an accepted Lightning send, and 0n for any other. */
  recordSend(lightningSats: bigint): void {
    this.latestBalances = undefined;
    this.reader.recordLightningSend(lightningSats);
  }
}
