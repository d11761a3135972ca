import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { FittedAmount } from '../FittedAmount';
import { renderThemed } from './renderThemed';

/** From the font's `hmtx` table. */
const ADVANCE_WIDTH_EM = 0.612;

function setContainerWidth(width: number) {
  fireEvent(screen.getByTestId('amount'), 'layout', { nativeEvent: { layout: { width } } });
}

function getRenderedWidth(text: string) {
  const { fontSize, letterSpacing } = StyleSheet.flatten(
    screen.getByText(text, { exact: false }).props.style,
  );
  return text.length * (fontSize * ADVANCE_WIDTH_EM + letterSpacing);
}

test('keeps the full size of an amount that fits', async () => {
  await renderThemed(<FittedAmount testID="amount" value="$5.00" />);

  setContainerWidth(350);

  expect(screen.getByText('$5.00')).toHaveStyle({ fontSize: 44 });
});

test('shrinks a long amount and its unit to the container at the maximum font scale', async () => {
  await renderThemed(<FittedAmount testID="amount" value="2,100,000,000" unit="sats" />, {
    fontScale: 1.2,
  });

  setContainerWidth(212);

  const totalWidth = getRenderedWidth('2,100,000,000') + getRenderedWidth(' sats');
  expect(totalWidth).toBeLessThanOrEqual(212);
  expect(totalWidth).toBeGreaterThan(200);
});

test('returns to the full size when the amount gets shorter', async () => {
  await renderThemed(<FittedAmount testID="amount" value="$1,234,567.89" />);
  setContainerWidth(212);

  await screen.rerenderAsync(<FittedAmount testID="amount" value="$1" />);

  expect(screen.getByText('$1')).toHaveStyle({ fontSize: 44 });
});

test('omits a masked value from the rendered tree', async () => {
  await renderThemed(<FittedAmount value="$248.60" masked />);

  expect(screen.getByLabelText('Amount hidden')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('248.60');
});

test('shows a placeholder for an unknown value', async () => {
  await renderThemed(<FittedAmount value={undefined} unit="sats" />);

  expect(screen.getByRole('progressbar', { name: 'Loading amount' })).toBeOnTheScreen();
  expect(screen.queryByText(/sats/)).toBeNull();
});
