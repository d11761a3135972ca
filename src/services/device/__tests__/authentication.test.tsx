import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, type AppStateStatus } from 'react-native';

import { observeAppStatus } from '../appStatus';
import { authentication } from '../authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
}

beforeEach(() => jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET));

test('accepts the passcode on a phone without biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authentication.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test('reports a phone without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authentication.authenticate('Unlock')).toBe('no_screen_lock');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'failed'],
] as const)('maps %s to %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authentication.authenticate('Unlock')).toBe(expected);
});

test('maps a native exception to failed', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('missing activity'));

  expect(await authentication.authenticate('Unlock')).toBe('failed');
});

test.each([
  ['inactive', 'active'],
  ['background', 'background'],
] as const)('reports %s during the prompt as %s', async (state, expected) => {
  const appStatus = observeAppStatus();
  jest.mocked(authenticateAsync).mockImplementation(async () => {
    emitAppState(state);
    return { success: true };
  });

  await authentication.authenticate('Unlock');

  expect(appStatus.getValue()).toBe(expected);
});

test('reports inactive again after the prompt', async () => {
  const appStatus = observeAppStatus();
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('missing activity'));
  await authentication.authenticate('Unlock');

  emitAppState('inactive');

  expect(appStatus.getValue()).toBe('inactive');
});
