import { issueWalletInvoice } from '../ledger/invoices';
import type { InvoiceOptions } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import type { LightningReceiveRecord, TransferRecord } from '../ledger/records';
import { getAvailableSats, getIncomingSats, sendSats } from '../ledger/sats';
import { getTokenBalance, sendTokens } from '../ledger/tokens';
import type { TokenTransfer } from '../ledger/tokens';
import { USDB_TOKEN_IDENTIFIER } from '../constants';
import { recordDeposit } from '../orchestra/orders';
import { failAtOperator } from './failures';
import {
  getTransfer,
  getTransfers,
  queryTokenTransactionsByTxHashes,
  queryTokenTransactionsWithFilters,
} from './historyOperations';
import { getLightningSendFeeEstimate, payLightningInvoice } from './lightningOperations';
import type { Caller } from './lightningOperations';

interface Balances {
  satsBalance: { available: bigint; owned: bigint; incoming: bigint };
  tokens: { tokenIdentifier: string; ownedBalance: bigint; availableToSendBalance: bigint }[];
}

function getBalance({ wallet }: Caller): Balances {
  const identifiers = new Set(wallet.unspentOutputs.map((output) => output.tokenIdentifier));
  return {
    satsBalance: {
      available: getAvailableSats(wallet),
      // The SDK counts the leaves of an unsettled send as owned.
      owned: wallet.claimedSats + wallet.lockedSats,
      incoming: getIncomingSats(wallet),
    },
    tokens: [...identifiers].map((tokenIdentifier) => {
      const ownedBalance = getTokenBalance(wallet, tokenIdentifier);
      const availableToSendBalance = wallet.areTokenOutputsLocked ? 0n : ownedBalance;
      return { tokenIdentifier, ownedBalance, availableToSendBalance };
    }),
  };
}

/** Runs `send`, unless it would pay `sparkInvoice` a second time. */
function sendOnce<Result>(
  ledger: Ledger,
  sparkInvoice: string | undefined,
  send: () => Result,
): Result {
  if (sparkInvoice === undefined) return send();
  if (ledger.paidSparkInvoices.has(sparkInvoice)) {
    failAtOperator('FAILED_PRECONDITION', 'invoice has already been paid');
  }
  const result = send();
  ledger.paidSparkInvoices.add(sparkInvoice);
  return result;
}

function transferSats(
  { ledger, wallet: { identityKey: senderKey } }: Caller,
  params: Pick<TransferRecord, 'receiverKey' | 'amountSats' | 'sparkInvoice'>,
): TransferRecord {
  const { receiverKey, amountSats: amount, sparkInvoice } = params;
  const transfer = sendOnce(ledger, sparkInvoice, () => sendSats(ledger, { ...params, senderKey }));
  recordDeposit(ledger, receiverKey, {
    asset: 'BTC',
    amount,
    senderKey,
    transactionId: transfer.id,
  });
  return transfer;
}

function transferTokens(
  { ledger, wallet: { identityKey: senderKey } }: Caller,
  params: Omit<TokenTransfer, 'senderKey'>,
): string {
  const { receiverKey, amount, sparkInvoice } = params;
  const { hash, tokenIdentifier } = sendOnce(ledger, sparkInvoice, () =>
    sendTokens(ledger, { ...params, senderKey }),
  );
  if (tokenIdentifier === USDB_TOKEN_IDENTIFIER) {
    recordDeposit(ledger, receiverKey, { asset: 'USDB', amount, senderKey, transactionId: hash });
  }
  return hash;
}

/** The network side of each SDK method, under that method's name. */
export const sparkOperations = {
  getBalance,
  getLightningSendFeeEstimate,
  getTransfer,
  getTransfers,
  payLightningInvoice,
  queryTokenTransactionsByTxHashes,
  queryTokenTransactionsWithFilters,
  transfer: transferSats,
  transferTokens,

  initialize({ ledger, wallet }: Caller): void {
    ledger.connectedWallets.delete(wallet);
    ledger.connectedWallets.add(wallet);
  },

  setPrivacyEnabled({ wallet }: Caller, { isEnabled }: { isEnabled: boolean }): boolean {
    wallet.isPrivacyEnabled = isEnabled;
    return isEnabled;
  },

  createLightningInvoice(
    { ledger, wallet }: Caller,
    options: InvoiceOptions,
  ): LightningReceiveRecord {
    return issueWalletInvoice(ledger, wallet.identityKey, options);
  },

  getLightningReceiveRequest(
    { ledger }: Caller,
    { id }: { id: string },
  ): LightningReceiveRecord | null {
    return ledger.lightningReceivesById.get(id) ?? null;
  },
};

type SparkOperations = typeof sparkOperations;
export type SparkOperation = keyof SparkOperations;
export type SparkParams<Name extends SparkOperation> = Parameters<SparkOperations[Name]>[1];
export type SparkResult<Name extends SparkOperation> = ReturnType<SparkOperations[Name]>;
