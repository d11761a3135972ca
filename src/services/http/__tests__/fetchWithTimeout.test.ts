import { installFakeClock } from '../../../../test-support/fakeClock';
import { TimeoutError } from '../../timing/runWithTimeout';
import { createFetchWithTimeout } from '../fetchWithTimeout';

const REQUEST_URL = 'https://example.com/price';
const TIMEOUT_MS = 1_000;

function fetchUntilAborted(_input, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

installFakeClock();

test('returns the response with its body unread', async () => {
  const fetch = createFetchWithTimeout(
    async () => Response.json({ id: 1 }, { status: 201 }),
    TIMEOUT_MS,
  );

  const response = await fetch(REQUEST_URL);

  expect([response.status, await response.json()]).toEqual([201, { id: 1 }]);
});

test('passes the request options on', async () => {
  const baseFetch = jest.fn(async () => new Response());

  await createFetchWithTimeout(baseFetch, TIMEOUT_MS)(REQUEST_URL, { method: 'POST', body: '{}' });

  expect(baseFetch.mock.lastCall).toMatchObject([REQUEST_URL, { method: 'POST', body: '{}' }]);
});

test.each([
  ['a reply', async () => new Response('ok')],
  ['a failure', () => Promise.reject(new TypeError('Network request failed'))],
])('leaves no timer pending after %s', async (_name, baseFetch) => {
  await Promise.allSettled([createFetchWithTimeout(baseFetch, TIMEOUT_MS)(REQUEST_URL)]);

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['the headers', fetchUntilAborted],
  ['the body', async () => new Response(new ReadableStream())],
])('aborts a request that stalls before %s', async (_name, implementation) => {
  const baseFetch = jest.fn(implementation);
  const outcome = createFetchWithTimeout(
    baseFetch,
    TIMEOUT_MS,
  )(REQUEST_URL).catch((error) => error);

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await outcome).toBeInstanceOf(TimeoutError);
  expect(baseFetch.mock.lastCall[1].signal.aborted).toBe(true);
});

test.each([
  ['the options', (signal) => [REQUEST_URL, { signal }]],
  ['a Request', (signal) => [new Request(REQUEST_URL, { signal })]],
])('follows the abort signal of %s', async (_name, buildArguments) => {
  const controller = new AbortController();
  const response = createFetchWithTimeout(
    fetchUntilAborted,
    TIMEOUT_MS,
  )(...buildArguments(controller.signal));

  controller.abort();

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});

test('follows a signal that is already aborted', async () => {
  const fetch = createFetchWithTimeout(fetchUntilAborted, TIMEOUT_MS);

  const response = fetch(REQUEST_URL, { signal: AbortSignal.abort() });

  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
});
