import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-nfc-manager', () => ({}));
jest.mock('react-native-webview', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('binds secure items to the device, and not to its enrolled biometrics', async () => {
  await createDeviceServices().secureStorage.setItem('wallet', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('wallet', 'value', {
    keychainAccessible: 'this-device-only',
  });
});

test('turns off the reachability probe before it listens for connectivity', () => {
  createDeviceServices();

  const { configure, addEventListener } = jest.mocked(NetInfo);
  expect(configure.mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

test.each([
  [false, false],
  [null, true],
])('reads isConnected=%s as %s', (isConnected, expected) => {
  const { connectivity } = createDeviceServices();

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(connectivity.getValue()).toBe(expected);
});

test("releases only the caller's own capture block", () => {
  const { screenProtection } = createDeviceServices();
  const releaseFirst = screenProtection.blockCapture();
  screenProtection.blockCapture();

  releaseFirst();

  const [firstCall, secondCall] = jest.mocked(preventScreenCaptureAsync).mock.calls;
  expect(firstCall).not.toEqual(secondCall);
  expect(jest.mocked(allowScreenCaptureAsync).mock.calls).toEqual([firstCall]);
});

describe('a shared file', () => {
  const FILE = { name: 'history.csv', mimeType: 'text/csv', content: 'a,b' };

  function getSharedFile() {
    return new File(jest.mocked(shareAsync).mock.lastCall![0]);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('stays readable for a minute after the latest share', async () => {
    const { sharing } = createDeviceServices();
    await sharing.shareFile(FILE);
    jest.advanceTimersByTime(30_000);
    await sharing.shareFile(FILE);

    jest.advanceTimersByTime(59_000);
    expect(await getSharedFile().text()).toBe('a,b');

    jest.advanceTimersByTime(1_000);
    expect(getSharedFile().exists).toBe(false);
  });

  test('is removed even if sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('share failed'));
    await expect(createDeviceServices().sharing.shareFile(FILE)).rejects.toThrow('share failed');

    jest.advanceTimersByTime(60_000);

    expect(getSharedFile().exists).toBe(false);
  });

  test('is removed by removeSharedFiles, which can be repeated', async () => {
    const { sharing } = createDeviceServices();
    await sharing.shareFile(FILE);

    sharing.removeSharedFiles();
    sharing.removeSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

test.each([
  ['LIGHTNING:LNBC1', 'LIGHTNING:LNBC1'],
  ['twofold://expo-development-client/?url=x', null],
  [null, null],
])('reads the launch link %s as %s', async (url, expected) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

  expect(await createDeviceServices().links.getInitialUrl()).toBe(expected);
});

test('opens only https URLs', async () => {
  const { links } = createDeviceServices();

  await links.openUrl('https://example.com');
  await expect(links.openUrl('tel:123')).rejects.toThrow('scheme=https');

  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://example.com']]);
});
