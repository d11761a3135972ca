import { useEffect, type CSSProperties, type ReactElement } from 'react';

import type { BrowserViewProps } from '../../src/services/device/deviceServices';
import { findLocalUrl } from '../devFetch';
import type { DevOrigins } from '../devOrigins';

/**
 * Confines frames to the dev API. The policy's violation event is also the only way in which a
 * parent page learns that a cross-origin frame went to the `twofold:` return URL.
 */
export function restrictFrames({ apiUrl }: DevOrigins): void {
  const policy = document.createElement('meta');
  policy.httpEquiv = 'Content-Security-Policy';
  policy.content = `frame-src ${apiUrl}`;
  document.head.append(policy);
}

export function BrowserFrame({
  url,
  onReturn,
  onLoadError,
  origins,
}: BrowserViewProps & { origins: DevOrigins }): ReactElement | null {
  const localUrl = findLocalUrl(url, origins);

  useEffect(() => {
    if (localUrl === null) onLoadError();
  }, [localUrl, onLoadError]);

  useEffect(() => {
    const reportReturn = (): void => onReturn();
    document.addEventListener('securitypolicyviolation', reportReturn);
    return () => document.removeEventListener('securitypolicyviolation', reportReturn);
  }, [onReturn]);

  return localUrl === null ? null : (
    <iframe title="In-app browser" src={localUrl} style={frameStyle} />
  );
}

const frameStyle: CSSProperties = { flex: 1, width: '100%', border: 0 };
