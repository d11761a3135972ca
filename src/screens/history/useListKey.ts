import { useState } from 'react';

import type { Transaction } from '../../domain/history/transaction';

/** Below this length, a list can have its last row mounted without any scrolling. */
const SHORT_LIST_LENGTH = 20;

function hasSameRows(first: Transaction[], second: Transaction[]): boolean {
  return first.length === second.length && first.every((row, index) => row === second[index]);
}

/**
 * Returns the key of the list that shows `rows`. A new key starts the list at its first row. For a
 * new result or a short list, it also avoids the `index out of bounds` error that the late layout
 * event of a removed cell throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function useListKey(filterKey: string, rows: Transaction[]): number {
  const [previous, setPrevious] = useState({ filterKey, rows, listKey: 0 });
  if (filterKey === previous.filterKey && rows === previous.rows) return previous.listKey;

  // A further letter of a name often finds the same rows, and then mounts none.
  const isNewResult = filterKey !== previous.filterKey && !hasSameRows(rows, previous.rows);
  const hasLostMountedCell = rows.length < previous.rows.length && rows.length < SHORT_LIST_LENGTH;
  const listKey = isNewResult || hasLostMountedCell ? previous.listKey + 1 : previous.listKey;
  setPrevious({ filterKey, rows, listKey });
  return listKey;
}
