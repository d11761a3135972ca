import { FAUCET_KEY } from '../ledger/identityKeys';
import { issueInvoice, issueWalletInvoice, payInvoiceExternally } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { lockFunds, requestSend } from '../ledger/lightningSends';
import type { HistoryEntry, WalletRecord } from '../ledger/records';
import { claimTransfers, creditSats, sendSats } from '../ledger/sats';
import { SETTLEMENT_DURATION_MS } from '../ledger/scheduler';
import { creditTokens, sendTokens } from '../ledger/tokens';
import { createQuote } from '../orchestra/quotes';
import { runDueTasks } from '../runDueTasks';
import { decodeAddress, encodeAddress } from '../spark/address';
import { sparkOperations } from '../spark/operations';

const HOUR_MS = 3_600_000;

/** A completed action. `amount` is in sats or USDB base units, by `kind`. */
interface PastAction {
  kind:
    | 'receiveSats'
    | 'sendSats'
    | 'receiveLightning'
    | 'sendLightning'
    | 'receiveUsdb'
    | 'sendUsdb'
    | 'convertUsdb';
  amount: bigint;
  ageHours: number;
  memo?: string;
}

export const DEMO_ACTIONS: PastAction[] = [
  { kind: 'receiveUsdb', amount: 250_000_000n, ageHours: 220 },
  { kind: 'receiveLightning', amount: 180_000n, ageHours: 171, memo: 'Logo design' },
  { kind: 'convertUsdb', amount: 50_000_000n, ageHours: 122 },
  { kind: 'sendUsdb', amount: 18_400_000n, ageHours: 75 },
  { kind: 'sendLightning', amount: 21_500n, ageHours: 49, memo: 'Corner Books' },
  { kind: 'receiveLightning', amount: 32_000n, ageHours: 26, memo: 'Dinner on Friday' },
  { kind: 'sendLightning', amount: 6_200n, ageHours: 3, memo: 'Flat white' },
];

function convertUsdb(ledger: Ledger, wallet: WalletRecord, amount: bigint): void {
  const { depositAddress } = createQuote(ledger, {
    sourceChain: 'spark',
    sourceAsset: 'USDB',
    destinationChain: 'spark',
    destinationAsset: 'BTC',
    amount: amount.toString(),
    recipientAddress: encodeAddress(wallet.identityKey),
  });
  const receiverKey = decodeAddress(depositAddress).identityKey;
  sparkOperations.transferTokens({ ledger, wallet }, { receiverKey, amount });
}

function performAction(
  ledger: Ledger,
  wallet: WalletRecord,
  { kind, amount, memo }: PastAction,
): void {
  const incoming = { senderKey: FAUCET_KEY, receiverKey: wallet.identityKey };
  const outgoing = { senderKey: wallet.identityKey, receiverKey: FAUCET_KEY };
  switch (kind) {
    case 'receiveSats':
      creditSats(ledger, { ...incoming, amountSats: amount });
      break;
    case 'sendSats':
      sendSats(ledger, { ...outgoing, amountSats: amount });
      break;
    case 'receiveLightning': {
      const receive = issueWalletInvoice(ledger, wallet.identityKey, { amountSats: amount, memo });
      payInvoiceExternally(ledger, receive.encodedInvoice);
      break;
    }
    case 'sendLightning': {
      const invoice = issueInvoice(ledger, { amountSats: amount, memo });
      const payment = { invoice, amountSats: amount };
      requestSend(ledger, lockFunds(ledger, wallet, payment), payment);
      break;
    }
    case 'receiveUsdb':
      creditTokens(ledger, { ...incoming, amount });
      break;
    case 'sendUsdb':
      sendTokens(ledger, { ...outgoing, amount });
      break;
    case 'convertUsdb':
      convertUsdb(ledger, wallet, amount);
      break;
  }
}

/** Generates `rowCount` actions, three hours apart. Every send is covered by an earlier receipt. */
export function generateActions(rowCount: number): PastAction[] {
  const actions: Omit<PastAction, 'ageHours'>[] = [];
  for (let cycle = 0; actions.length < rowCount; cycle += 1) {
    const variation = BigInt(cycle % 97);
    actions.push(
      { kind: 'receiveSats', amount: 9_000n + variation },
      { kind: 'receiveUsdb', amount: 12_000_000n + variation * 10_000n },
      { kind: 'sendLightning', amount: 4_000n + variation, memo: `Order ${cycle + 1}` },
      { kind: 'sendUsdb', amount: 7_000_000n + variation * 10_000n },
      { kind: 'sendSats', amount: 3_000n + variation },
      { kind: 'receiveSats', amount: 1_000n + variation },
      { kind: 'sendUsdb', amount: 4_750_000n },
      { kind: 'sendSats', amount: 2_500n + variation },
    );
  }
  return actions
    .slice(0, rowCount)
    .map((action, index) => ({ ...action, ageHours: (rowCount - index) * 3 }));
}

function sortByCreationTime(entries: HistoryEntry<{ createdAtMs: number }>[]): void {
  entries.sort((first, second) => first.row.createdAtMs - second.row.createdAtMs);
}

/** Performs `actions`, oldest first, at their past times and under the ledger's ordinary rules. */
export function replayActions(ledger: Ledger, wallet: WalletRecord, actions: PastAction[]): void {
  const { nowMs } = ledger;
  for (const action of actions) {
    ledger.nowMs = nowMs - action.ageHours * HOUR_MS;
    performAction(ledger, wallet, action);
    runDueTasks(ledger, ledger.nowMs + SETTLEMENT_DURATION_MS);
    claimTransfers(ledger, wallet);
  }
  ledger.nowMs = nowMs;
  sortByCreationTime(wallet.transfers);
  sortByCreationTime(wallet.tokenTransactions);
}
