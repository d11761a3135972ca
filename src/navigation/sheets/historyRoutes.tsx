import type { SheetRoutes } from '../routes';

export type HistoryParamList = Record<never, never>;

export const historyRoutes: SheetRoutes<HistoryParamList> = {};
