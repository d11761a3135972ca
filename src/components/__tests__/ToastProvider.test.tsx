import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { advanceTime } from '../../../test-support/advanceTime';
import { installFakeClock } from '../../../test-support/fakeClock';
import { Button } from '../Button';
import { SheetFrame } from '../SheetFrame';
import { useToast } from '../ToastProvider';
import { renderThemed } from './renderThemed';

function ToastExample({ hasSheet = false }) {
  const { showToast } = useToast();
  return (
    <>
      <Button label="Copy" onPress={() => showToast('Copied')} />
      <Button label="Save" onPress={() => showToast('Saved')} />
      <View testID="sheet">{hasSheet && <SheetFrame>{null}</SheetFrame>}</View>
    </>
  );
}

installFakeClock();

test('announces the message', async () => {
  await renderThemed(<ToastExample />);

  await fireEventAsync.press(screen.getByText('Copy'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Copied');
});

test('removes the toast after its timeout and exit animation', async () => {
  await renderThemed(<ToastExample />);
  await fireEventAsync.press(screen.getByText('Copy'));

  await advanceTime(3500);
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await advanceTime(200);

  expect(screen.queryByText('Copied')).toBeNull();
});

test('replaces the current toast and restarts the timeout', async () => {
  await renderThemed(<ToastExample />);
  await fireEventAsync.press(screen.getByText('Copy'));
  await advanceTime(3500);

  await fireEventAsync.press(screen.getByText('Save'));
  await advanceTime(3000);

  expect(screen.queryByText('Copied')).toBeNull();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('shows the toast only inside an open sheet', async () => {
  await renderThemed(<ToastExample hasSheet />);

  await fireEventAsync.press(screen.getByText('Copy'));

  expect(screen.getAllByText('Copied')).toHaveLength(1);
  expect(within(screen.getByTestId('sheet')).getByText('Copied')).toBeOnTheScreen();
});

test('keeps the toast when its sheet closes', async () => {
  await renderThemed(<ToastExample hasSheet />);
  await fireEventAsync.press(screen.getByText('Copy'));

  await screen.rerenderAsync(<ToastExample />);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
