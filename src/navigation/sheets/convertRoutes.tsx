import type { SheetRoutes } from '../routes';

export type ConvertParamList = Record<never, never>;

export const convertRoutes: SheetRoutes<ConvertParamList> = {};
