import type { DepositSource } from '../../domain/top-up/chainDeposit';
import { CardAmountScreen } from '../../screens/top-up/card/CardAmountScreen';
import { CardStatusScreen } from '../../screens/top-up/card/CardStatusScreen';
import { DepositAmountScreen } from '../../screens/top-up/chain/DepositAmountScreen';
import { DepositSourceScreen } from '../../screens/top-up/chain/DepositSourceScreen';
import { DepositStatusScreen } from '../../screens/top-up/chain/DepositStatusScreen';
import { RefundAddressScreen } from '../../screens/top-up/chain/RefundAddressScreen';
import { TopUpScreen } from '../../screens/top-up/TopUpScreen';
import type { SheetRoutes } from '../routes';

type DepositDraft = { source: DepositSource; refundAddress?: string };

export type TopUpParamList = {
  TopUp: undefined;
  CardAmount: undefined;
  /** With `checkoutUrl`, it opens on the provider's page. */
  CardStatus: { id: string; checkoutUrl?: string };
  DepositSource: undefined;
  DepositAmount: DepositDraft;
  RefundAddress: DepositDraft;
  DepositStatus: { id: string };
};

export const topUpRoutes: SheetRoutes<TopUpParamList> = {
  TopUp: { getComponent: () => TopUpScreen },
  CardAmount: { getComponent: () => CardAmountScreen },
  CardStatus: { getComponent: () => CardStatusScreen },
  DepositSource: { getComponent: () => DepositSourceScreen },
  DepositAmount: { getComponent: () => DepositAmountScreen },
  RefundAddress: { getComponent: () => RefundAddressScreen },
  DepositStatus: { getComponent: () => DepositStatusScreen },
};
