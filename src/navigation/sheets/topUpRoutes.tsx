import type { SheetRoutes } from '../routes';

export type TopUpParamList = Record<never, never>;

export const topUpRoutes: SheetRoutes<TopUpParamList> = {};
