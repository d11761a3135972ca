import fc from 'fast-check';

import { buildBackupChallenge } from '../backupChallenge';

const WORDS = 'able baby cable dad eager face gain habit ice jacket keen lab'.split(' ');

function createRandomSource(values: number[]) {
  let callCount = 0;
  return () => values[callCount++ % values.length];
}

const anyRandomSource = fc
  .array(
    fc.nat(999).map((value) => value / 1_000),
    { minLength: 1, maxLength: 50 },
  )
  .map(createRandomSource);

test('asks for words 3, 7 and 11', () => {
  expect(buildBackupChallenge(WORDS, () => 0)).toMatchObject([
    { wordNumber: 3, correctWord: 'cable' },
    { wordNumber: 7, correctWord: 'gain' },
    { wordNumber: 11, correctWord: 'keen' },
  ]);
});

test.each([
  ['distinct words', WORDS],
  ['one repeated word', Array(12).fill('abandon')],
])('offers the correct word among three distinct choices for %s', (_name, words) => {
  const property = fc.property(anyRandomSource, (random) => {
    for (const { choices, correctWord } of buildBackupChallenge(words, random)) {
      expect(choices).toHaveLength(3);
      expect(new Set(choices).size).toBe(3);
      expect(choices).toContain(correctWord);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('puts the correct word at every index', () => {
  const indexes = fc.sample(anyRandomSource, { seed: 1, numRuns: 50 }).map((random) => {
    const [{ choices, correctWord }] = buildBackupChallenge(WORDS, random);
    return choices.indexOf(correctWord);
  });

  expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
});
