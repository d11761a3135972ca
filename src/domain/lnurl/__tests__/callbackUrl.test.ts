import { buildPayCallbackUrl, buildWithdrawCallbackUrl } from '../callbackUrl';

const CALLBACK = 'https://example.com/callback';

test.each([
  ['', '?amount=21000'],
  ['?', '?amount=21000'],
  ['?id=a%2Fb+c~&flag', '?id=a%2Fb+c~&flag&amount=21000'],
  ['#section', '?amount=21000#section'],
])('adds the amount to a callback that ends in %j', (suffix, expectedSuffix) => {
  const request = { callback: CALLBACK + suffix, commentAllowed: 0 };

  expect(buildPayCallbackUrl(request, 21_000n)).toBe(CALLBACK + expectedSuffix);
});

test.each([
  ['escapes a comment', 50, 'é &amount=1+#', '&comment=%C3%A9%20%26amount%3D1%2B%23'],
  ['truncates a comment to the limit', 6, 'Thanks a lot', '&comment=Thanks'],
  ['omits a comment that the service does not take', 0, 'Thanks', ''],
  ['omits a blank comment', 50, '  ', ''],
])('%s', (_name, commentAllowed, comment, expectedSuffix) => {
  const url = buildPayCallbackUrl({ callback: CALLBACK, commentAllowed }, 1_000n, comment);

  expect(url).toBe(`${CALLBACK}?amount=1000${expectedSuffix}`);
});

test('keeps the query of a withdraw callback', () => {
  const url = buildWithdrawCallbackUrl({ callback: `${CALLBACK}?id=7`, k1: 'a&b' }, 'lnbc1');

  expect(url).toBe(`${CALLBACK}?id=7&k1=a%26b&pr=lnbc1`);
});
