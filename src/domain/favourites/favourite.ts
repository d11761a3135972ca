import * as v from 'valibot';

import type { Money } from '../money/money';
import { balanceKindSchema, bigintSchema } from '../money/moneySchemas';

export const MAX_FAVOURITE_NAME_LENGTH = 40;

export const favouriteSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_FAVOURITE_NAME_LENGTH)),
  /** A Lightning address, LNURL or Spark address, as `formatReusableTarget` writes it. */
  target: v.string(),
  /** In the unit of `balance`. Unset until the first payment. */
  lastAmountMinor: v.optional(bigintSchema),
  balance: balanceKindSchema,
  createdAt: v.string(),
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;

/** What the user can edit. */
export type FavouriteFields = Pick<Favourite, 'name' | 'target'>;

export function getLastAmount({ balance, lastAmountMinor }: Favourite): Money | undefined {
  return lastAmountMinor ? { kind: balance, amountMinor: lastAmountMinor } : undefined;
}

export function sortFavourites(favourites: Favourite[]): Favourite[] {
  return [...favourites].sort((first, second) => first.name.localeCompare(second.name));
}
