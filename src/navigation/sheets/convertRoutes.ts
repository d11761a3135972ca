import type { BalanceKind } from '../../domain/money/money';
import { ConvertScreen } from '../../screens/convert/ConvertScreen';
import type { SheetRoutes } from '../routes';

export type ConvertParamList = {
  Convert: { from: BalanceKind };
};

export const convertRoutes: SheetRoutes<ConvertParamList> = {
  Convert: { getComponent: () => ConvertScreen },
};
