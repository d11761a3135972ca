import type { Ledger } from './ledger';
import type { HistoryEntry } from './records';
import { delayTaskByFault, scheduleTask } from './scheduler';
import type { Task } from './scheduler';

/** Creates a wallet's history entry for `row`. The sender's entry appears one step late. */
export function createHistoryEntry<Row>(
  ledger: Ledger,
  row: Row,
  walletKey: string,
  senderKey: string,
): HistoryEntry<Row> {
  const entry = { row, isVisible: false };
  const task: Task = { kind: 'revealEntry', entry };
  if (delayTaskByFault(ledger, task, 'late_history', walletKey)) return entry;
  if (walletKey === senderKey) scheduleTask(ledger, task);
  else entry.isVisible = true;
  return entry;
}
