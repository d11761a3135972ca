import * as v from 'valibot';

import { LIGHTNING_ADDRESS_PATH } from '../../domain/payment-input/lnurlCode';
import { unwrapReply, type ApiClient } from '../api/apiClient';
import { hasApiErrorCode } from '../api/apiError';
import type { RecordDefinition } from '../storage/recordFormat';
import type { RecordStore } from '../storage/recordStore';

export interface LightningAddress {
  username: string;
  domain: string;
}

const ADDRESS_RECORD: RecordDefinition<LightningAddress> = {
  name: 'lightning-address',
  parse: v.parser(v.object({ username: v.string(), domain: v.string() })),
};

/** The wallet's own Lightning address. It never changes once claimed, so the stored copy is final. */
export class LightningAddressService {
  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
  ) {}

  /** Returns `null` if the wallet has claimed none. */
  async getAddress(): Promise<LightningAddress | null> {
    const storedAddress = await this.store.readCache(ADDRESS_RECORD);
    if (storedAddress) return storedAddress;
    try {
      return await this.cacheAddress(await unwrapReply(this.api.GET('/address')));
    } catch (error) {
      if (hasApiErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  async isUsernameAvailable(username: string): Promise<boolean> {
    const reply = await unwrapReply(
      this.api.GET('/address/check', { params: { query: { username } } }),
    );
    return reply.available;
  }

  async claimAddress(username: string, sparkAddress: string): Promise<LightningAddress> {
    return this.cacheAddress(
      await unwrapReply(this.api.POST('/address', { body: { username, sparkAddress } })),
    );
  }

  /** Makes no request: the backend must not learn when the user pays someone. */
  async isOwnUrl(url: string): Promise<boolean> {
    const address = await this.store.readCache(ADDRESS_RECORD);
    return (
      address !== undefined &&
      url === `https://${address.domain}${LIGHTNING_ADDRESS_PATH}${address.username}`
    );
  }

  private async cacheAddress(address: LightningAddress): Promise<LightningAddress> {
    await this.store.writeCache(ADDRESS_RECORD, address);
    return address;
  }
}
