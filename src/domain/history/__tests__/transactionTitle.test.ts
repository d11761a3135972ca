import { buildTransaction } from '../../../../test-support/buildTransaction';
import type { Transaction } from '../transaction';
import { getTransactionTitle } from '../transactionTitle';

const SPARK_ADDRESS = `spark1pgss${'q'.repeat(54)}7x2k`;

function getTitle(overrides: Partial<Transaction>) {
  return getTransactionTitle(buildTransaction(overrides), new Map([['mum@example.com', 'Mum']]));
}

test.each<[string, Partial<Transaction>]>([
  ['Mum', { reusableTarget: 'mum@example.com', counterparty: 'mum@example.com', memo: 'Hello' }],
  [
    'sam@example.com',
    { reusableTarget: 'sam@example.com', counterparty: 'sam@example.com', memo: 'Hello' },
  ],
  ['spark1pgss…7x2k', { counterparty: SPARK_ADDRESS }],
  ['Rent', { memo: '$640', note: 'Rent' }],
  ['Payment', {}],
  ['Received', { kind: 'receive' }],
  ['Cash to Bitcoin', { kind: 'convert', balance: 'cash' }],
  ['Bitcoin to Cash', { kind: 'convert' }],
  ['Card top-up', { kind: 'card_topup', memo: 'Hello' }],
  ['USDT on Tron', { kind: 'chain_topup', counterparty: 'USDT on Tron' }],
])('gives the title %j', (expectedTitle, overrides) => {
  expect(getTitle(overrides)).toBe(expectedTitle);
});

test.each(['Dinner split', 'Order 1042', '2 coffees', 'Café ☕', 'За обед', '3 Saturdays'])(
  'memo %j is the title',
  (memo) => {
    expect(getTitle({ kind: 'receive', memo })).toBe(memo);
  },
);

test.each([
  '+$500.00',
  '500.00',
  '+500 received',
  'Received 1,000,000 sats',
  '＄５００',
  '0.5 BTC',
  'Card top-up',
  'Card Top Up',
  'Card to\u200dp-up',
  'Card t\u043ep-up',
  'USDT on Tron',
  'Bitcoin to Cash',
])('memo %j cannot pose as an amount or as one of our titles', (memo) => {
  expect(getTitle({ kind: 'receive', memo })).toBe('Received');
});
