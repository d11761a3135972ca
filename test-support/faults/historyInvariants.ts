import { getTokenBalance } from '../../dev/simulator/ledger/tokens';
import type { Transaction } from '../../src/domain/history/transaction';
import type { WalletSnapshot } from '../../src/services/wallet/walletState';
import { buildCents, buildSats } from '../buildMoney';
import type { LedgerRow } from './ledgerRows';
import type { Network } from './network';

function formatEffect({ kind, balance, status, changeUnits }: LedgerRow | Transaction): string {
  return `${kind} ${balance} ${status} cash=${changeUnits.cash} bitcoin=${changeUnits.bitcoin}`;
}

function formatRestoredFields(row: Transaction): string {
  return `${row.createdAt} ${formatEffect(row)} amount=${row.amountMinor} fee=${row.feeMinor}`;
}

/** An expired row is an attempt that the network never saw, so only its own device has it. */
function listNetworkRows({ transactions = [] }: WalletSnapshot): Transaction[] {
  return transactions.filter(({ status }) => status !== 'expired');
}

export function assertBalancesMatch({ balances }: WalletSnapshot, { account }: Network): void {
  expect(balances).toEqual({
    cash: buildCents(getTokenBalance(account) / 10_000n),
    bitcoin: buildSats(account.claimedSats),
  });
}

/** One row for each action, with its true status and its exact effect on both balances. */
export function assertHistoryMatches(snapshot: WalletSnapshot, rows: LedgerRow[]): void {
  const transactions = listNetworkRows(snapshot);
  expect(transactions.map(formatEffect).sort()).toEqual(rows.map(formatEffect).sort());
  expect(transactions.filter(({ isRefundPending }) => isRefundPending)).toEqual([]);
}

export function assertRestoreMatches(snapshot: WalletSnapshot, restored: WalletSnapshot): void {
  expect(listNetworkRows(restored).map(formatRestoredFields).sort()).toEqual(
    listNetworkRows(snapshot).map(formatRestoredFields).sort(),
  );
}
