import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderUnlockedApp } from '../../../../test-support/renderApp';

async function renderDetails() {
  const app = await renderUnlockedApp({ cashCents: 2_000n });
  fireEvent.press(await screen.findByLabelText(/^Received, \+\$20\.00/));
  const noteField = await screen.findByLabelText('Private note');
  return { ...app, noteField, readRecords: () => [...app.storage.records.values()].join() };
}

test('saves the note when the sheet closes without a blur, as on Android Back', async () => {
  const { noteField, readRecords } = await renderDetails();

  fireEvent.changeText(noteField, ' Rent ');
  fireEvent.press(screen.getByLabelText('Close'));

  await waitFor(() => expect(readRecords()).toContain('"Rent"'));
});

test('keeps the text after a failed save, and saves it on Retry', async () => {
  const { noteField, dependencies, readRecords } = await renderDetails();
  const setItem = jest
    .spyOn(dependencies.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  fireEvent.changeText(noteField, 'Rent');
  fireEvent(noteField, 'blur');
  expect(await screen.findByText('Not saved yet.')).toBeOnTheScreen();

  setItem.mockRestore();
  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('Saved on this phone.')).toBeOnTheScreen();
  expect(readRecords()).toContain('"Rent"');
});
