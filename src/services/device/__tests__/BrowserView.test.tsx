import { render, screen } from '@testing-library/react-native';

import { BrowserView } from '../BrowserView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderBrowser(url = 'https://pay.example.com') {
  const onReturn = jest.fn();
  render(<BrowserView url={url} onReturn={onReturn} onLoadError={jest.fn()} />);
  return { webViewProps: screen.root.props, onReturn };
}

test('keeps no cookies and injects no bridge', () => {
  const { webViewProps } = renderBrowser();

  expect(webViewProps.incognito).toBe(true);
  expect(webViewProps.onMessage).toBeUndefined();
});

test.each([
  ['https://bank.example.com/3ds', true],
  ['about:blank', true],
  ['http://pay.example.com', false],
  ['file:///data/wallet', false],
  ['lightning:lnbc1', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { webViewProps, onReturn } = renderBrowser();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
  expect(onReturn).not.toHaveBeenCalled();
});

test('returns to the app on a twofold: redirect', () => {
  const { webViewProps, onReturn } = renderBrowser();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'twofold://card/done' })).toBe(false);
  expect(onReturn).toHaveBeenCalledTimes(1);
});

test('refuses a first page that is not https', () => {
  expect(() => renderBrowser('http://pay.example.com')).toThrow('scheme=https');
});
