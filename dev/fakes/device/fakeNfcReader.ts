import { utf8ToBytes } from '@noble/hashes/utils';

import type { NfcReader, NfcReadResult } from '../../../src/services/device/deviceServices';
import type { DeviceStore } from './deviceStore';

const TNF_WELL_KNOWN = 1;
const URI_RECORD_TYPE = 0x55;
const NO_URI_PREFIX = 0;

/** Builds a tag with one NDEF URI record, as payment terminals present it. */
export function buildNfcTag(uri: string): NfcReadResult {
  const payload = [NO_URI_PREFIX, ...utf8ToBytes(uri)];
  return { status: 'read', records: [{ tnf: TNF_WELL_KNOWN, type: [URI_RECORD_TYPE], payload }] };
}

export function createFakeNfcReader(store: DeviceStore): NfcReader {
  return {
    getAvailability: () => Promise.resolve(store.getState().nfcAvailability),
    openSettings: () => Promise.resolve(store.append('openedSettings', 'nfc')),
    readTag: async ({ signal, timeoutMs }) => {
      if (signal.aborted) return { status: 'cancelled' };
      if (store.getState().nfcAvailability !== 'on') return { status: 'failed' };

      const cleanups: (() => void)[] = [];
      store.update({ isNfcReading: true });
      const result = await new Promise<NfcReadResult>((resolve) => {
        const timer = setTimeout(() => resolve({ status: 'timeout' }), timeoutMs);
        signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
        cleanups.push(() => clearTimeout(timer), store.consumeEvents('nfcTag', resolve));
      });
      cleanups.forEach((cleanup) => cleanup());
      store.update({ isNfcReading: false });
      return result;
    },
  };
}
