import { useEffect, type ComponentType, type ReactElement } from 'react';

import type { BrowserViewProps, InAppBrowser } from '../../../src/services/device/deviceServices';
import type { DeviceStore } from './deviceStore';

/** Without `Page`, nothing is loaded and only `browserEvent` ends the visit. */
export function createFakeBrowser(
  store: DeviceStore,
  Page?: ComponentType<BrowserViewProps>,
): InAppBrowser {
  function FakeBrowserView(props: BrowserViewProps): ReactElement | null {
    const { url, onReturn, onLoadError } = props;

    useEffect(() => {
      store.update({ browserUrl: url });
      return () => store.update({ browserUrl: null });
    }, [url]);

    useEffect(
      () =>
        store.consumeEvents('browserEvent', (event) =>
          event === 'return' ? onReturn() : onLoadError(),
        ),
      [onReturn, onLoadError],
    );

    return Page ? <Page {...props} /> : null;
  }

  return { View: FakeBrowserView };
}
