import * as v from 'valibot';

import { createMemoryKeyValueStore } from '../../../../test-support/memoryKeyValueStore';
import { bigintSchema } from '../../../domain/money/moneySchemas';
import { RecordStore } from '../recordStore';
import { RecordTable } from '../recordTable';

const DEFINITION = {
  name: 'rows',
  rowSchema: v.object({ id: v.string(), amount: bigintSchema }),
  pageSize: 2,
};
const ROWS = ['a', 'b', 'c'].map((id) => ({ id, amount: 2n ** 64n }));

async function openTable(items = new Map<string, string>()) {
  const keyValueStore = createMemoryKeyValueStore(items);
  const table = new RecordTable(new RecordStore(keyValueStore, 'test'), DEFINITION);
  await table.load();
  return { table, items, setItem: jest.spyOn(keyValueStore, 'setItem') };
}

async function storeRows() {
  const { table, items } = await openTable();
  await table.putRows(ROWS);
  return items;
}

test('reads back what it stored', async () => {
  const { table } = await openTable(await storeRows());

  expect(table.listRows()).toEqual(ROWS);
});

test('reads back more pages than one batch holds', async () => {
  const rows = Array.from({ length: 25 }, (_, index) => ({ id: String(index), amount: 1n }));
  const { table, items } = await openTable();
  await table.putRows(rows);

  expect((await openTable(items)).table.listRows()).toEqual(rows);
});

test('rewrites only the page of a changed row', async () => {
  const { table, setItem } = await openTable(await storeRows());

  await table.putRows([ROWS[0], { id: 'c', amount: 1n }]);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['test/rows/1']);
});

test('keeps the old row when a write fails', async () => {
  const { table, setItem } = await openTable(await storeRows());
  setItem.mockRejectedValue(new Error('disk full'));

  await expect(table.updateRow('a', { amount: 1n })).rejects.toThrow('disk full');

  expect(table.listRows()).toEqual(ROWS);
});

test('does not bring a removed row back by updating it', async () => {
  const { table, items } = await openTable(await storeRows());

  await Promise.all([table.removeRow('c'), table.updateRow('c', { amount: 1n })]);

  expect([...items.keys()]).toEqual(['test/rows/0']);
});

test.each([
  ['invalid JSON', '{"version":1,"da'],
  ['an invalid row', '{"version":1,"data":[{"id":"c","amount":""}]}'],
  ['a later format version', '{"version":2,"data":[]}'],
])('skips a page with %s and writes around it', async (_title, damagedText) => {
  const { table, items } = await openTable((await storeRows()).set('test/rows/1', damagedText));

  await table.putRows([{ id: 'd', amount: 1n }]);

  expect(table.hasDamagedPages).toBe(true);
  expect([...table.rows.keys()]).toEqual(['a', 'b', 'd']);
  expect(items.get('test/rows/1')).toBe(damagedText);
});
