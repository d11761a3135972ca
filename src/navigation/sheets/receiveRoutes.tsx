import type { SheetRoutes } from '../routes';

export type ReceiveParamList = Record<never, never>;

export const receiveRoutes: SheetRoutes<ReceiveParamList> = {};
