import { parseRecoveryPhrase } from '../../src/domain/recovery-phrase/recoveryPhrase';
import { readVectors } from './readVectors';

test.each(readVectors('recovery-phrases.json'))('$id', ({ input, expected }) => {
  const result = parseRecoveryPhrase(input);

  expect(result.ok ? { mnemonic: result.value } : { error: result.error.code }).toEqual(expected);
});
