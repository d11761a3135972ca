import { hex } from '@scure/base';

import {
  convertEntropyToPhrase,
  convertPhraseToEntropy,
} from '../../src/domain/recovery-phrase/recoveryPhrase';
import { readVectors } from './readVectors';

test.each(readVectors('bip39.json'))('$id', ({ entropy, mnemonic }) => {
  expect(convertEntropyToPhrase(hex.decode(entropy))).toBe(mnemonic);
  expect(hex.encode(convertPhraseToEntropy(mnemonic))).toBe(entropy);
});
