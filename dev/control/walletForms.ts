import { parseDecimal } from '../../src/domain/money/decimal';
import { convertMinorToUnits } from '../../src/domain/money/networkUnits';
import { createDevFetch } from '../devFetch';
import type { DevOrigins } from '../devOrigins';
import { defineForm, DOLLARS, INTEGER } from './controlForm';

/** Throws the `message` of an API error, or the `reason` of an LNURL error at any status. */
async function readJson<Body>(response: Response): Promise<Body> {
  const body = (await response.json()) as { reason?: string; message?: string } | null;
  if (!response.ok || body?.reason) throw new Error(body?.reason ?? body?.message);
  return body as Body;
}

async function requestInvoice(address: string, sats: bigint, origins: DevOrigins): Promise<string> {
  if (sats === 0n) throw new Error('Enter the sats to send to this address.');
  const devFetch = createDevFetch(origins, fetch);
  const [username, domain] = address.split('@');
  const { callback } = await readJson<{ callback: string }>(
    await devFetch(`https://${domain}/.well-known/lnurlp/${username}`),
  );
  const callbackUrl = new URL(callback);
  callbackUrl.searchParams.set('amount', String(sats * 1_000n));
  return (await readJson<{ pr: string }>(await devFetch(callbackUrl.href))).pr;
}

export const fundsForm = defineForm({
  title: 'Add funds',
  submitLabel: 'Add',
  fields: {
    dollars: { label: 'Digital Cash ($)', defaultValue: '20', placeholder: '0', format: DOLLARS },
    sats: { label: 'Bitcoin (sats)', defaultValue: '50000', placeholder: '0', format: INTEGER },
  },
  submit: ({ dollars, sats }, { simulator, getWallet }) =>
    simulator.fundWallet({
      wallet: getWallet(),
      sats: BigInt(sats),
      usdbBaseUnits: convertMinorToUnits('cash', parseDecimal(dollars || '0', 2)),
    }),
});

export const payerForm = defineForm({
  title: 'Pay from another wallet',
  submitLabel: 'Pay',
  fields: {
    payee: { label: 'Invoice or Lightning address' },
    sats: { label: 'Sats', placeholder: "The invoice's amount", format: INTEGER },
  },
  async submit({ payee, sats }, { simulator, origins }) {
    const amountSats = BigInt(sats);
    const target = payee.trim().toLowerCase().replace('lightning:', '');
    const invoice = target.includes('@')
      ? await requestInvoice(target, amountSats, origins)
      : target;
    await simulator.payInvoice({ invoice, amountSats: amountSats || undefined });
    return `Paid ${(await simulator.getInvoice({ invoice })).paidSats} sats.`;
  },
});

export const depositForm = defineForm({
  title: 'Deposit from another chain',
  submitLabel: 'Send deposit',
  fields: {
    address: { label: 'Deposit address', placeholder: 'The newest open one' },
    amount: { label: 'Amount ($)', placeholder: 'As expected', format: DOLLARS },
    outcome: {
      label: 'Outcome',
      options: { credited: 'Credited', detected: 'Stays detected', failed: 'Fails' },
    },
  },
  async submit({ address, amount, outcome }, { origins }) {
    const openDeposits = await readJson<{ depositAddress: string }[]>(
      await fetch(`${origins.apiUrl}/dev/deposits`),
    );
    const depositAddress = address.replace(/\s/g, '') || openDeposits[0]?.depositAddress;
    if (!depositAddress) throw new Error('Start a top-up from another chain in the app first.');
    const response = await fetch(`${origins.apiUrl}/dev/deposit-events`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ depositAddress, amount: amount || undefined, outcome }),
    });
    await readJson(response);
    return `Sent to ${depositAddress}.`;
  },
});
