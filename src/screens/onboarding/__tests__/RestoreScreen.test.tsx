import { fireEvent, screen } from '@testing-library/react-native';

import { PHRASE } from '../../../../test-support/phrases';
import { renderApp } from '../../../../test-support/renderApp';

async function openRestore(clipboardText = '') {
  const app = await renderApp({ deviceState: { clipboardText } });
  fireEvent.press(await screen.findByText('Restore'));
  await screen.findByText('Restore wallet');
  return app;
}

function readEnteredPhrase() {
  return screen
    .getAllByLabelText(/^Word \d+$/)
    .map((field) => field.props.value)
    .join(' ')
    .trim();
}

test('shows the words, with autocorrect, autofill and screen capture off', async () => {
  const { device } = await openRestore();

  const { props } = screen.getByLabelText('Word 1');
  expect(props).toMatchObject({ autoCorrect: false, autoComplete: 'off', spellCheck: false });
  expect(props.secureTextEntry).toBeUndefined();
  expect(device.getState().isCaptureBlocked).toBe(true);
});

test('completes a word from its first letters', async () => {
  await openRestore();
  fireEvent(screen.getByLabelText('Word 6'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Word 6'), 'Saus');

  fireEvent.press(screen.getByRole('button', { name: 'sausage' }));

  expect(screen.getByLabelText('Word 6')).toHaveDisplayValue('sausage');
});

test('names a misspelt word, counting from 1', async () => {
  await openRestore();

  fireEvent.changeText(screen.getByLabelText('Word 1'), PHRASE.replace('legal', 'legol'));

  expect(screen.getByText(/Word 1 isn't a recovery word/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('accepts a pasted phrase with numbers, capitals and invisible characters', async () => {
  const lines = PHRASE.split(' ').map(
    (word, index) => `${index + 1}.\u00A0${word.toUpperCase()}\u200B`,
  );
  await openRestore(lines.join('\r\n'));

  fireEvent.press(screen.getByText('Paste'));

  await screen.findByRole('button', { name: 'Continue', disabled: false });
  expect(readEnteredPhrase()).toBe(PHRASE);
});

test('refuses 24 pasted words, although the first 12 are a valid phrase', async () => {
  await openRestore(`${PHRASE} ${PHRASE}`);

  fireEvent.press(screen.getByText('Paste'));

  expect(await screen.findByText(/That's 24 words/)).toBeOnTheScreen();
  expect(readEnteredPhrase()).toBe('');
});

test('keeps the typed phrase while the user sets a screen lock', async () => {
  const { device } = await openRestore();
  await device.updateState({ authenticationResult: 'no_screen_lock' });
  fireEvent.changeText(screen.getByLabelText('Word 1'), PHRASE);

  fireEvent.press(screen.getByText('Continue'));
  fireEvent.press(await screen.findByText("I've set one"));

  expect(readEnteredPhrase()).toBe(PHRASE);
});
