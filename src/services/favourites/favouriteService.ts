import { v4 as generateUuid } from 'uuid';

import {
  favouriteSchema,
  sortFavourites,
  type Favourite,
  type FavouriteFields,
} from '../../domain/favourites/favourite';
import { suggestFavouriteName } from '../../domain/favourites/favouriteTarget';
import type { Money } from '../../domain/money/money';
import type { RecordStore } from '../storage/recordStore';
import { RecordTable } from '../storage/recordTable';

export interface FavouriteList {
  /** Sorted by name. */
  favourites: Favourite[];
  damagedRecordCount: number;
}

function createFavourite(id: string, fields: FavouriteFields): Favourite {
  return { id, ...fields, balance: 'cash', createdAt: new Date().toISOString() };
}

/** Stores each Favourite in its own record, so that damage to one leaves the others readable. */
export class FavouriteService {
  private readonly table: RecordTable<Favourite>;

  constructor(store: RecordStore) {
    this.table = new RecordTable(store, {
      name: 'favourites',
      rowSchema: favouriteSchema,
      pageSize: 1,
    });
  }

  async listFavourites(): Promise<FavouriteList> {
    await this.table.load();
    return {
      favourites: sortFavourites(this.table.listRows()),
      damagedRecordCount: this.table.damagedPageCount,
    };
  }

  /** Adds the Favourite of `id`, or changes `fields` if it exists. */
  async saveFavourite(id: string, fields: FavouriteFields): Promise<void> {
    await this.table.load();
    const favourite = this.table.rows.get(id) ?? createFavourite(id, fields);
    await this.table.putRows([{ ...favourite, ...fields }]);
  }

  removeFavourite(id: string): Promise<void> {
    return this.table.removeRow(id);
  }

  restoreFavourite(favourite: Favourite): Promise<void> {
    return this.table.putRows([favourite]);
  }

  /** Stores `amount` on the Favourite that pays `target`, and adds one if there is none. */
  async recordPayment(target: string, amount: Money): Promise<void> {
    await this.table.load();
    const favourite =
      this.table.listRows().find((row) => row.target === target) ??
      createFavourite(generateUuid(), { name: suggestFavouriteName(target), target });
    await this.table.putRows([
      { ...favourite, balance: amount.kind, lastAmountMinor: amount.amountMinor },
    ]);
  }
}
