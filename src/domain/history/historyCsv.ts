import Papa from 'papaparse';

import { formatDecimal } from '../money/decimal';
import type { BalanceKind } from '../money/money';
import { UNIT_DECIMALS } from '../money/units';
import type { Transaction } from './transaction';
import { getChargedFee } from './transactionAmounts';

const USDB_DECIMALS = 6;
/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** In locales with a decimal comma, a spreadsheet also starts a new cell after a semicolon. */
const FORMULA_STARTS = /(^|\r\n|[;\t\r\n])(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])/g;
/** A spreadsheet would turn `00123` into 123 and `1/2` into a date, and drop a leading apostrophe. */
const COERCIBLE_TEXT = /^'|^[($.]*\d[\d\s.,:/%)e-]*$/i;

/** A leading apostrophe marks a cell as text. */
function escapeText(text = ''): string {
  return (COERCIBLE_TEXT.test(text) ? `'${text}` : text).replace(FORMULA_STARTS, "$1'");
}

function formatMinor(balance: BalanceKind, amountMinor: bigint): string {
  return formatDecimal(amountMinor, UNIT_DECIMALS[balance === 'cash' ? 'usd' : 'btc']);
}

/** The two `change` columns are exact and signed, so each adds up to its balance. */
const COLUMNS: Record<string, (row: Transaction) => string | undefined> = {
  Date: (row) => row.createdAt,
  Settled: (row) => row.settledAt,
  Type: (row) => row.kind,
  Status: (row) => (row.isRefundPending ? 'refund_pending' : row.status),
  Amount: (row) => formatMinor(row.balance, row.amountMinor),
  Fee: (row) => formatMinor(row.balance, getChargedFee(row).amountMinor),
  Currency: (row) => (row.balance === 'cash' ? 'USD' : 'BTC'),
  'Digital Cash change (USD)': (row) => formatDecimal(row.changeUnits.cash, USDB_DECIMALS),
  'Bitcoin change (BTC)': (row) => formatMinor('bitcoin', row.changeUnits.bitcoin),
  Counterparty: (row) => escapeText(row.counterparty),
  Memo: (row) => escapeText(row.memo),
  Note: (row) => escapeText(row.note),
  Reference: (row) => escapeText(row.externalRef),
};

export function buildHistoryCsv(transactions: readonly Transaction[]): string {
  const cellReaders = Object.values(COLUMNS);
  const data = transactions.map((row) => cellReaders.map((readCell) => readCell(row)));
  return BYTE_ORDER_MARK + Papa.unparse({ fields: Object.keys(COLUMNS), data });
}
