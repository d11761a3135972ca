import { USDB_TOKEN_IDENTIFIER } from '../constants';
import { failValidation } from '../spark/failures';
import { sumAmounts } from './arithmetic';
import { createHistoryEntry } from './history';
import { getWallet } from './ledger';
import type { Ledger } from './ledger';
import { generateHex, generateUuid } from './random';
import type { TokenTransactionRecord, WalletRecord } from './records';

/** Minted on top of a credit, so that the credit has a change output as real ones do. */
const MINT_SURPLUS_BASE_UNITS = 1_000_000_000_000n;

type UnspentOutputs = WalletRecord['unspentOutputs'];

export interface TokenTransfer {
  senderKey: string;
  receiverKey: string;
  amount: bigint;
  /** The default is USDB. */
  tokenIdentifier?: string;
  sparkInvoice?: string;
}

function sumOutputs(outputs: UnspentOutputs): bigint {
  return sumAmounts(outputs.map(({ amount }) => amount));
}

export function listUnspentOutputs(
  wallet: WalletRecord,
  tokenIdentifier: string = USDB_TOKEN_IDENTIFIER,
): UnspentOutputs {
  return wallet.unspentOutputs.filter((output) => output.tokenIdentifier === tokenIdentifier);
}

export function getTokenBalance(wallet: WalletRecord, tokenIdentifier?: string): bigint {
  return sumOutputs(listUnspentOutputs(wallet, tokenIdentifier));
}

/** Selects as the SDK does by default: one exact match, or else the smallest outputs first. */
function selectOutputs(outputs: UnspentOutputs, amount: bigint): UnspentOutputs {
  const exactMatch = outputs.find((output) => output.amount === amount);
  if (exactMatch) return [exactMatch];
  const ascending = [...outputs].sort((first, second) => Number(first.amount - second.amount));
  let total = 0n;
  for (const [index, output] of ascending.entries()) {
    total += output.amount;
    if (total >= amount) return ascending.slice(0, index + 1);
  }
  return failValidation('Insufficient token amount', {
    field: 'tokenAmount',
    value: total,
    expected: amount,
  });
}

function commitTransaction(
  ledger: Ledger,
  transfer: TokenTransfer,
  inputs: UnspentOutputs,
): TokenTransactionRecord {
  const { senderKey, receiverKey, amount, tokenIdentifier = USDB_TOKEN_IDENTIFIER } = transfer;
  const outputs = [{ id: generateUuid(ledger), ownerKey: receiverKey, amount }];
  const change = sumOutputs(inputs) - amount;
  if (change > 0n) outputs.push({ id: generateUuid(ledger), ownerKey: senderKey, amount: change });
  const transaction: TokenTransactionRecord = {
    hash: generateHex(ledger),
    tokenIdentifier,
    inputs: inputs.map(({ transactionHash, index }) => ({ transactionHash, index })),
    outputs,
    createdAtMs: ledger.nowMs,
    sparkInvoice: transfer.sparkInvoice,
  };
  ledger.tokenTransactionsByHash.set(transaction.hash, transaction);

  const sender = getWallet(ledger, senderKey);
  sender.unspentOutputs = sender.unspentOutputs.filter((output) => !inputs.includes(output));
  for (const [index, output] of outputs.entries()) {
    getWallet(ledger, output.ownerKey).unspentOutputs.push({
      transactionHash: transaction.hash,
      index,
      tokenIdentifier,
      amount: output.amount,
    });
  }
  for (const walletKey of new Set([senderKey, receiverKey])) {
    const entry = createHistoryEntry(ledger, transaction, walletKey, senderKey);
    getWallet(ledger, walletKey).tokenTransactions.push(entry);
  }
  return transaction;
}

export function sendTokens(ledger: Ledger, transfer: TokenTransfer): TokenTransactionRecord {
  const sender = getWallet(ledger, transfer.senderKey);
  const outputs = sender.areTokenOutputsLocked
    ? []
    : listUnspentOutputs(sender, transfer.tokenIdentifier);
  return commitTransaction(ledger, transfer, selectOutputs(outputs, transfer.amount));
}

/** Sends from a wallet with unlimited funds, which mints whatever it lacks. */
export function creditTokens(ledger: Ledger, transfer: TokenTransfer): TokenTransactionRecord {
  const { senderKey, tokenIdentifier } = transfer;
  if (getTokenBalance(getWallet(ledger, senderKey), tokenIdentifier) < transfer.amount) {
    const amount = transfer.amount + MINT_SURPLUS_BASE_UNITS;
    commitTransaction(ledger, { senderKey, receiverKey: senderKey, amount, tokenIdentifier }, []);
  }
  return sendTokens(ledger, transfer);
}

/** Merges the wallet's USDB outputs in one transfer to itself. */
export function consolidateOutputs(ledger: Ledger, wallet: WalletRecord): void {
  const inputs = listUnspentOutputs(wallet);
  if (inputs.length === 0) return;
  const { identityKey } = wallet;
  const transfer = { senderKey: identityKey, receiverKey: identityKey, amount: sumOutputs(inputs) };
  commitTransaction(ledger, transfer, inputs);
}
