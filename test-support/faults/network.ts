import { PUBLIC_API_URL } from '../../dev/devFetch';
import { createSimulator } from '../../dev/simulator/createSimulator';
import { FAUCET_KEY } from '../../dev/simulator/ledger/identityKeys';
import { createLedger, getWallet } from '../../dev/simulator/ledger/ledger';
import { creditTokens } from '../../dev/simulator/ledger/tokens';
import { runDueTasks } from '../../dev/simulator/runDueTasks';
import { encodeAddress } from '../../dev/simulator/spark/address';
import { WALLET_KEYS } from '../walletHarness';
import type { ExternalAction } from './steps';

/** The amounts of the commonest sends, so that a receipt can be mistaken for a refund. */
const RECEIPT = { sats: 2_000n, usdbBaseUnits: 20_000_000n };

const TOP_UP_FIELDS = {
  card_topup: { fiatAmount: '20.00', feeFiat: '0.60', total: '20.60' },
  chain_topup: {
    expectedCredit: '20.00',
    feeAmount: '0.02',
    token: 'USDT',
    chain: 'tron',
    chainName: 'Tron',
    depositAddress: 'TDeposit',
    expectedAmount: '20.02',
    minAmount: '1.00',
  },
};

type TopUpKind = keyof typeof TOP_UP_FIELDS;

export type Network = ReturnType<typeof createNetwork>;

/** Everything outside the phones. Its clock is monotonic, so a change of theirs leaves it alone. */
export function createNetwork() {
  const originMs = Date.now() - performance.now();
  const ledger = createLedger('faults', Date.now());
  const simulator = createSimulator({ ledger, now: () => originMs + performance.now() });
  const { control } = simulator;
  const receiverKey = WALLET_KEYS.identityPublicKey;
  const wallet = encodeAddress(receiverKey);
  const topUps: { id: string; kind: TopUpKind; createdAt: Date; sparkTransactionId: string }[] = [];

  function creditTopUp(kind: TopUpKind) {
    runDueTasks(ledger, simulator.now());
    const amount = RECEIPT.usdbBaseUnits;
    const { hash } = creditTokens(ledger, { senderKey: FAUCET_KEY, receiverKey, amount });
    const id = `top-up-${topUps.length}`;
    topUps.unshift({ id, kind, createdAt: new Date(ledger.nowMs), sparkTransactionId: hash });
  }

  const fetch: typeof globalThis.fetch = async (input, init) => {
    if (!String(input).startsWith(PUBLIC_API_URL)) return simulator.fetch(input, init);
    const items = topUps.map((row) => ({
      ...row,
      ...TOP_UP_FIELDS[row.kind],
      status: 'credited',
      updatedAt: row.createdAt,
      expiresAt: row.createdAt,
    }));
    return Response.json({ items, nextCursor: null });
  };

  async function runAction({ kind }: ExternalAction) {
    switch (kind) {
      case 'receive_lightning':
        return control.payInvoice({
          invoice: await control.createInvoice({ wallet, amountSats: RECEIPT.sats }),
        });
      case 'receive_sats':
        return control.fundWallet({ wallet, sats: RECEIPT.sats });
      case 'receive_cash':
        return control.fundWallet({ wallet, usdbBaseUnits: RECEIPT.usdbBaseUnits });
      case 'optimize_funds':
        await control.startLeafSwap({ wallet, durationMs: 8_000 });
        return control.consolidateTokenOutputs({ wallet });
      default:
        return creditTopUp(kind);
    }
  }

  const account = getWallet(ledger, receiverKey);
  return { ledger, simulator, control, wallet, account, topUps, fetch, runAction };
}
