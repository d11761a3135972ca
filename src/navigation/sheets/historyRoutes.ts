import { TransactionDetailsScreen } from '../../screens/history/TransactionDetailsScreen';
import type { SheetRoutes } from '../routes';

export type HistoryParamList = {
  TransactionDetails: { id: string };
};

export const historyRoutes: SheetRoutes<HistoryParamList> = {
  TransactionDetails: { getComponent: () => TransactionDetailsScreen },
};
