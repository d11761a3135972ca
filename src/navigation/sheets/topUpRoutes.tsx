import { CardStatusScreen } from '../../screens/top-up/card/CardStatusScreen';
import { DepositStatusScreen } from '../../screens/top-up/chain/DepositStatusScreen';
import { TopUpScreen } from '../../screens/top-up/TopUpScreen';
import type { SheetRoutes } from '../routes';

export type TopUpParamList = {
  TopUp: undefined;
  CardStatus: { id: string };
  DepositStatus: { id: string };
};

export const topUpRoutes: SheetRoutes<TopUpParamList> = {
  TopUp: { getComponent: () => TopUpScreen },
  CardStatus: { getComponent: () => CardStatusScreen },
  DepositStatus: { getComponent: () => DepositStatusScreen },
};
