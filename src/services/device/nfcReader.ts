import { Mutex } from 'async-mutex';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
  type NdefRecord,
} from 'react-native-nfc-manager';

import { runSystemPrompt } from './appStatus';
import type { NfcAvailability, NfcReader, NfcReadResult, NfcRecord } from './deviceServices';

/** Android takes a second to release the reader, and that release would end a newer session. */
const readerMutex = new Mutex();

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'absent';
  return (await NfcManager.isEnabled()) ? 'on' : 'off';
}

async function runSession(signal: AbortSignal, timeoutMs: number): Promise<NfcReadResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await NfcManager.start();
    if (signal.aborted) return { status: 'cancelled' };
    const interruption = new Promise<NfcReadResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
      signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
    });
    return await Promise.race([waitForTag(), interruption]);
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return { status: 'cancelled' };
    return { status: error instanceof NfcError.Timeout ? 'timeout' : 'failed' };
  } finally {
    clearTimeout(timer);
  }
}

async function waitForTag(): Promise<NfcReadResult> {
  await NfcManager.requestTechnology(NfcTech.Ndef, {
    alertMessage: 'Hold near reader',
    // Reader mode stops Android from offering its own payment cards to the terminal.
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_B |
      NfcAdapter.FLAG_READER_NFC_F |
      NfcAdapter.FLAG_READER_NFC_V,
  });
  const tag = await NfcManager.getTag();
  return { status: 'read', records: tag?.ndefMessage?.map(convertNdefRecord) ?? [] };
}

function convertNdefRecord({ tnf, type, payload }: NdefRecord): NfcRecord {
  return {
    tnf,
    payload,
    type: typeof type === 'string' ? [...new TextEncoder().encode(type)] : type,
  };
}

export const nfcReader: NfcReader = {
  getAvailability,
  async readTag({ signal, timeoutMs }) {
    const releaseMutex = await readerMutex.acquire();
    const result = await runSystemPrompt(() => runSession(signal, timeoutMs));
    void NfcManager.cancelTechnologyRequest().finally(releaseMutex);
    return result;
  },
  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
