interface LnurlRequestBase {
  /** The host that the user's code named. `callback` can be on another. */
  domain: string;
  callback: string;
  /** The service's limits, rounded inwards to whole sats. */
  minSats: bigint;
  maxSats: bigint;
  /** Free of control and bidirectional characters; can be empty. */
  description: string;
}

export interface LnurlPayRequest extends LnurlRequestBase {
  kind: 'pay';
  minSendableMsat: bigint;
  maxSendableMsat: bigint;
  /** The longest comment that the service takes; 0 if it takes none. */
  commentAllowed: number;
}

export interface LnurlWithdrawRequest extends LnurlRequestBase {
  kind: 'withdraw';
  /** The secret that authorizes the withdrawal. */
  k1: string;
}

export type LnurlRequest = LnurlPayRequest | LnurlWithdrawRequest;

export interface AesSuccessAction {
  tag: 'aes';
  description: string;
  /** Base64, as is `iv`. */
  ciphertext: string;
  iv: string;
}

/** What the service wants shown once the payment succeeds. Plain JSON, so that it can be stored. */
export type SuccessAction =
  | { tag: 'message'; message: string }
  | { tag: 'url'; description: string; url: string }
  | AesSuccessAction;

export type LnurlErrorCode =
  /** No complete reply arrived before the timeout. */
  | 'unreachable'
  /** The service refused, usually with a reason. */
  | 'service_error'
  | 'invalid_response'
  | 'insecure_url'
  | 'not_pay_request'
  | 'nothing_to_withdraw'
  | 'amount_out_of_range'
  | 'amount_mismatch'
  | 'expired_invoice'
  | 'wrong_network'
  | 'unsupported_success_action';
