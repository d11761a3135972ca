import * as v from 'valibot';

import type { PriceTick } from '../../domain/money/money';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import { unwrapTimedReply } from '../api/timedReply';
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

  /** `fetchedAt` is by the device's clock, so that the price's age is right if that clock is wrong. */
  async fetchPrice(currency: string): Promise<PriceTick> {
    const path = { currency: currency.toLowerCase() };
    const { data, convertToDeviceTimeMs } = await unwrapTimedReply(
      this.api.GET('/price/btc{currency}', { params: { path } }),
    );
    const fetchedAt = new Date(convertToDeviceTimeMs(data.fetchedAt)).toISOString();
    const tick = v.parse(priceTickSchema, { ...data, fetchedAt });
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
