import Papa from 'papaparse';

import { buildTransaction } from '../../../../test-support/buildTransaction';
import { buildHistoryCsv } from '../historyCsv';
import type { Transaction } from '../transaction';

function exportRecord(overrides: Partial<Transaction>) {
  return Papa.parse(buildHistoryCsv([buildTransaction(overrides)]), { header: true }).data[0];
}

test('writes a byte order mark, a header, ISO dates and exact decimals', () => {
  const conversion = buildTransaction({
    kind: 'convert',
    balance: 'cash',
    amountMinor: 4_996n,
    settledAt: '2027-01-06T18:22:01.000Z',
    externalRef: 'ab12',
    changeUnits: { cash: -50_000_001n, bitcoin: 76_692n },
  });

  expect(buildHistoryCsv([conversion]).split('\r\n')).toEqual([
    '\ufeffDate,Settled,Type,Status,Amount,Fee,Currency,Digital Cash change (USD),Bitcoin change (BTC),Counterparty,Memo,Note,Reference',
    '2027-01-06T18:22:00.000Z,2027-01-06T18:22:01.000Z,convert,completed,49.96,0.05,USD,-50.000001,0.00076692,,,,ab12',
  ]);
});

test('keeps every digit of an amount that a float would round', () => {
  expect(
    exportRecord({ changeUnits: { cash: 9_007_199_254_740_993n, bitcoin: 0n } }),
  ).toMatchObject({
    'Digital Cash change (USD)': '9007199254.740993',
  });
});

test('a failed row whose funds are still away has its own status', () => {
  expect(exportRecord({ status: 'failed', isRefundPending: true })).toMatchObject({
    Status: 'refund_pending',
  });
});

test('commas, quotes and line breaks survive', () => {
  const note = 'Tea, "cake" – café\nand a tip';

  expect(exportRecord({ note })).toMatchObject({ Note: note });
});

test.each(['=1+1', '+1', '-5', '@SUM(A1)', ' =1', '＝1', '=1\nsecond line'])(
  'text %j is not a formula',
  (text) => {
    const expected = `'${text}`;

    expect(exportRecord({ memo: text, note: text, counterparty: text })).toMatchObject({
      Memo: expected,
      Note: expected,
      Counterparty: expected,
    });
  },
);

test('text after a semicolon is not a formula where that is the delimiter', () => {
  expect(exportRecord({ memo: 'Tea;=1+1; cake' })).toMatchObject({ Memo: "Tea;'=1+1; cake" });
});

test('a CRLF before a formula stays one line break', () => {
  expect(exportRecord({ note: 'Tea\r\n=1+1' })).toMatchObject({ Note: "Tea\r\n'=1+1" });
});

test.each(['00123', '12345678901234567890', '1/2', '1e5', '12:30', '50%', '$5', '(12)', "'tis"])(
  'text %j is marked, so that a spreadsheet does not convert it',
  (memo) => {
    expect(exportRecord({ memo })).toMatchObject({ Memo: `'${memo}` });
  },
);

test('words that start with a digit need no mark', () => {
  expect(exportRecord({ memo: '2 coffees' })).toMatchObject({ Memo: '2 coffees' });
});

test('a cancelled top-up has no fee', () => {
  expect(exportRecord({ kind: 'card_topup', balance: 'cash', status: 'expired' })).toMatchObject({
    Fee: '0.00',
  });
});
