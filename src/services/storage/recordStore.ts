import type { KeyValueStore } from './keyValueStore';
import {
  decodeRecord,
  encodeRecord,
  type RecordDefinition,
  type StoredRecord,
} from './recordFormat';

/** Touches and renders run between batches, so a long history never freezes the screen. */
const READ_BATCH_SIZE = 5;

/** Versioned, validated records under one namespace: `device`, or `wallet:<id>`. */
export class RecordStore {
  private isClosed = false;
  private readonly pendingWrites = new Set<Promise<void>>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly namespace: string,
  ) {}

  async read<Value>({ name, parse }: RecordDefinition<Value>): Promise<StoredRecord<Value>> {
    return decodeRecord(await this.keyValueStore.getItem(this.buildKey(name)), parse);
  }

  /** Reads a record that can be rebuilt, so that a damaged or unreadable one counts as missing. */
  async readCache<Value>(definition: RecordDefinition<Value>): Promise<Value | undefined> {
    const record = await this.read(definition).catch(() => undefined);
    return record?.status === 'valid' ? record.value : undefined;
  }

  /** Reads every record named `<name>/<suffix>`, by suffix. */
  async readGroup<Value>({
    name,
    parse,
  }: RecordDefinition<Value>): Promise<Map<string, StoredRecord<Value>>> {
    const prefix = this.buildKey(`${name}/`);
    const keys = (await this.keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    const records = new Map<string, StoredRecord<Value>>();
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const entries = await this.keyValueStore.multiGet(keys.slice(index, index + READ_BATCH_SIZE));
      for (const [key, text] of entries) {
        records.set(key.slice(prefix.length), decodeRecord(text, parse));
      }
    }
    return records;
  }

  write<Value>({ name }: RecordDefinition<Value>, value: Value): Promise<void> {
    return this.trackWrite(() =>
      this.keyValueStore.setItem(this.buildKey(name), encodeRecord(value)),
    );
  }

  /** Writes a record that can be rebuilt, so that a failed write is no error. */
  async writeCache<Value>(definition: RecordDefinition<Value>, value: Value): Promise<void> {
    await Promise.allSettled([this.write(definition, value)]);
  }

  remove({ name }: RecordDefinition<unknown>): Promise<void> {
    return this.trackWrite(() => this.keyValueStore.multiRemove([this.buildKey(name)]));
  }

  /** Refuses later writes, so that a late reply cannot bring back a deleted wallet's records. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled(this.pendingWrites);
  }

  private async trackWrite(startWrite: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new Error(`RecordStore namespace=${this.namespace} is closed`);
    const write = startWrite();
    this.pendingWrites.add(write);
    try {
      await write;
    } finally {
      this.pendingWrites.delete(write);
    }
  }

  private buildKey(name: string): string {
    return `${this.namespace}/${name}`;
  }
}

export async function removeAllRecords(keyValueStore: KeyValueStore): Promise<void> {
  await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
}
