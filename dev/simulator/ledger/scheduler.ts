import { consumeFault } from '../faults';
import type { Fault } from '../faults';
import type { OrderRecord, QuoteRecord, SwapDeposit } from '../orchestra/records';
import type { Ledger } from './ledger';
import type {
  HistoryEntry,
  InvoiceRecord,
  LightningSendRecord,
  TransferRecord,
  WalletRecord,
} from './records';

/** The duration of each asynchronous step. */
const STEP_DURATION_MS = 250;

/** Without a fault, every flow ends within this time. */
export const SETTLEMENT_DURATION_MS = 4 * STEP_DURATION_MS;

export type Task =
  | { kind: 'revealEntry'; entry: HistoryEntry<unknown> }
  | { kind: 'finishLeafSwap'; wallet: WalletRecord; amountSats: bigint }
  | { kind: 'unlockTokenOutputs'; wallet: WalletRecord }
  | RoutePaymentTask
  | { kind: 'returnTransfer'; transfer: TransferRecord }
  | { kind: 'detectDeposit'; quote: QuoteRecord; deposit: SwapDeposit }
  | AdvanceOrderTask;

export interface RoutePaymentTask {
  kind: 'routePayment';
  transfer: TransferRecord;
  send: LightningSendRecord;
  invoice: InvoiceRecord;
}

export interface AdvanceOrderTask {
  kind: 'advanceOrder';
  quote: QuoteRecord;
  order: OrderRecord;
}

export interface ScheduledTask {
  task: Task;
  dueAtMs: number;
  /** The wallet whose fault delayed the task. */
  faultWalletKey?: string;
  /** The held invoice whose release the task waits for. */
  heldInvoice?: InvoiceRecord;
}

export function scheduleTask(ledger: Ledger, task: Task, delayMs = STEP_DURATION_MS): void {
  ledger.tasks.push({ task, dueAtMs: ledger.nowMs + delayMs });
}

/** If the wallet has a fault of `kind`, schedules `task` after that fault's delay. */
export function delayTaskByFault(
  ledger: Ledger,
  task: Task,
  kind: Fault['kind'],
  walletKey: string,
): boolean {
  const fault = consumeFault(ledger, kind, { walletKey });
  if (!fault) return false;
  const dueAtMs = ledger.nowMs + (fault.delayMs ?? Infinity);
  ledger.tasks.push({ task, dueAtMs, faultWalletKey: walletKey });
  return true;
}

export function holdTask(ledger: Ledger, task: Task, heldInvoice: InvoiceRecord): void {
  ledger.tasks.push({ task, dueAtMs: Infinity, heldInvoice });
}

export function releaseTasks(ledger: Ledger, predicate: (task: ScheduledTask) => boolean): void {
  for (const scheduled of ledger.tasks.filter(predicate)) scheduled.dueAtMs = ledger.nowMs;
}
