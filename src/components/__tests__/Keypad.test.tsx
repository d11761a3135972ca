import { fireEvent, screen } from '@testing-library/react-native';

import { Keypad } from '../Keypad';
import { renderThemed } from './renderThemed';

function getKey(name: string) {
  return screen.getByRole('button', { name });
}

test('reports the pressed keys in order', async () => {
  const onKeyPress = jest.fn();
  await renderThemed(<Keypad decimalSeparator="." onKeyPress={onKeyPress} />);

  for (const name of ['4', 'Decimal point', '0', 'Backspace']) fireEvent.press(getKey(name));

  expect(onKeyPress.mock.calls.flat()).toEqual(['4', 'decimal', '0', 'backspace']);
});

test('shows the given decimal separator', async () => {
  await renderThemed(<Keypad decimalSeparator="," onKeyPress={jest.fn()} />);

  expect(getKey('Decimal point')).toHaveTextContent(',');
});

test('has no decimal key without a separator', async () => {
  await renderThemed(<Keypad onKeyPress={jest.fn()} />);

  expect(screen.queryByRole('button', { name: 'Decimal point' })).toBeNull();
});

test('reports a long press on backspace as clear', async () => {
  const onKeyPress = jest.fn();
  await renderThemed(<Keypad onKeyPress={onKeyPress} />);

  fireEvent(getKey('Backspace'), 'longPress');

  expect(onKeyPress.mock.calls).toEqual([['clear']]);
});

test('uses a new handler without re-rendering the keys', async () => {
  const latestHandler = jest.fn();
  await renderThemed(<Keypad onKeyPress={jest.fn()} />);
  const initialProps = getKey('1').props;

  await screen.rerenderAsync(<Keypad onKeyPress={latestHandler} />);
  fireEvent.press(getKey('1'));

  expect(getKey('1').props).toBe(initialProps);
  expect(latestHandler).toHaveBeenCalledWith('1');
});
