import * as v from 'valibot';

import type { PriceTick } from '../../domain/money/money';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import type { RecordDefinition } from '../storage/recordFormat';
import type { RecordStore } from '../storage/recordStore';

const priceTickSchema = v.object({
  pair: v.string(),
  price: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/), v.regex(/[1-9]/)),
  fetchedAt: v.string(),
});

function definePriceRecord(currency: string): RecordDefinition<PriceTick> {
  return { name: `prices/${currency}`, parse: v.parser(priceTickSchema) };
}

/** The price of bitcoin from the backend. The last one is stored, for when the backend is down. */
export class PriceService {
  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
  ) {}

  async fetchPrice(currency: string): Promise<PriceTick> {
    const path = { currency: currency.toLowerCase() };
    const tick = v.parse(
      priceTickSchema,
      await unwrapReply(this.api.GET('/price/btc{currency}', { params: { path } })),
    );
    await this.store.writeCache(definePriceRecord(currency), tick);
    return tick;
  }

  async readStoredPrice(currency: string): Promise<PriceTick | null> {
    return (await this.store.readCache(definePriceRecord(currency))) ?? null;
  }

  async fetchCurrencies(): Promise<string[]> {
    return (await unwrapReply(this.api.GET('/price/currencies'))).currencies;
  }
}
