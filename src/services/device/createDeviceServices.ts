import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import { observeAppStatus, runSystemPrompt } from './appStatus';
import { authentication } from './authentication';
import { BrowserView } from './BrowserView';
import { observeConnectivity } from './connectivity';
import type { DeviceServices } from './deviceServices';
import { links } from './links';
import { nfcReader } from './nfcReader';
import { scanner } from './scanner';
import { screenProtection } from './screenProtection';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

/** The phone's own services. Call it once: the observers last as long as the process. */
export function createDeviceServices(): DeviceServices {
  return {
    secureStorage,
    authentication,
    scanner,
    nfc: nfcReader,
    browser: { View: BrowserView },
    screenProtection,
    sharing,
    links,
    region: {
      getCountryCode: () => getLocales()[0].regionCode,
      getLanguageTag: () => getLocales()[0].languageTag,
    },
    clipboard: {
      readText: () => runSystemPrompt(getStringAsync),
      writeText: async (text) => void (await setStringAsync(text)),
    },
    connectivity: observeConnectivity(),
    appStatus: observeAppStatus(),
    fontScale: {
      getValue: () => Dimensions.get('window').fontScale,
      subscribe(onChange) {
        const subscription = Dimensions.addEventListener('change', onChange);
        return () => subscription.remove();
      },
    },
  };
}
