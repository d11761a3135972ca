import NfcManager, { NfcError } from 'react-native-nfc-manager';

import { nfcReader } from '../nfcReader';

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  default: {
    start: jest.fn(),
    isSupported: jest.fn(),
    isEnabled: jest.fn(),
    requestTechnology: jest.fn(),
    getTag: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
  },
  NfcAdapter: {},
  NfcTech: { Ndef: 'Ndef' },
  NfcError: { UserCancel: class {}, Timeout: class {} },
}));

const manager = jest.mocked(NfcManager);

function readTag(signal = new AbortController().signal) {
  return nfcReader.readTag({ signal, timeoutMs: 30_000 });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  manager.cancelTechnologyRequest.mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

test.each([
  [false, false, 'absent'],
  [true, false, 'off'],
  [true, true, 'on'],
])('isSupported=%s and isEnabled=%s is %s', async (isSupported, isEnabled, expected) => {
  manager.isSupported.mockResolvedValue(isSupported);
  manager.isEnabled.mockResolvedValue(isEnabled);

  expect(await nfcReader.getAvailability()).toBe(expected);
});

describe('releases the reader after', () => {
  afterEach(() => expect(manager.cancelTechnologyRequest).toHaveBeenCalledTimes(1));

  test('reading records', async () => {
    manager.getTag.mockResolvedValue({ ndefMessage: [{ tnf: 1, type: 'U', payload: [0, 97] }] });

    expect(await readTag()).toEqual({
      status: 'read',
      records: [{ tnf: 1, type: [85], payload: [0, 97] }],
    });
  });

  test.each([null, {}])('a tag without a message: %j', async (tag) => {
    manager.getTag.mockResolvedValue(tag);

    expect(await readTag()).toEqual({ status: 'read', records: [] });
  });

  test.each([
    ['cancelled', new NfcError.UserCancel()],
    ['timeout', new NfcError.Timeout()],
    ['failed', new Error('tag lost')],
  ])('a native error that means %s', async (status, error) => {
    manager.requestTechnology.mockRejectedValue(error);

    expect(await readTag()).toEqual({ status });
  });

  test('timeoutMs', async () => {
    manager.requestTechnology.mockReturnValue(new Promise(() => {}));

    const result = readTag();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await result).toEqual({ status: 'timeout' });
  });

  test('an abort during the session', async () => {
    manager.requestTechnology.mockReturnValue(new Promise(() => {}));
    const controller = new AbortController();
    const result = readTag(controller.signal);
    await jest.advanceTimersByTimeAsync(1_000);

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
  });

  test('an abort before the session', async () => {
    const controller = new AbortController();
    const result = readTag(controller.signal);

    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(manager.requestTechnology).not.toHaveBeenCalled();
  });
});

test('starts a second read only after the first has released the reader', async () => {
  manager.cancelTechnologyRequest.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 1_000)),
  );
  await readTag();

  const secondRead = readTag();
  await jest.advanceTimersByTimeAsync(999);
  expect(manager.requestTechnology).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  await secondRead;
  expect(manager.requestTechnology).toHaveBeenCalledTimes(2);
});
