import type { FavouriteNames } from '../../domain/history/transactionTitle';

const NO_NAMES: FavouriteNames = new Map();

export function useFavouriteNames(): FavouriteNames {
  return NO_NAMES;
}
