import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readConfig } from '../config';

const EXAMPLE_SETTINGS = parseEnv(readFileSync('.env.example', 'utf8'));

function readConfigWith(overrides: Record<string, string | undefined>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...EXAMPLE_SETTINGS, ...overrides });
  return readConfig();
}

afterEach(() => jest.restoreAllMocks());

test('accepts .env.example, which leaves the swap service off', () => {
  expect(readConfigWith({})).toMatchObject({ network: 'mainnet', orchestra: undefined });
});

test('turns the swap service on with a public key', () => {
  expect(readConfigWith({ EXPO_PUBLIC_ORCHESTRA_API_KEY: 'fnp_1' }).orchestra?.apiKey).toBe(
    'fnp_1',
  );
});

test('removes a trailing slash from the API URL', () => {
  expect(readConfigWith({ EXPO_PUBLIC_API_URL: 'https://a.example/' }).apiUrl).toBe(
    'https://a.example',
  );
});

test.each([
  ['EXPO_PUBLIC_NETWORK', undefined],
  ['EXPO_PUBLIC_NETWORK', 'testnet'],
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_API_URL', 'http://a.example'],
  ['EXPO_PUBLIC_USDB_TOKEN_IDENTIFIER', 'USDB'],
  ['EXPO_PUBLIC_ORCHESTRA_API_KEY', 'fn_secret'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(name);
});
