import { Hono } from 'hono';
import { createCipheriv } from 'node:crypto';

import { issueInvoice } from '../ledger/invoices';
import type { Ledger } from '../ledger/ledger';
import { generateHex, hashData } from '../ledger/random';
import type { SimulatorEnv } from '../runtime';
import { rejectRequest, simulateServiceFailure } from './lnurl';
import type { LightningAddressOptions, LightningAddressRecord, SuccessAction } from './records';

interface PayRequest {
  minSendable: number;
  maxSendable: number;
  commentAllowed: number;
  metadata: string;
}

export function getLightningAddress(ledger: Ledger, address: string): LightningAddressRecord {
  const record = ledger.lightningAddresses.get(address) ?? { options: {}, requests: [] };
  ledger.lightningAddresses.set(address, record);
  return record;
}

function buildPayRequest(address: string, options: LightningAddressOptions): PayRequest {
  return {
    minSendable: Number(options.minSendableMsat ?? 1_000n),
    maxSendable: Number(options.maxSendableMsat ?? 10_000_000_000n),
    commentAllowed: options.commentAllowed ?? 0,
    metadata: JSON.stringify([
      ['text/plain', options.description ?? `Payment to ${address}`],
      ['text/identifier', address],
    ]),
  };
}

/** LUD-10 encrypts an `aes` action under the payment preimage. */
function encodeSuccessAction(ledger: Ledger, action: SuccessAction, preimage: string): object {
  if (action.tag !== 'aes') return action;
  const iv = Buffer.from(generateHex(ledger).slice(0, 32), 'hex');
  const cipher = createCipheriv('aes-256-cbc', Buffer.from(preimage, 'hex'), iv);
  const ciphertext = cipher.update(action.plaintext, 'utf8', 'base64') + cipher.final('base64');
  return { tag: 'aes', description: action.description, ciphertext, iv: iv.toString('base64') };
}

/** LNURL-pay (LUD-06, 09, 10, 12 and 16) for every name at `host`. */
export function createLightningAddressRoutes(host: string): Hono<SimulatorEnv> {
  const routes = new Hono<SimulatorEnv>();

  routes.get('/.well-known/lnurlp/:name', async (context) => {
    const name = context.req.param('name');
    const address = `${name}@${host}`;
    const { options } = getLightningAddress(context.env.syncLedger(), address);
    const failure = await simulateServiceFailure(context, options, 'lookup');
    if (failure) return failure;
    // The callback has a query of its own, which a wallet must preserve.
    const callback = `https://${host}/lnurlp/callback?name=${encodeURIComponent(name)}`;
    return context.json({ tag: 'payRequest', callback, ...buildPayRequest(address, options) });
  });

  routes.get('/lnurlp/callback', async (context) => {
    const { name, amount, comment } = context.req.query();
    if (!name) return rejectRequest(context, 'Unknown recipient.', 404);
    const address = `${name}@${host}`;
    const { options, requests } = getLightningAddress(context.env.syncLedger(), address);
    const failure = await simulateServiceFailure(context, options, 'callback');
    if (failure) return failure;

    const { minSendable, maxSendable, commentAllowed, metadata } = buildPayRequest(
      address,
      options,
    );
    const amountMsat = Number(amount);
    if (!Number.isInteger(amountMsat) || amountMsat < minSendable || amountMsat > maxSendable) {
      return rejectRequest(context, 'That amount is out of range.', 400);
    }
    if (comment && [...comment].length > commentAllowed) {
      return rejectRequest(context, 'That comment is too long.', 400);
    }
    const ledger = context.env.syncLedger();
    const { successAction, outcome, overchargeMsat = 0n } = options;
    const invoice = issueInvoice(ledger, {
      amountMsat: BigInt(amountMsat) + overchargeMsat,
      descriptionHash: hashData(metadata),
      outcome,
    });
    requests.push({ invoice, comment });
    return context.json({
      pr: invoice.encodedInvoice,
      routes: [],
      successAction: successAction
        ? encodeSuccessAction(ledger, successAction, invoice.preimage)
        : null,
    });
  });

  return routes;
}
