import { fetchWithoutCache } from '../fetchWithoutCache';

const REQUEST_URL = 'https://api.example.com/address';
const INIT = { headers: { 'X-Signature': 'ab' } };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['options', REQUEST_URL, INIT],
  ['Request', new Request(REQUEST_URL, INIT), undefined],
])("forbids caching and keeps the headers of the caller's %s", async (_name, input, init) => {
  const globalFetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await fetchWithoutCache(input, init);

  const headers = new Headers(globalFetch.mock.lastCall![1]!.headers);
  expect(headers.get('Cache-Control')).toBe('no-cache, no-store');
  expect(headers.get('X-Signature')).toBe('ab');
});
