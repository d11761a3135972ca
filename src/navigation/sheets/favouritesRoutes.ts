import { FavouriteEditorScreen } from '../../screens/favourites/FavouriteEditorScreen';
import { FavouritesScreen } from '../../screens/favourites/FavouritesScreen';
import type { SheetRoutes } from '../routes';

export type FavouritesParamList = {
  Favourites: undefined;
  FavouriteEditor: { favouriteId?: string; target?: string } | undefined;
};

export const favouritesRoutes: SheetRoutes<FavouritesParamList> = {
  Favourites: { getComponent: () => FavouritesScreen },
  FavouriteEditor: { getComponent: () => FavouriteEditorScreen },
};
