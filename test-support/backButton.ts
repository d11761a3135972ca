import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it at the top of a test file. Returns a function that presses Android's Back button. */
export function installBackButton() {
  let addBackListener: jest.SpyInstance;
  beforeEach(() => {
    addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => addBackListener.mockRestore());

  return function pressBack() {
    const [, handleBack] = addBackListener.mock.lastCall;
    act(() => void handleBack());
  };
}
