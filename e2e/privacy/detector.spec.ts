import { base32, base58, bech32m } from '@scure/base';
import { mnemonicToEntropy, mnemonicToSeedSync } from 'bip39';

import { OTHER_PHRASE, PHRASE } from '../../test-support/phrases';
import { ORIGINS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { scanCode } from '../support/send';
import { findLeaks } from './findLeaks';
import { recordOutputs } from './recordOutputs';

const SECRETS = {
  phrase: Buffer.from(PHRASE),
  entropy: Buffer.from(mnemonicToEntropy(PHRASE), 'hex'),
  seed: mnemonicToSeedSync(PHRASE),
};

function embedBytes(bytes: Buffer): Buffer {
  return Buffer.concat([Buffer.from('key='), bytes, Buffer.from(';')]);
}

const BYTE_ENCODERS: Record<string, (bytes: Buffer) => string> = {
  binary: (bytes) => embedBytes(bytes).toString('latin1'),
  hex: (bytes) => embedBytes(bytes).toString('hex').toUpperCase(),
  'escaped base64': (bytes) => encodeURIComponent(embedBytes(bytes).toString('base64')),
  base64url: (bytes) => embedBytes(bytes).toString('base64url'),
  base32: (bytes) => base32.encode(embedBytes(bytes)),
  bech32m: (bytes) => bech32m.encode('key', bech32m.toWords(embedBytes(bytes)), false),
  base58: (bytes) => base58.encode(bytes),
  'an integer': (bytes) => String(BigInt(`0x${bytes.toString('hex')}`)),
  'a Buffer in JSON': (bytes) => JSON.stringify(bytes),
  'a Uint8Array in JSON': (bytes) => JSON.stringify(Uint8Array.from(bytes)),
};

const WORD_FORMATTERS: Record<string, (words: string[]) => string> = {
  'an array': (words) => JSON.stringify(words),
  'a query': (words) => encodeURIComponent(words.join(' ')),
  'numbered lines': (words) =>
    JSON.stringify(words.map((word, index) => `${index + 1}. ${word}`).join('\n')),
  'its last three words': (words) => words.slice(-3).join('-').toUpperCase(),
};

/** Each runs in the page, as a faulty app would. */
const PLANTED_LEAKS: {
  name: string;
  channel: string;
  leakSeed: (values: { seed: number[]; url: string }) => void;
}[] = [
  {
    name: 'a URL',
    channel: 'request',
    leakSeed: ({ seed, url }) => void fetch(`${url}?id=${seed}`),
  },
  {
    name: 'a header',
    channel: 'request',
    leakSeed: ({ seed, url }) => void fetch(url, { headers: { Authorization: seed.join() } }),
  },
  {
    name: 'a binary body',
    channel: 'request',
    leakSeed: ({ seed, url }) => void fetch(url, { method: 'POST', body: Uint8Array.from(seed) }),
  },
  {
    name: 'a logged object',
    channel: 'console',
    leakSeed: ({ seed }) => console.debug({ wallet: { keys: { seed: Uint8Array.from(seed) } } }),
  },
  {
    name: 'a record that is removed at once',
    channel: 'storage',
    leakSeed: ({ seed }) => {
      localStorage.setItem('records/draft', btoa(String.fromCharCode(...seed)));
      localStorage.removeItem('records/draft');
    },
  },
];

for (const [encoding, encodeBytes] of Object.entries(BYTE_ENCODERS)) {
  test(`finds each secret as ${encoding}`, () => {
    for (const [name, bytes] of Object.entries(SECRETS)) {
      const output = { channel: 'console', text: encodeBytes(bytes) } as const;

      expect(findLeaks([output], PHRASE)).toEqual([`${name} in console`]);
      expect(findLeaks([output], OTHER_PHRASE)).toEqual([]);
    }
  });
}

for (const [format, formatWords] of Object.entries(WORD_FORMATTERS)) {
  test(`finds the phrase as ${format}`, () => {
    const text = formatWords(PHRASE.split(' '));

    expect(findLeaks([{ channel: 'console', text }], PHRASE)).toEqual(['phrase in console']);
  });
}

for (const { name, channel, leakSeed } of PLANTED_LEAKS) {
  test(`records a seed in ${name}`, async ({ page, device }) => {
    const recorder = await recordOutputs(page);
    await device.launchApp();

    await page.evaluate(leakSeed, { seed: [...SECRETS.seed], url: `${ORIGINS.apiUrl}/health` });

    await expect
      .poll(async () => findLeaks(await recorder.readOutputs(), PHRASE))
      .toEqual([`seed in ${channel}`]);
  });
}

test('records a host that is contacted without fetch', async ({ page, device }) => {
  const recorder = await recordOutputs(page);
  await device.launchApp();

  const imageUrl = `${ORIGINS.simulatorUrl}/hosts/example.net/pixel.png`;
  await page.evaluate((url) => void (new Image().src = url), imageUrl);

  await expect.poll(recorder.takeHosts).toEqual(['example.net']);
});

test('records a host that the dev fetch refuses without a request', async ({ page, device }) => {
  const recorder = await recordOutputs(page);
  await device.launchUnlockedApp();

  await scanCode(device, 'shop@unlisted.example');

  await expect.poll(recorder.takeHosts).toContain('unlisted.example');
});
