import fc from 'fast-check';

import { buildTransaction } from '../../../../test-support/buildTransaction';
import { getNumberSeparators } from '../../money/locale';
import { filterHistory, type HistoryFilter } from '../filterHistory';
import { prepareSearch } from '../searchHistory';

const HISTORY = [
  buildTransaction({
    id: 'cafe',
    balance: 'cash',
    amountMinor: 450n,
    feeMinor: 2n,
    counterparty: 'till@example.com',
    reusableTarget: 'till@example.com',
  }),
  buildTransaction({
    id: 'dinner',
    kind: 'receive',
    amountMinor: 21_000n,
    feeMinor: 0n,
    memo: "Dinner at Sam's",
    externalRef: 'cafe21',
  }),
  buildTransaction({
    id: 'conversion',
    kind: 'convert',
    balance: 'cash',
    amountMinor: 4_995n,
    output: { kind: 'bitcoin', amountMinor: 76_692n },
  }),
  buildTransaction({
    id: 'card',
    kind: 'card_topup',
    balance: 'cash',
    amountMinor: 123_456n,
    note: 'Rent for flat 12',
  }),
  buildTransaction({
    id: 'refund',
    status: 'failed',
    changeUnits: { cash: 649_999n, bitcoin: -1_000n },
  }),
];

function findIds(filter: Partial<HistoryFilter>, languageTag = 'en-GB') {
  const context = {
    separators: getNumberSeparators(languageTag),
    favouriteNames: new Map([['till@example.com', 'Corner Café']]),
  };
  return filterHistory(HISTORY, { query: '', ...filter }, context).map(({ id }) => id);
}

test('a blank query matches every row', () => {
  expect(findIds({ query: '  ' })).toHaveLength(HISTORY.length);
});

test('a conversion and a refund into the other balance belong to both balances', () => {
  expect(findIds({ balance: 'cash' })).toEqual(['cafe', 'conversion', 'card', 'refund']);
  expect(findIds({ balance: 'bitcoin' })).toEqual(['dinner', 'conversion', 'refund']);
});

test('balance, kind and query must all match', () => {
  expect(findIds({ balance: 'cash', kind: 'send', query: 'corner' })).toEqual(['cafe']);
  expect(findIds({ balance: 'cash', kind: 'receive' })).toEqual([]);
});

test.each([
  ['CAFE corner ', 'cafe'],
  ['café', 'cafe'],
  ['till@exam', 'cafe'],
  ['Sam’s', 'dinner'],
  ['din\u200bner', 'dinner'],
  ['CAFE21', 'dinner'],
  ['flat 12', 'card'],
  ['top up', 'card'],
  ['cafe 4.50', 'cafe'],
])('query %j finds the text of row %s', (query, expectedId) => {
  expect(findIds({ query })).toEqual([expectedId]);
});

test.each([
  ...['4.50', '4.5', '4,50', '$4', '4.', '$ 4.50', '-$4.52', '4.50 USD'].map((query) => [
    query,
    'cafe',
  ]),
  ...['21000', '+21,000 sats', '21 000', '0.00021 BTC', '.00021'].map((query) => [query, 'dinner']),
  ...['50', '50 dollars', '76,692'].map((query) => [query, 'conversion']),
  ...['$1,234.56', '1234'].map((query) => [query, 'card']),
  ['$0.64', 'refund'],
])('query %j finds the amount of row %s', (query, expectedId) => {
  expect(findIds({ query })).toEqual([expectedId]);
});

test("reads an amount with the locale's separators", () => {
  expect(findIds({ query: '21.000' }, 'de-DE')).toEqual(['dinner']);
  expect(findIds({ query: '1\u202f234,56 $' }, 'fr-FR')).toEqual(['card']);
});

test.each(['4.00', '450 sats', '$21,000', 'cafe dinner', '.*'])(
  'query %j matches nothing',
  (query) => {
    expect(findIds({ query })).toEqual([]);
  },
);

test('no query throws', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (query) => {
    expect(() => findIds({ query })).not.toThrow();
  });

  fc.assert(property, { seed: 1 });
});

test('finds a note that was edited after the search was prepared', () => {
  const transaction = buildTransaction({ note: 'Rent' });
  const edited = { ...transaction, note: 'Deposit' };
  const context = { separators: getNumberSeparators('en-GB'), favouriteNames: new Map() };

  prepareSearch([transaction], context.favouriteNames);

  expect(filterHistory([edited], { query: 'deposit' }, context)).toEqual([edited]);
});

test('finds a row by the new name of its Favourite', () => {
  const transaction = buildTransaction({ reusableTarget: 'till@example.com' });
  const favouriteNames = new Map([['till@example.com', 'Bakery']]);
  const context = { separators: getNumberSeparators('en-GB'), favouriteNames };

  prepareSearch([transaction], new Map([['till@example.com', 'Corner Café']]));

  expect(filterHistory([transaction], { query: 'bakery' }, context)).toEqual([transaction]);
});
