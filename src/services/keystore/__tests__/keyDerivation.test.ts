import { mnemonicToSeedSync } from 'bip39';

import { OTHER_PHRASE, PHRASE } from '../../../../test-support/phrases';
import { encodeSparkAddress } from '../../../domain/payment-input/sparkAddress';
import { deriveWalletKeys } from '../keyDerivation';

const seed = mnemonicToSeedSync(PHRASE);

test.each([
  ['mainnet', 'spark1pgssxxwkchtyw564vp3sqz45yujmlem5leez7q8mc6fpgt4du873aff0pgk2cv'],
  ['regtest', 'sparkrt1pgss9hl8n9t387qxx0mmy2mhghayx622asq2qazvg093330mftkj5m7lyy9kgz'],
] as const)('derives the same %s identity as the Spark SDK', (network, expectedAddress) => {
  const { identityPublicKey } = deriveWalletKeys(seed, network);

  expect(encodeSparkAddress(identityPublicKey, network)).toBe(expectedAddress);
});

test('derives the same API key as HKDF and PyNaCl in Python', () => {
  expect(deriveWalletKeys(seed, 'mainnet').apiPublicKey).toBe(
    '939ee88368f3750fd8f19b5d27560761ea820b9a57d0dfdf731587d31d9009e9',
  );
});

test('gives each phrase its own wallet id', () => {
  const other = deriveWalletKeys(mnemonicToSeedSync(OTHER_PHRASE), 'mainnet');

  expect(deriveWalletKeys(seed, 'mainnet').walletId).not.toBe(other.walletId);
});
