import * as v from 'valibot';

import { bigintSchema } from '../../domain/money/moneySchemas';
import type { BitcoinUnit } from '../../domain/money/units';
import { createObservableStore } from '../observableStore';
import type { KeyValueStore } from '../storage/keyValueStore';
import type { RecordDefinition } from '../storage/recordFormat';
import { RecordStore } from '../storage/recordStore';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  bitcoinUnit: BitcoinUnit;
  /** ISO 4217. */
  estimateCurrency: string;
  isBalanceHidden: boolean;
  /** Payments above this amount need the passkey. Null means that none does. */
  paymentAuthThresholdCents: bigint | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  bitcoinUnit: 'sats',
  estimateCurrency: 'USD',
  isBalanceHidden: false,
  paymentAuthThresholdCents: 10_000n,
};

const preferencesSchema = v.object({
  appearance: v.picklist(['system', 'light', 'dark']),
  bitcoinUnit: v.picklist(['sats', 'btc']),
  estimateCurrency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
  isBalanceHidden: v.boolean(),
  paymentAuthThresholdCents: v.nullable(bigintSchema),
});

const PREFERENCES_RECORD: RecordDefinition<Preferences> = {
  name: 'preferences',
  parse: v.parser(preferencesSchema),
};

export class PreferencesStore {
  private readonly preferences = createObservableStore(DEFAULT_PREFERENCES);
  private readonly records: RecordStore;

  readonly getValue = this.preferences.getValue;
  readonly subscribe = this.preferences.subscribe;

  constructor(keyValueStore: KeyValueStore) {
    this.records = new RecordStore(keyValueStore, 'device');
  }

  /** Unreadable preferences give the defaults, so that they never keep the wallet from opening. */
  async load(): Promise<void> {
    const stored = await this.records.readCache(PREFERENCES_RECORD);
    this.preferences.setValue(stored ?? DEFAULT_PREFERENCES);
  }

  /** Applies `changes` at once. If they cannot be stored, undoes them and rejects. */
  async update(changes: Partial<Preferences>): Promise<void> {
    const previous = this.getValue();
    const updated = { ...previous, ...changes };
    this.preferences.setValue(updated);
    try {
      await this.records.write(PREFERENCES_RECORD, updated);
    } catch (error) {
      if (this.getValue() === updated) this.preferences.setValue(previous);
      throw error;
    }
  }
}
