import { startOfDay } from 'date-fns/startOfDay';

import type { Transaction } from './transaction';

/** A string is the start of a local day, in ISO 8601, and heads the transactions after it. */
export type HistoryItem = string | Transaction;

/** `transactions` must be newest first. ISO strings sort by time, so it parses one date a day. */
export function groupByDay(transactions: readonly Transaction[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let dayStart: string | undefined;
  for (const transaction of transactions) {
    if (dayStart === undefined || transaction.createdAt < dayStart) {
      dayStart = startOfDay(transaction.createdAt).toISOString();
      items.push(dayStart);
    }
    items.push(transaction);
  }
  return items;
}
