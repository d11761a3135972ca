import { useMemo } from 'react';

import type { FavouriteNames } from '../../domain/history/transactionTitle';
import { useFavourites } from '../../hooks/useFavourites';

export function useFavouriteNames(): FavouriteNames {
  const favourites = useFavourites().data;
  return useMemo(
    () => new Map(favourites?.map(({ target, name }) => [target, name])),
    [favourites],
  );
}
