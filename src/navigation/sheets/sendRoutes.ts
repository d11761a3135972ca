import type { BalanceKind } from '../../domain/money/money';
import type { PaymentInputErrorCode } from '../../domain/payment-input/paymentInput';
import { ConfirmScreen } from '../../screens/send/ConfirmScreen';
import { InvalidLinkScreen } from '../../screens/send/InvalidLinkScreen';
import { PaymentResultScreen } from '../../screens/send/PaymentResultScreen';
import { QuickPayScreen } from '../../screens/send/QuickPayScreen';
import { TapToPayScreen } from '../../screens/send/TapToPayScreen';
import type { SheetRoutes } from '../routes';

/** Route params must be serializable, so `amountMinor` is a string. */
export interface FailedPaymentParams {
  amount: { kind: BalanceKind; amountMinor: string };
  balance: BalanceKind;
  comment?: string;
}

interface ConfirmParams {
  /** A canonical payment input. Raw text can be a recovery phrase, so it is never a param. */
  text: string;
  /** Prefills the last amount and balance of this Favourite. */
  favouriteId?: string;
  /** Prefills the choices of the payment that is being tried again. */
  failedPayment?: FailedPaymentParams;
}

export type SendParamList = {
  QuickPay: undefined;
  TapToPay: undefined;
  Confirm: ConfirmParams;
  PaymentResult: { id: string; payeeLabel: string; retryParams: ConfirmParams };
  InvalidLink: { errorCode: PaymentInputErrorCode };
};

export const sendRoutes: SheetRoutes<SendParamList> = {
  QuickPay: { getComponent: () => QuickPayScreen },
  TapToPay: { getComponent: () => TapToPayScreen },
  Confirm: { getComponent: () => ConfirmScreen },
  PaymentResult: { getComponent: () => PaymentResultScreen, options: { animation: 'fade' } },
  InvalidLink: { getComponent: () => InvalidLinkScreen },
};
