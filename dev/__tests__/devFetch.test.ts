import { createDevFetch } from '../devFetch';

const ORIGINS = { apiUrl: 'http://127.0.0.1:1', simulatorUrl: 'http://127.0.0.1:2' };

function setUpFetch(response = new Response()) {
  const localFetch = jest.fn().mockResolvedValue(response);
  return { localFetch, devFetch: createDevFetch(ORIGINS, localFetch) };
}

test.each([
  [
    'https://twofold.example/address/check?username=a',
    'http://127.0.0.1:1/address/check?username=a',
  ],
  ['https://checkout.example/dev/checkout/7', 'http://127.0.0.1:1/dev/checkout/7'],
  ['https://EXAMPLE.com/pay', 'http://127.0.0.1:2/hosts/example.com/pay'],
])('routes %s to %s', async (publicUrl, expectedUrl) => {
  const { devFetch, localFetch } = setUpFetch();

  await devFetch(publicUrl);

  expect(localFetch).toHaveBeenCalledWith(expectedUrl, expect.anything());
});

test.each([
  'https://other.example/',
  'http://example.com/',
  'https://example.com:8443/',
  'https://example.com.other.example/',
])('refuses %s without a request', async (url) => {
  const { devFetch, localFetch } = setUpFetch();

  await expect(devFetch(url)).rejects.toThrow('is not on a dev host');

  expect(localFetch).not.toHaveBeenCalled();
});

test('forwards the method, headers and body of a Request', async () => {
  const { devFetch, localFetch } = setUpFetch();
  const init = { method: 'POST', headers: { 'X-Signature': 'ab' }, body: '{}' };

  await devFetch(new Request('https://twofold.example/address', init));

  const { method, headers, body } = localFetch.mock.calls[0][1];
  expect([method, headers.get('X-Signature'), body]).toEqual(['POST', 'ab', '{}']);
});

test('reports the https URL in the response', async () => {
  const response = await setUpFetch().devFetch('https://example.com/pay');

  expect(response.url).toBe('https://example.com/pay');
});

test('reports the https URL at the end of a redirect', async () => {
  const redirectedResponse = Object.defineProperties(new Response(), {
    redirected: { value: true },
    url: { value: 'http://127.0.0.1:2/hosts/example.org/pay', configurable: true },
  });

  const response = await setUpFetch(redirectedResponse).devFetch('https://example.com/pay');

  expect(response.url).toBe('https://example.org/pay');
});
