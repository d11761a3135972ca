import { hex } from '@scure/base';

import type { Transfer } from '../../domain/history/transfer';
import { hashSparkInvoice } from '../../domain/payments/payee';
import type { SparkResult } from './sparkSdk';

type SdkTokenTransaction =
  SparkResult<'queryTokenTransactionsByTxHashes'>['tokenTransactionsWithStatus'][number];

/** `TokenTransactionStatus`: FINALIZED, STARTED_CANCELLED and SIGNED_CANCELLED. */
const FINAL_STATUSES: Record<number, Transfer['status']> = {
  2: 'completed',
  3: 'failed',
  4: 'failed',
};

/** Keys and identifiers are in hex. */
interface TokenOutput {
  ownerPublicKey: string;
  tokenIdentifier: string | undefined;
  amountUnits: bigint;
}

export interface TokenTransaction {
  hash: string;
  status: Transfer['status'];
  createdAtMs: number;
  /** The first output that it spends. Unset for a mint. */
  firstInput: { hash: string; outputIndex: number } | undefined;
  outputs: TokenOutput[];
  sparkInvoice: string | undefined;
}

export function readTokenTransaction(row: SdkTokenTransaction): TokenTransaction {
  const hash = hex.encode(row.tokenTransactionHash);
  if (!row.tokenTransaction) throw new Error(`Token transaction hash=${hash} has no body`);
  const { tokenInputs, tokenOutputs, clientCreatedTimestamp, invoiceAttachments } =
    row.tokenTransaction;
  const input =
    tokenInputs?.$case === 'transferInput'
      ? tokenInputs.transferInput.outputsToSpend[0]
      : undefined;
  return {
    hash,
    status: FINAL_STATUSES[row.status] ?? 'pending',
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
): Transfer {
  const { hash, status, createdAtMs, sparkInvoice } = transaction;
  const countedOutputs = transaction.outputs.filter(({ tokenIdentifier, ownerPublicKey }) => {
    const isOurs = ownerPublicKey === account.identityPublicKey;
    return tokenIdentifier === account.tokenIdentifier && (isSender ? !isOurs : isOurs);
  });
  const transfer: Transfer = {
    id: hash,
    balance: 'cash',
    method: 'spark',
    createdAtMs,
    updatedAtMs: createdAtMs,
    direction: 'internal',
    status,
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
