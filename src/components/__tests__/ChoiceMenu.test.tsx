import { fireEvent, screen } from '@testing-library/react-native';

import { ChoiceMenu } from '../ChoiceMenu';
import { renderThemed } from './renderThemed';

const OPTIONS = [
  { value: 'cash', label: 'Digital Cash' },
  { value: 'bitcoin', label: 'Bitcoin' },
];

async function renderMenu() {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderThemed(
    <ChoiceMenu visible title="From" options={OPTIONS} selectedValue="cash" {...handlers} />,
  );
  return handlers;
}

test('checks the selected option', async () => {
  await renderMenu();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Digital Cash');
});

test('reports the chosen value and closes', async () => {
  const { onSelect, onClose } = await renderMenu();

  fireEvent.press(screen.getByRole('radio', { name: 'Bitcoin' }));

  expect(onSelect).toHaveBeenCalledWith('bitcoin');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes without a selection on the system Back action', async () => {
  const { onSelect, onClose } = await renderMenu();

  fireEvent(screen.getByText('From'), 'requestClose');

  expect(onSelect).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
