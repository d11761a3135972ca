import type { AmountLimits } from './amountLimits';

export type DepositToken = 'USDC' | 'USDT';

/** A token on a network. Both tokens track the dollar, so their amounts are held in cents. */
export interface DepositSource {
  token: DepositToken;
  chain: string;
  chainName: string;
}

export interface DepositRoute extends DepositSource {
  limits: AmountLimits;
}

export interface DepositOrder extends Pick<DepositSource, 'token' | 'chain'> {
  amountCents: bigint;
  refundAddress: string | undefined;
}

export interface ChainDeposit extends DepositSource {
  id: string;
  status: 'awaiting' | 'expired' | 'detected' | 'failed' | 'credited';
  address: string;
  expectedCents: bigint;
  minCents: bigint;
  /** Unset until funds are seen. It can differ from `expectedCents`. */
  receivedCents: bigint | undefined;
  /** Until the deposit is credited, this and `feeCents` are estimates for `expectedCents`. */
  creditCents: bigint;
  feeCents: bigint;
  expiresAtMs: number;
}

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
  const compactText = text.replace(/[\s\u200B-\u200F\u202A-\u202E\u2060]/g, '');
  // An ERC-681 token request names the token's contract before its `/`, so it is left as it is.
  const uriMatch = /^[a-z]+:(\w+)(?:@\d+)?(?:\?.*)?$/i.exec(compactText);
  return uriMatch?.[1] ?? (compactText || undefined);
}
