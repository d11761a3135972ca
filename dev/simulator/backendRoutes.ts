import { Hono } from 'hono';
import { number, object, string } from 'yup';

import { FAUCET_KEY } from './ledger/identityKeys';
import { issueWalletInvoice } from './ledger/invoices';
import { creditTokens } from './ledger/tokens';
import type { SimulatorEnv } from './runtime';
import { decodeAddress } from './spark/address';

/** Units of each currency per 100 USD. */
const EXCHANGE_RATES = new Map(
  Object.entries({ USD: 100n, EUR: 92n, GBP: 79n, JPY: 15_000n, BRL: 540n, NGN: 155_000n }),
);

const invoiceSchema = object({
  sparkAddress: string().required(),
  amountSats: number().integer().positive().required(),
  descriptionHash: string()
    .required()
    .matches(/^[0-9a-f]{64}$/),
});

const tokenTransferSchema = object({
  idempotencyKey: string().required(),
  sparkAddress: string().required(),
  amountBaseUnits: string()
    .required()
    .matches(/^[1-9]\d*$/),
});

/** The endpoints that the server's fake providers call. */
export const backendRoutes = new Hono<SimulatorEnv>();

backendRoutes.post('/invoices', async (context) => {
  const request = invoiceSchema.validateSync(await context.req.json());
  const { encodedInvoice } = issueWalletInvoice(
    context.env.syncLedger(),
    decodeAddress(request.sparkAddress).identityKey,
    { amountSats: BigInt(request.amountSats), descriptionHash: request.descriptionHash },
  );
  return context.json({ invoice: encodedInvoice });
});

backendRoutes.post('/token-transfers', async (context) => {
  const request = tokenTransferSchema.validateSync(await context.req.json());
  const ledger = context.env.syncLedger();
  const sparkTransactionId =
    ledger.topUpHashesByIdempotencyKey.get(request.idempotencyKey) ??
    creditTokens(ledger, {
      senderKey: FAUCET_KEY,
      receiverKey: decodeAddress(request.sparkAddress).identityKey,
      amount: BigInt(request.amountBaseUnits),
    }).hash;
  ledger.topUpHashesByIdempotencyKey.set(request.idempotencyKey, sparkTransactionId);
  return context.json({ sparkTransactionId });
});

backendRoutes.get('/ticker/:currency', (context) => {
  const rate = EXCHANGE_RATES.get(context.req.param('currency').toUpperCase());
  if (rate === undefined) return context.notFound();
  const digits = ((context.env.syncLedger().priceCents * rate) / 100n).toString().padStart(3, '0');
  return context.json({ price: `${digits.slice(0, -2)}.${digits.slice(-2)}` });
});
