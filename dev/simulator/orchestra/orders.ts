import { consumeFault } from '../faults';
import { ORCHESTRA_KEY } from '../ledger/identityKeys';
import { settleInvoice } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { generateHex, generateUuid } from '../ledger/random';
import { creditSats } from '../ledger/sats';
import { delayTaskByFault, holdTask, scheduleTask } from '../ledger/scheduler';
import type { AdvanceOrderTask } from '../ledger/scheduler';
import { creditTokens } from '../ledger/tokens';
import { findLimitViolation, getPriceCents, priceSwap } from './pricing';
import type { OrderRecord, QuoteRecord, SwapAsset, SwapDeposit } from './records';

/** If `receiverKey` is a quote's deposit address, schedules the detection of `deposit`. */
export function recordDeposit(ledger: Ledger, receiverKey: string, deposit: SwapDeposit): void {
  const quote = ledger.quotesByDepositKey.get(receiverKey);
  if (quote?.route.sourceAsset !== deposit.asset) return;
  quote.deposits.push(deposit);
  if (quote.invoice) quote.invoice.attemptCount += 1;
  scheduleTask(ledger, { kind: 'detectDeposit', quote, deposit });
}

/** Returns the quote's order, creating it if needed. A late, short or excess deposit is repriced. */
export function openOrder(ledger: Ledger, quote: QuoteRecord, deposit: SwapDeposit): OrderRecord {
  if (quote.order) return quote.order;
  const isFirm = deposit.amount === quote.amounts.amountIn && ledger.nowMs <= quote.expiresAtMs;
  const fixedAmount = quote.invoice ? quote.amounts.amountOut : deposit.amount;
  const priceCents = getPriceCents(ledger, quote.walletKey);
  const order: OrderRecord = {
    id: `ord_${generateUuid(ledger)}`,
    status: 'processing',
    readToken: generateHex(ledger),
    deposit,
    amounts: isFirm ? quote.amounts : priceSwap(quote.route, fixedAmount, priceCents),
    createdAtMs: ledger.nowMs,
    updatedAtMs: ledger.nowMs,
  };
  quote.order = order;
  ledger.quotesByReference.set(order.id, quote).set(deposit.transactionId, quote);
  scheduleTask(ledger, { kind: 'advanceOrder', quote, order });
  return order;
}

function sendPayout(
  ledger: Ledger,
  quote: QuoteRecord,
  { asset, amount, receiverKey }: { asset: SwapAsset; amount: bigint; receiverKey: string },
): string {
  const parties = { senderKey: ORCHESTRA_KEY, receiverKey };
  const transactionId =
    asset === 'BTC'
      ? creditSats(ledger, { ...parties, amountSats: amount }).id
      : creditTokens(ledger, { ...parties, amount }).hash;
  ledger.quotesByReference.set(transactionId, quote);
  return transactionId;
}

function startRefund(ledger: Ledger, task: AdvanceOrderTask, errorCode: string): void {
  task.order.status = 'refunding';
  task.order.errorCode = errorCode;
  scheduleTask(ledger, task);
}

function finishRefund(ledger: Ledger, { quote, order }: AdvanceOrderTask): void {
  const receiverKey = quote.refundKey ?? order.deposit.senderKey;
  order.refundTransactionId = sendPayout(ledger, quote, { ...order.deposit, receiverKey });
  order.status = 'refunded';
}

function startSwap(ledger: Ledger, task: AdvanceOrderTask): void {
  const { quote, order } = task;
  if (findLimitViolation(quote.route, order.amounts) === 'amount_too_small') {
    order.status = 'failed';
    order.errorCode = 'amount_too_small';
  } else if (order.deposit.amount < order.amounts.amountIn) {
    startRefund(ledger, task, 'exact_out_insufficient_input');
  } else if (quote.invoice && order.deposit.amount > quote.amounts.amountIn) {
    startRefund(ledger, task, 'exact_out_input_above_max');
  } else {
    order.status = 'swapping';
    const isStalled = delayTaskByFault(ledger, task, 'swap_stall', order.deposit.senderKey);
    if (!isStalled) scheduleTask(ledger, task);
  }
}

function deliverOutput(ledger: Ledger, task: AdvanceOrderTask): void {
  const { quote, order } = task;
  const amount = order.amounts.amountOut;
  if (consumeFault(ledger, 'swap_refund', { walletKey: order.deposit.senderKey })) {
    startRefund(ledger, task, 'slippage_exceeded');
  } else if (!quote.invoice) {
    const payout = { asset: quote.route.destinationAsset, amount, receiverKey: quote.walletKey };
    order.deliveryTransactionId = sendPayout(ledger, quote, payout);
    order.status = 'completed';
  } else if (quote.invoice.paidSats > 0n) {
    startRefund(ledger, task, 'duplicate_lightning_invoice');
  } else if (quote.invoice.outcome === 'hold') {
    order.status = 'delivering';
    holdTask(ledger, task, quote.invoice);
  } else if (settleInvoice(ledger, quote.invoice, amount, order.createdAtMs)) {
    order.status = 'completed';
  } else {
    startRefund(ledger, task, 'lightning_payment_failed');
  }
}

export function advanceOrder(ledger: Ledger, task: AdvanceOrderTask): void {
  task.order.updatedAtMs = ledger.nowMs;
  if (task.order.status === 'processing') startSwap(ledger, task);
  else if (task.order.status === 'refunding') finishRefund(ledger, task);
  else deliverOutput(ledger, task);
}
