import type { Transaction } from '../src/domain/history/transaction';

/** The default is a completed send of 1,000 sats with a fee of 5. */
export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 'transaction-1',
    kind: 'send',
    balance: 'bitcoin',
    amountMinor: 1_000n,
    feeMinor: 5n,
    status: 'completed',
    createdAt: '2027-01-06T18:22:00.000Z',
    changeUnits: { cash: 0n, bitcoin: -1_005n },
    ...overrides,
  };
}
