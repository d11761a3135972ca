import { UNRELATED_TOKEN_IDENTIFIER } from '../constants';
import { FAUCET_KEY } from '../ledger/identityKeys';
import { getWallet } from '../ledger/ledger';
import type { Ledger } from '../ledger/ledger';
import type { WalletRecord } from '../ledger/records';
import {
  claimTransfers,
  creditSats,
  getAvailableSats,
  getIncomingSats,
  startLeafSwap,
} from '../ledger/sats';
import { scheduleTask } from '../ledger/scheduler';
import { consolidateOutputs, creditTokens, getTokenBalance } from '../ledger/tokens';
import type { OrderRecord, SwapAmounts, SwapRoute } from '../orchestra/records';
import { decodeAddress, encodeAddress } from '../spark/address';
import { generateActions, replayActions } from './seedHistory';

const TOKEN_OUTPUT_LOCK_MS = 20_000;

interface WalletParams {
  /** A Spark address, or a Spark invoice, which stands for its receiver. */
  wallet: string;
}

interface Funds {
  sats?: bigint;
  usdbBaseUnits?: bigint;
  unrelatedTokenBaseUnits?: bigint;
}

interface Balances {
  /** Includes unclaimed sats and those in a leaf swap, and excludes those of unsettled sends. */
  sats: bigint;
  usdbBaseUnits: bigint;
}

interface WalletSummary extends Balances {
  sparkAddress: string;
  lockedSats: bigint;
  isPrivacyEnabled: boolean;
}

interface SwapSummary extends SwapRoute, SwapAmounts {
  quoteId: string;
  status: OrderRecord['status'] | 'undetected';
  depositCount: number;
}

export function resolveWallet(ledger: Ledger, address: string): WalletRecord {
  return getWallet(ledger, decodeAddress(address).identityKey);
}

function getBalances(wallet: WalletRecord): Balances {
  return {
    sats: wallet.claimedSats + getIncomingSats(wallet),
    usdbBaseUnits: getTokenBalance(wallet),
  };
}

function summarizeWallet(wallet: WalletRecord): WalletSummary {
  const { identityKey, lockedSats, isPrivacyEnabled } = wallet;
  return {
    ...getBalances(wallet),
    sparkAddress: encodeAddress(identityKey),
    lockedSats,
    isPrivacyEnabled,
  };
}

export const walletCommands = {
  /** Sends each given amount from another Spark wallet, as one history row. */
  fundWallet(ledger: Ledger, params: WalletParams & Funds): void {
    const wallet = resolveWallet(ledger, params.wallet);
    const parties = { senderKey: FAUCET_KEY, receiverKey: wallet.identityKey };
    if (params.sats) creditSats(ledger, { ...parties, amountSats: params.sats });
    if (params.usdbBaseUnits) creditTokens(ledger, { ...parties, amount: params.usdbBaseUnits });
    if (params.unrelatedTokenBaseUnits) {
      const amount = params.unrelatedTokenBaseUnits;
      creditTokens(ledger, { ...parties, amount, tokenIdentifier: UNRELATED_TOKEN_IDENTIFIER });
    }
    claimTransfers(ledger, wallet);
  },

  getBalances(ledger: Ledger, { wallet }: WalletParams): Balances {
    return getBalances(resolveWallet(ledger, wallet));
  },

  getWallet(ledger: Ledger, { wallet }: WalletParams): WalletSummary {
    return summarizeWallet(resolveWallet(ledger, wallet));
  },

  /** Lists the wallets that an SDK has connected, most recent connection first. */
  listWallets(ledger: Ledger): WalletSummary[] {
    return [...ledger.connectedWallets].reverse().map(summarizeWallet);
  },

  /** Lists the wallet's funded swaps, oldest first. */
  listSwaps(ledger: Ledger, { wallet }: WalletParams): SwapSummary[] {
    const { identityKey } = decodeAddress(wallet);
    return [...ledger.quotesByDepositKey.values()]
      .filter((quote) => quote.walletKey === identityKey && quote.deposits.length > 0)
      .map((quote) => ({
        ...quote.route,
        ...(quote.order ?? quote).amounts,
        quoteId: quote.id,
        status: quote.order?.status ?? 'undetected',
        depositCount: quote.deposits.length,
      }));
  },

  /** Adds `rowCount` past sends and receipts in both assets. The balances rise accordingly. */
  seedHistory(ledger: Ledger, { wallet, rowCount }: WalletParams & { rowCount: number }): void {
    replayActions(ledger, resolveWallet(ledger, wallet), generateActions(rowCount));
  },

  /** Makes `sats`, by default all, unavailable for `durationMs`. */
  startLeafSwap(
    ledger: Ledger,
    params: WalletParams & { sats?: bigint; durationMs?: number },
  ): void {
    const wallet = resolveWallet(ledger, params.wallet);
    startLeafSwap(ledger, wallet, params.sats ?? getAvailableSats(wallet), params.durationMs);
  },

  /** Makes the wallet's tokens unavailable, as the SDK does to the outputs of a failed send. */
  lockTokenOutputs(ledger: Ledger, params: WalletParams & { durationMs?: number }): void {
    const wallet = resolveWallet(ledger, params.wallet);
    const { durationMs = TOKEN_OUTPUT_LOCK_MS } = params;
    wallet.areTokenOutputsLocked = true;
    scheduleTask(ledger, { kind: 'unlockTokenOutputs', wallet }, durationMs);
  },

  consolidateTokenOutputs(ledger: Ledger, { wallet }: WalletParams): void {
    consolidateOutputs(ledger, resolveWallet(ledger, wallet));
  },
};
