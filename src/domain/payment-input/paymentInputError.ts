import type { PaymentInputErrorCode } from './paymentInput';

/** Never holds the rejected text, which can be a recovery phrase. */
export class PaymentInputError extends Error {
  override readonly name = 'PaymentInputError';

  constructor(readonly code: PaymentInputErrorCode) {
    super(`Payment input was rejected with code=${code}`);
  }
}
