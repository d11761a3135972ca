import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

import type { BrowserViewProps } from './deviceServices';
import { hasScheme } from './links';

/** Without an `onMessage` prop, WebView injects no bridge into the page. */
export function BrowserView({ url, onReturn, onLoadError }: BrowserViewProps): ReactNode {
  if (!hasScheme(url, 'https')) throw new Error('BrowserView requires a url with scheme=https');

  function shouldLoad(request: { url: string }): boolean {
    if (hasScheme(request.url, 'twofold')) onReturn();
    // Card forms and 3-D Secure start their frames at about:blank.
    return hasScheme(request.url, 'https') || hasScheme(request.url, 'about');
  }

  return (
    <WebView
      source={{ uri: url }}
      incognito
      // WebView opens any origin outside this list in another app, so all go to `shouldLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
      startInLoadingState
    />
  );
}
