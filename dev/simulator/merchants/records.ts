import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { InvoiceOutcome, InvoiceRecord } from '../ledger/records';

export type LnurlStage = 'lookup' | 'callback';

export interface LnurlServiceOptions {
  description?: string;
  /** The service's own error. The defaults are the callback and HTTP status 200. */
  error?: { reason: string; stage?: LnurlStage; httpStatus?: ContentfulStatusCode };
  delayMs?: number;
  isUnreachable?: boolean;
}

export type SuccessAction =
  | { tag: 'message'; message: string }
  | { tag: 'url'; description: string; url: string }
  | { tag: 'aes'; description: string; plaintext: string };

export interface LightningAddressOptions extends LnurlServiceOptions {
  minSendableMsat?: bigint;
  maxSendableMsat?: bigint;
  /** The maximum comment length. The default, 0, accepts no comment. */
  commentAllowed?: number;
  successAction?: SuccessAction;
  outcome?: InvoiceOutcome;
  /** Added to the amount of each invoice, to imitate a dishonest service. */
  overchargeMsat?: bigint;
}

export interface LightningAddressRecord {
  options: LightningAddressOptions;
  requests: { invoice: InvoiceRecord; comment?: string }[];
}

export interface VoucherOptions extends LnurlServiceOptions {
  maxSats: bigint;
  /** The default is `maxSats`. */
  minSats?: bigint;
}

export interface VoucherRecord {
  options: VoucherOptions;
  k1: string;
  withdrawnSats: bigint;
}
