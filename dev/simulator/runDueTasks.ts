import type { Ledger } from './ledger/ledger';
import { returnTransfer, routePayment } from './ledger/lightningSends';
import type { ScheduledTask, Task } from './ledger/scheduler';
import { advanceOrder, openOrder } from './orchestra/orders';

function runTask(ledger: Ledger, task: Task): void {
  switch (task.kind) {
    case 'revealEntry':
      task.entry.isVisible = true;
      break;
    case 'finishLeafSwap':
      task.wallet.swappingSats -= task.amountSats;
      break;
    case 'unlockTokenOutputs':
      task.wallet.areTokenOutputsLocked = false;
      break;
    case 'routePayment':
      routePayment(ledger, task);
      break;
    case 'returnTransfer':
      returnTransfer(ledger, task.transfer);
      break;
    case 'detectDeposit':
      openOrder(ledger, task.quote, task.deposit);
      break;
    case 'advanceOrder':
      advanceOrder(ledger, task);
      break;
  }
}

function dequeueTask(ledger: Ledger, deadlineMs: number): ScheduledTask | undefined {
  const [earliest] = ledger.tasks
    .filter(({ dueAtMs }) => dueAtMs <= deadlineMs)
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
  if (earliest) ledger.tasks.splice(ledger.tasks.indexOf(earliest), 1);
  return earliest;
}

/**
 * Moves the ledger to `nowMs`. Each task runs at its own due time, so one long jump of the clock
 * gives the same result as many short ones. Tasks due within `lookaheadMs` run early.
 */
export function runDueTasks(ledger: Ledger, nowMs: number, lookaheadMs = 0): void {
  let scheduled: ScheduledTask | undefined;
  while ((scheduled = dequeueTask(ledger, nowMs + lookaheadMs))) {
    ledger.nowMs = Math.min(scheduled.dueAtMs, nowMs);
    runTask(ledger, scheduled.task);
  }
  ledger.nowMs = nowMs;
}
