import { buildTransaction } from '../../../../test-support/buildTransaction';
import type { Transaction } from '../../../domain/history/transaction';
import { describeRow, type RowOptions } from '../describeRow';

const OPTIONS: RowOptions = {
  format: { separators: { decimal: '.', grouping: ',' }, bitcoinUnit: 'sats' },
  favouriteNames: new Map(),
  isBalanceHidden: false,
};
const CONVERSION = { kind: 'convert', output: { kind: 'cash', amountMinor: 64n } } as const;
const CROSS_BALANCE_REFUND = {
  kind: 'convert',
  status: 'failed',
  feeMinor: 0n,
  changeUnits: { cash: 649_999n, bitcoin: -1_000n },
} as const;
const CARD_TOP_UP = { kind: 'card_topup', balance: 'cash' } as const;

test.each<[string, Partial<Transaction>, object]>([
  ['a send includes its fee', {}, { amount: '-1,005 sats', status: undefined }],
  [
    'a pending send is already a debit',
    { status: 'pending' },
    { amount: '-1,005 sats', status: 'Pending' },
  ],
  ['a top-up excludes its fee', CARD_TOP_UP, { amount: '+$10.00', amountVariant: 'credit' }],
  [
    'a pending top-up is no credit yet',
    { ...CARD_TOP_UP, status: 'pending' },
    { amount: '$10.00', amountVariant: 'default' },
  ],
  [
    'a closed checkout is cancelled',
    { ...CARD_TOP_UP, status: 'expired' },
    { amountVariant: 'void', status: 'Cancelled' },
  ],
  [
    'a failed send is void',
    { status: 'failed', feeMinor: 0n },
    { amount: '1,000 sats', amountVariant: 'void', status: 'Failed' },
  ],
  ['a partial refund names what it cost', { status: 'failed' }, { status: 'Failed, fee 5 sats' }],
  [
    'a refund that has not arrived says so',
    { status: 'failed', isRefundPending: true },
    { status: 'Refund pending' },
  ],
  ['a conversion has both sides', CONVERSION, { amount: '-1,005 sats', status: '+$0.64' }],
  [
    'a refund into the other balance has its debit and its credit',
    CROSS_BALANCE_REFUND,
    { amount: '-1,000 sats', amountVariant: 'default', status: 'Failed, +$0.64' },
  ],
  [
    'a pending conversion has no credit yet',
    { ...CONVERSION, status: 'pending' },
    { status: 'Pending' },
  ],
])('%s', (_name, overrides, expectedRow) => {
  expect(describeRow(buildTransaction(overrides), '8:12', OPTIONS)).toMatchObject(expectedRow);
});

test.each<[string, Partial<Transaction>]>([
  ['the other side of a conversion', CONVERSION],
  ['a refund into the other balance', CROSS_BALANCE_REFUND],
  ['a retained fee', { status: 'failed' }],
  ['an amount in a memo', { memo: 'Order of 1,000 sats' }],
])('hidden balances hide %s', (_name, overrides) => {
  const row = describeRow(buildTransaction(overrides), 'Today', {
    ...OPTIONS,
    isBalanceHidden: true,
  });

  expect(JSON.stringify(row)).not.toMatch(/\d/);
});
