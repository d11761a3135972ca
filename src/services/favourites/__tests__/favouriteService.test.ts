import { createMemoryKeyValueStore } from '../../../../test-support/memoryKeyValueStore';
import { getLastAmount } from '../../../domain/favourites/favourite';
import { RecordStore } from '../../storage/recordStore';
import { FavouriteService } from '../favouriteService';

const MUM = { name: 'Mum', target: 'mum@example.com' };
const AMOUNT = { kind: 'bitcoin', amountMinor: 2_100n } as const;

function createService(records = new Map<string, string>()) {
  return new FavouriteService(new RecordStore(createMemoryKeyValueStore(records), 'wallet:1'));
}

test('lists by name, whatever the case', async () => {
  const service = createService();
  for (const name of ['rent', 'Zoe', 'Cafe']) {
    await service.saveFavourite(name, { name, target: `${name}@example.com` });
  }

  const { favourites } = await service.listFavourites();

  expect(favourites.map(({ name }) => name)).toEqual(['Cafe', 'rent', 'Zoe']);
});

test('a payment stores its amount and balance on the existing Favourite', async () => {
  const records = new Map<string, string>();
  await createService(records).saveFavourite('mum', MUM);

  await createService(records).recordPayment(MUM.target, AMOUNT);

  const { favourites } = await createService(records).listFavourites();
  expect(favourites).toMatchObject([MUM]);
  expect(favourites.map(getLastAmount)).toEqual([AMOUNT]);
});

test('a damaged record is reported and never overwritten', async () => {
  const records = new Map([['wallet:1/favourites/0', '{"version":1,"data":[{"na']]);
  const service = createService(records);

  await service.saveFavourite('mum', MUM);

  expect(await service.listFavourites()).toMatchObject({
    favourites: [MUM],
    damagedRecordCount: 1,
  });
  expect(records.get('wallet:1/favourites/0')).toBe('{"version":1,"data":[{"na');
});

test('reads a record of format version 1', async () => {
  const row = {
    id: '1',
    ...MUM,
    balance: 'cash',
    lastAmountMinor: '2500',
    createdAt: '2027-01-09T12:00:00.000Z',
  };
  const records = new Map([['wallet:1/favourites/0', JSON.stringify({ version: 1, data: [row] })]]);

  const { favourites } = await createService(records).listFavourites();

  expect(favourites).toEqual([{ ...row, lastAmountMinor: 2_500n }]);
});
