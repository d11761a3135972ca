import * as v from 'valibot';

import { bigintSchema } from '../money/moneySchemas';
import { removeInvisibleCharacters } from '../text/sanitizeText';
import type { AmountLimits } from './amountLimits';

const depositSourceSchema = v.object({
  token: v.picklist(['USDC', 'USDT']),
  chain: v.string(),
  chainName: v.string(),
});

/** A token on a network. Both tokens track the dollar, so their amounts are held in cents. */
export type DepositSource = v.InferOutput<typeof depositSourceSchema>;
export type DepositToken = DepositSource['token'];

export interface DepositRoute extends DepositSource {
  limits: AmountLimits;
}

export interface DepositOrder extends Pick<DepositSource, 'token' | 'chain'> {
  amountCents: bigint;
  refundAddress: string | undefined;
}

export const chainDepositSchema = v.object({
  ...depositSourceSchema.entries,
  id: v.string(),
  status: v.picklist(['awaiting', 'expired', 'detected', 'failed', 'credited']),
  address: v.string(),
  expectedCents: bigintSchema,
  minCents: bigintSchema,
  /** Unset until funds are seen. It can differ from `expectedCents`. */
  receivedCents: v.optional(bigintSchema),
  /** Until the deposit is credited, this and `feeCents` are estimates for `expectedCents`. */
  creditCents: bigintSchema,
  feeCents: bigintSchema,
  /** By the device's clock. */
  expiresAtMs: v.number(),
});

export type ChainDeposit = v.InferOutput<typeof chainDepositSchema>;

export type DepositStage = ChainDeposit['status'] | 'below_minimum';

/** The clock alone expires an address, so that a stale `status` never keeps it payable. */
export function getDepositStage(deposit: ChainDeposit, nowMs: number): DepositStage {
  const { status, expiresAtMs, receivedCents, minCents } = deposit;
  if (status === 'awaiting' && nowMs >= expiresAtMs) return 'expired';
  const isBelowMinimum = receivedCents !== undefined && receivedCents < minCents;
  return status === 'failed' && isBelowMinimum ? 'below_minimum' : status;
}

export function formatDepositSource({ token, chainName }: DepositSource): string {
  return `${token} on ${chainName}`;
}

export function listTokens(routes: DepositRoute[]): DepositToken[] {
  return [...new Set(routes.map(({ token }) => token))].sort();
}

/** Removes whitespace, invisible characters and a URI's scheme and parameters. Blank is unset. */
export function normalizeChainAddress(text: string): string | undefined {
  const compactText = removeInvisibleCharacters(text).replace(/\s/g, '');
  // An ERC-681 token request names the token's contract before its `/`, so it is left as it is.
  const uriMatch = /^[a-z]+:(\w+)(?:@\d+)?(?:\?.*)?$/i.exec(compactText);
  return uriMatch?.[1] ?? (compactText || undefined);
}
