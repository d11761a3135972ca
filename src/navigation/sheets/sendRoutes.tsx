import { QuickPayScreen } from '../../screens/send/QuickPayScreen';
import type { SheetRoutes } from '../routes';

export type SendParamList = {
  QuickPay: undefined;
};

export const sendRoutes: SheetRoutes<SendParamList> = {
  QuickPay: { getComponent: () => QuickPayScreen },
};
