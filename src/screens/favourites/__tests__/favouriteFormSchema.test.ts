import { buildInvoice } from '../../../../test-support/buildInvoice';
import type { Favourite } from '../../../domain/favourites/favourite';
import { buildFavouriteFormSchema } from '../favouriteFormSchema';

const SAVED: Favourite = {
  id: '1',
  name: 'Dad ${path}',
  target: 'dad@example.com',
  balance: 'cash',
  createdAt: '',
};
const schema = buildFavouriteFormSchema('regtest', [SAVED]);

test('normalizes the name and the target', () => {
  const fields = schema.validateSync({
    name: ' Mum\u202e\n',
    target: 'LIGHTNING:Mum@Example.com ',
  });

  expect(fields).toEqual({ name: 'Mum', target: 'mum@example.com' });
});

test.each([
  ['a blank name', { name: '  ' }, 'Enter a name.'],
  ['a name of 41 characters', { name: 'x'.repeat(41) }, 'Use 40 characters or fewer.'],
  ['a blank target', { target: ' ' }, 'Enter a Lightning address'],
  ['text that is no address', { target: 'mum' }, 'like name@example.com'],
  ['an invoice', { target: buildInvoice() }, 'An invoice can be paid only once.'],
  ['a saved target', { target: 'Dad@example.com' }, 'already saved this as Dad ${path}.'],
])('rejects %s', (_name, fields, expectedMessage) => {
  expect(() => schema.validateSync({ name: 'Mum', target: 'mum@example.com', ...fields })).toThrow(
    expectedMessage,
  );
});
