import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { hasSameEncoding, type RecordDefinition } from './recordFormat';
import type { RecordStore } from './recordStore';

export interface TableDefinition<Row> {
  name: string;
  rowSchema: v.GenericSchema<unknown, Row>;
  /** Rows in one stored record. Small pages confine damage; large pages load faster. */
  pageSize: number;
}

/**
 * Rows held in memory and stored in numbered pages, so that a change rewrites one small record
 * however many rows there are. A damaged page is skipped and counted, and never overwritten.
 */
export class RecordTable<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();
  private readonly pages = new Map<number, Row[]>();
  private readonly pageIndexesById = new Map<string, number>();
  private readonly mutex = new Mutex();
  private isLoaded = false;
  private damagedPageIndexes: number[] = [];
  /** The page that takes new rows until it is full. */
  private lastPageIndex = 0;

  /** Changes only after the write has succeeded. */
  readonly rows: ReadonlyMap<string, Row> = this.rowsById;
  /** Increases with every change of `rows`. */
  revision = 0;

  constructor(
    private readonly store: RecordStore,
    private readonly definition: TableDefinition<Row>,
  ) {}

  get damagedPageCount(): number {
    return this.damagedPageIndexes.length;
  }

  get hasDamagedPages(): boolean {
    return this.damagedPageCount > 0;
  }

  /** Reads the stored rows, once. `rows` is empty until then. */
  load(): Promise<void> {
    return this.runLoaded(() => undefined);
  }

  listRows(): Row[] {
    return [...this.rowsById.values()];
  }

  /** Inserts or replaces `rows`. A row that is already stored as it is costs no write. */
  putRows(rows: Row[]): Promise<void> {
    return this.runLoaded(() => this.writeRows(rows));
  }

  /** Does nothing if the row has been removed. */
  updateRow(id: string, changes: Partial<Row>): Promise<void> {
    return this.runLoaded(async () => {
      const row = this.rowsById.get(id);
      if (row) await this.writeRows([{ ...row, ...changes }]);
    });
  }

  removeRow(id: string): Promise<void> {
    return this.runLoaded(async () => {
      for (const [pageIndex, page] of this.pages) {
        const otherRows = page.filter((row) => row.id !== id);
        if (otherRows.length < page.length) await this.writePage(pageIndex, otherRows);
      }
    });
  }

  removeAllRows(): Promise<void> {
    return this.runLoaded(async () => {
      for (const pageIndex of this.pages.keys()) await this.writePage(pageIndex, []);
    });
  }

  /** Only for a cache, whose owner then fetches the lost rows again. */
  async removeDamagedPages(): Promise<void> {
    for (const pageIndex of this.damagedPageIndexes) await this.writePage(pageIndex, []);
    this.damagedPageIndexes = [];
  }

  private runLoaded(operation: () => void | Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) await this.readPages();
      await operation();
    });
  }

  private async readPages(): Promise<void> {
    const storedPages = await this.store.readGroup(this.defineRecord(this.definition.name));
    for (const [suffix, page] of storedPages) {
      const pageIndex = Number(suffix);
      if (page.status === 'valid') this.setPage(pageIndex, page.value);
      else this.damagedPageIndexes.push(pageIndex);
      const firstWritableIndex = page.status === 'valid' ? pageIndex : pageIndex + 1;
      this.lastPageIndex = Math.max(this.lastPageIndex, firstWritableIndex);
    }
    this.isLoaded = true;
  }

  private async writeRows(rows: Row[]): Promise<void> {
    const changedPages = new Map<number, Row[]>();
    const getPage = (index: number): Row[] =>
      changedPages.get(index) ?? this.pages.get(index) ?? [];

    const distinctRows = new Map(rows.map((row) => [row.id, row])).values();
    for (const row of distinctRows) {
      if (hasSameEncoding(row, this.rowsById.get(row.id))) continue;
      if (getPage(this.lastPageIndex).length >= this.definition.pageSize) this.lastPageIndex += 1;
      const pageIndex = this.pageIndexesById.get(row.id) ?? this.lastPageIndex;
      changedPages.set(pageIndex, [...getPage(pageIndex).filter(({ id }) => id !== row.id), row]);
    }
    for (const [pageIndex, page] of changedPages) await this.writePage(pageIndex, page);
  }

  private async writePage(pageIndex: number, page: Row[]): Promise<void> {
    const record = this.defineRecord(`${this.definition.name}/${pageIndex}`);
    await (page.length > 0 ? this.store.write(record, page) : this.store.remove(record));
    this.setPage(pageIndex, page);
  }

  private setPage(pageIndex: number, page: Row[]): void {
    for (const { id } of this.pages.get(pageIndex) ?? []) {
      this.rowsById.delete(id);
      this.pageIndexesById.delete(id);
    }
    for (const row of page) {
      this.rowsById.set(row.id, row);
      this.pageIndexesById.set(row.id, pageIndex);
    }
    this.pages.set(pageIndex, page);
    this.revision += 1;
  }

  private defineRecord(name: string): RecordDefinition<Row[]> {
    return { name, parse: v.parser(v.array(this.definition.rowSchema)) };
  }
}
