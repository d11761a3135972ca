import { fireEvent, screen } from '@testing-library/react-native';

import { SwipeableRow } from '../SwipeableRow';
import { renderThemed } from './renderThemed';

async function renderRow() {
  const onAction = jest.fn();
  const actions = ['Edit', 'Delete'].map((label) => ({ label, onPress: () => onAction(label) }));
  await renderThemed(
    <SwipeableRow title="Mum" actions={actions} onPress={() => onAction('Open')} />,
  );
  return { onAction, row: screen.getByRole('button', { name: 'Mum' }) };
}

test('calls onPress for a press on the row', async () => {
  const { onAction, row } = await renderRow();

  fireEvent.press(row);

  expect(onAction.mock.calls).toEqual([['Open']]);
});

test('runs a swipe action from its button', async () => {
  const { onAction } = await renderRow();

  fireEvent.press(screen.getByRole('button', { name: 'Edit Mum' }));

  expect(onAction.mock.calls).toEqual([['Edit']]);
});

test('lists the swipe actions as accessibility actions', async () => {
  const { row } = await renderRow();

  expect(row).toHaveProp('accessibilityActions', [
    { name: 'Edit', label: 'Edit' },
    { name: 'Delete', label: 'Delete' },
  ]);
});

test('runs a swipe action from its accessibility action', async () => {
  const { onAction, row } = await renderRow();

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Delete' } });

  expect(onAction.mock.calls).toEqual([['Delete']]);
});
