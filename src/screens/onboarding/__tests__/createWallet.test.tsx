import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../test-support/renderApp';

async function createWallet(): Promise<string[]> {
  fireEvent.press(await screen.findByText('Create wallet'));
  return (await screen.findAllByTestId('phrase-word')).map((word) => word.props.children);
}

test('blocks screen capture for as long as the phrase or its check is shown', async () => {
  const { device } = await renderApp();
  await createWallet();
  expect(device.getState().isCaptureBlocked).toBe(true);

  fireEvent.press(screen.getByText('Next'));
  expect(device.getState().isCaptureBlocked).toBe(true);

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(screen.getByText('Skip for now'));
  await screen.findByLabelText('Quick Pay');
  expect(device.getState().isCaptureBlocked).toBe(false);
});

test('two quick taps on Create show one prompt', async () => {
  const { device } = await renderApp();
  const button = await screen.findByText('Create wallet');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Your recovery phrase');
  expect(device.getState().authenticationPrompts).toHaveLength(1);
});

test('shows no phrase if the seed could not be stored', async () => {
  const { dependencies } = await renderApp();
  jest.spyOn(dependencies.device.secureStorage, 'setItem').mockRejectedValue(new Error('full'));

  fireEvent.press(await screen.findByText('Create wallet'));

  expect(await screen.findByText(/couldn't use this phone's storage/)).toBeOnTheScreen();
  expect(screen.queryByTestId('phrase-word')).toBeNull();
});

test('stays on the check if its result could not be stored', async () => {
  const { dependencies } = await renderApp();
  const words = await createWallet();
  jest.spyOn(dependencies.device.secureStorage, 'setItem').mockRejectedValue(new Error('full'));
  fireEvent.press(screen.getByText('Next'));

  for (const wordNumber of [3, 7, 11]) {
    const question = within(screen.getByLabelText(`Word ${wordNumber}`));
    fireEvent.press(question.getByText(words[wordNumber - 1]));
  }
  fireEvent.press(screen.getByText('Done'));

  expect(await screen.findByText(/couldn't use this phone's storage/)).toBeOnTheScreen();
});
