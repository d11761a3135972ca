import type { Favourite, FavouriteFields } from '../src/domain/favourites/favourite';
import { FavouriteService } from '../src/services/favourites/favouriteService';
import { RecordStore } from '../src/services/storage/recordStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import type { TestWallet } from './testWallet';

export type TestFavourite = FavouriteFields & Partial<Favourite>;

/** Writes `favourites` to the storage of `wallet`, before the app starts. */
export async function storeFavourites(wallet: TestWallet, favourites: TestFavourite[]) {
  const keyValueStore = createMemoryKeyValueStore(wallet.storage.records);
  const service = new FavouriteService(
    new RecordStore(keyValueStore, `wallet:${wallet.keys.walletId}`),
  );
  for (const favourite of favourites) {
    await service.restoreFavourite({
      id: favourite.target,
      balance: 'cash',
      createdAt: new Date().toISOString(),
      ...favourite,
    });
  }
}
