import { useEffect, type CSSProperties, type ReactElement } from 'react';

import type { BrowserViewProps } from '../../src/services/device/deviceServices';
import { findLocalUrl } from '../devFetch';
import type { DevOrigins } from '../devOrigins';

export function BrowserFrame({
  url,
  onLoadError,
  origins,
}: BrowserViewProps & { origins: DevOrigins }): ReactElement | null {
  const localUrl = findLocalUrl(url, origins);

  useEffect(() => {
    if (localUrl === null) onLoadError();
  }, [localUrl, onLoadError]);

  return localUrl === null ? null : (
    <iframe title="In-app browser" src={localUrl} style={frameStyle} />
  );
}

const frameStyle: CSSProperties = { flex: 1, width: '100%', border: 0 };
