import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';
import { renderThemed } from './renderThemed';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await renderThemed(<Button label="Pay" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{ busy: true }, { disabled: true }])('ignores presses when %j', async (stateProps) => {
  const onPress = jest.fn();
  await renderThemed(<Button label="Pay" onPress={onPress} {...stateProps} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('reports the busy state under the same accessible name', async () => {
  await renderThemed(<Button label="Pay" onPress={jest.fn()} busy />);

  expect(screen.getByRole('button', { name: 'Pay' })).toBeBusy();
});

test('keeps the invisible label in the layout while busy, so that the height is unchanged', async () => {
  await renderThemed(<Button label="Pay" onPress={jest.fn()} busy />);

  expect(screen.getByText('Pay')).not.toBeVisible();
});
