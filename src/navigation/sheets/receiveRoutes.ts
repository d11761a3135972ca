import { ClaimAddressScreen } from '../../screens/receive/ClaimAddressScreen';
import { InvoiceScreen } from '../../screens/receive/InvoiceScreen';
import { ReceiveScreen } from '../../screens/receive/ReceiveScreen';
import { RequestAmountScreen } from '../../screens/receive/RequestAmountScreen';
import type { SheetRoutes } from '../routes';

export type ReceiveParamList = {
  Receive: undefined;
  ClaimAddress: undefined;
  RequestAmount: undefined;
  /** `amountSats` is a decimal string, because route params must be serializable. */
  Invoice: { amountSats: string; note?: string };
};

export const receiveRoutes: SheetRoutes<ReceiveParamList> = {
  Receive: { getComponent: () => ReceiveScreen },
  ClaimAddress: { getComponent: () => ClaimAddressScreen },
  RequestAmount: { getComponent: () => RequestAmountScreen },
  Invoice: { getComponent: () => InvoiceScreen },
};
