import type { SheetRoutes } from '../routes';

export type FavouritesParamList = Record<never, never>;

export const favouritesRoutes: SheetRoutes<FavouritesParamList> = {};
