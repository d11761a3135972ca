import { ConfirmScreen } from '../../screens/send/ConfirmScreen';
import { QuickPayScreen } from '../../screens/send/QuickPayScreen';
import { TapToPayScreen } from '../../screens/send/TapToPayScreen';
import type { SheetRoutes } from '../routes';

export type SendParamList = {
  QuickPay: undefined;
  TapToPay: undefined;
  Confirm: { text: string; favouriteId?: string };
};

export const sendRoutes: SheetRoutes<SendParamList> = {
  QuickPay: { getComponent: () => QuickPayScreen },
  TapToPay: { getComponent: () => TapToPayScreen },
  Confirm: { getComponent: () => ConfirmScreen },
};
