import { bech32, utf8 } from '@scure/base';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { dropConnection } from '../runtime';
import type { SimulatorEnv } from '../runtime';
import type { LnurlServiceOptions, LnurlStage } from './records';

export function encodeLnurl(url: string): string {
  return bech32.encode('lnurl', bech32.toWords(utf8.decode(url)), false);
}

export function rejectRequest(
  context: Context<SimulatorEnv>,
  reason: string,
  httpStatus: ContentfulStatusCode = 200,
): Response {
  return context.json({ status: 'ERROR', reason }, httpStatus);
}

/** Applies the service's delay, and returns its configured failure for `stage`, if any. */
export async function simulateServiceFailure(
  context: Context<SimulatorEnv>,
  { delayMs, isUnreachable, error }: LnurlServiceOptions,
  stage: LnurlStage,
): Promise<Response | undefined> {
  if (delayMs) await context.env.sleep(delayMs);
  if (isUnreachable) return dropConnection();
  if (!error || (error.stage ?? 'callback') !== stage) return undefined;
  return rejectRequest(context, error.reason, error.httpStatus);
}
