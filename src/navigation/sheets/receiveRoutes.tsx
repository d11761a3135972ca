import { ReceiveScreen } from '../../screens/receive/ReceiveScreen';
import type { SheetRoutes } from '../routes';

export type ReceiveParamList = {
  Receive: undefined;
};

export const receiveRoutes: SheetRoutes<ReceiveParamList> = {
  Receive: { getComponent: () => ReceiveScreen },
};
