import { hex } from '@scure/base';

import type { Transfer } from '../../domain/history/transfer';
import { hashSparkInvoice } from '../../domain/payments/payee';
import type { SparkResult } from './sparkSdk';

type SdkTokenTransaction =
  SparkResult<'queryTokenTransactionsByTxHashes'>['tokenTransactionsWithStatus'][number];

/** By `TokenTransactionStatus`. REVEALED and unknown statuses are pending. */
const STATUSES: Record<number, TokenTransaction['status']> = {
  0: 'uncommitted', // STARTED
  1: 'uncommitted', // SIGNED
  2: 'completed', // FINALIZED
  3: 'failed', // STARTED_CANCELLED
  4: 'failed', // SIGNED_CANCELLED
};

/** Keys and identifiers are in hex. */
interface TokenOutput {
  ownerPublicKey: string;
  tokenIdentifier: string | undefined;
  amountUnits: bigint;
}

export interface TokenTransaction {
  hash: string;
  /** Operators go on listing an `uncommitted` transaction as such after it has expired. */
  status: Transfer['status'] | 'uncommitted';
  createdAtMs: number;
  /** The first output that it spends. Unset for a mint, and once another has taken its inputs. */
  firstInput: { hash: string; outputIndex: number } | undefined;
  outputs: TokenOutput[];
  sparkInvoice: string | undefined;
}

function readTokenTransaction(row: SdkTokenTransaction): TokenTransaction | undefined {
  if (!row.tokenTransaction) return undefined;
  const { tokenInputs, tokenOutputs, clientCreatedTimestamp, invoiceAttachments } =
    row.tokenTransaction;
  const input =
    tokenInputs?.$case === 'transferInput'
      ? tokenInputs.transferInput.outputsToSpend[0]
      : undefined;
  return {
    hash: hex.encode(row.tokenTransactionHash),
    status: STATUSES[row.status] ?? 'pending',
    createdAtMs: clientCreatedTimestamp?.getTime() ?? 0,
    firstInput: input && {
      hash: hex.encode(input.prevTokenTransactionHash),
      outputIndex: input.prevTokenTransactionVout,
    },
    outputs: tokenOutputs.map((output) => ({
      ownerPublicKey: hex.encode(output.ownerPublicKey),
      tokenIdentifier: output.tokenIdentifier && hex.encode(output.tokenIdentifier),
      amountUnits: BigInt(`0x${hex.encode(output.tokenAmount)}`),
    })),
    sparkInvoice: invoiceAttachments[0]?.sparkInvoice,
  };
}

export function readTokenTransactions(rows: SdkTokenTransaction[]): TokenTransaction[] {
  return rows.flatMap((row) => readTokenTransaction(row) ?? []);
}

export interface TokenAccount {
  identityPublicKey: string;
  /** USDB's raw identifier, in hex. */
  tokenIdentifier: string;
}

/** A send counts the outputs that go to others, which leaves its change out. A receipt counts ours. */
export function convertTokenTransaction(
  transaction: TokenTransaction,
  account: TokenAccount,
  isSender: boolean,
): Omit<Transfer, 'status'> {
  const { hash, createdAtMs, sparkInvoice } = transaction;
  const countedOutputs = transaction.outputs.filter(({ tokenIdentifier, ownerPublicKey }) => {
    const isOurs = ownerPublicKey === account.identityPublicKey;
    return tokenIdentifier === account.tokenIdentifier && (isSender ? !isOurs : isOurs);
  });
  const transfer: Omit<Transfer, 'status'> = {
    id: hash,
    balance: 'cash',
    method: 'spark',
    createdAtMs,
    updatedAtMs: createdAtMs,
    direction: 'internal',
    totalUnits: countedOutputs.reduce((sum, { amountUnits }) => sum + amountUnits, 0n),
    feeUnits: 0n,
  };
  const [firstOutput] = countedOutputs;
  if (!firstOutput) return transfer;
  if (!isSender) return { ...transfer, direction: 'incoming' };
  return {
    ...transfer,
    direction: 'outgoing',
    receiverPublicKey: firstOutput.ownerPublicKey,
    paymentHash: sparkInvoice && hashSparkInvoice(sparkInvoice),
  };
}
