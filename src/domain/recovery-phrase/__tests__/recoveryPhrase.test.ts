import fc from 'fast-check';

import {
  convertEntropyToPhrase,
  convertPhraseToEntropy,
  parseRecoveryPhrase,
  resemblesRecoveryPhrase,
} from '../recoveryPhrase';

const PHRASE = convertEntropyToPhrase(Uint8Array.from({ length: 16 }, (_, index) => index * 13));
const WORDS = PHRASE.split(' ');
const NUMBERED_WORDS = WORDS.map((word, index) => `${index + 1}. ${word}`);

describe('parseRecoveryPhrase', () => {
  test.each([
    ['upper case', PHRASE.toUpperCase()],
    ['irregular whitespace', ` ${WORDS.join(' \u00a0\t\r\n')}\n`],
    ['invisible characters', `\ufeff${WORDS.join('\u200b \u200e')}`],
    ['commas and a full stop', `${WORDS.join(',')}.`],
    ['JSON punctuation', JSON.stringify(WORDS)],
    ['bullets', WORDS.map((word) => `• ${word}`).join('\n')],
    ['a heading', `My 12-word recovery phrase:\n${PHRASE}`],
    ['numbered lines', NUMBERED_WORDS.join('\n')],
    ['numbers without spaces', WORDS.map((word, index) => `${index + 1}${word}`).join(' ')],
    ['a missing first number', NUMBERED_WORDS.join('\n').slice('1. '.length)],
  ])('accepts %s', (_name, text) => {
    expect(parseRecoveryPhrase(text)).toEqual({ ok: true, value: PHRASE });
  });

  test('orders two columns by their numbers', () => {
    const rows = NUMBERED_WORDS.slice(0, 6).map(
      (cell, row) => `${cell}  ${NUMBERED_WORDS[row + 6]}`,
    );

    expect(parseRecoveryPhrase(rows.join('\n'))).toEqual({ ok: true, value: PHRASE });
  });

  test.each([0, 11, 13, 24])('reports a count of %i words', (wordCount) => {
    const text = [...WORDS, ...WORDS].slice(0, wordCount).join(' ');

    expect(parseRecoveryPhrase(text).error).toEqual({ code: 'word_count', wordCount });
  });

  test.each(['fibre', 'dri1l', 'café'])('names the unknown word %s, numbered from 1', (word) => {
    const text = [word, ...WORDS.slice(1)].join(' ');

    expect(parseRecoveryPhrase(text).error).toEqual({ code: 'unknown_word', word, wordNumber: 1 });
  });

  test('reports a checksum error for swapped words', () => {
    const text = [WORDS[1], WORDS[0], ...WORDS.slice(2)].join(' ');

    expect(parseRecoveryPhrase(text).error).toEqual({ code: 'checksum' });
  });

  test('returns an error for arbitrary text', () => {
    const property = fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
      expect(parseRecoveryPhrase(text).ok).toBe(false);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('converts any entropy to a valid phrase and back', () => {
  const property = fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (entropy) => {
    const phrase = parseRecoveryPhrase(convertEntropyToPhrase(entropy));

    expect(convertPhraseToEntropy(phrase.value)).toEqual(entropy);
  });

  fc.assert(property, { seed: 1 });
});

describe('resemblesRecoveryPhrase', () => {
  test('recognizes a phrase with a misspelt word', () => {
    expect(resemblesRecoveryPhrase(`x${PHRASE}`)).toBe(true);
  });

  test('does not mistake a long sentence for a phrase', () => {
    expect(
      resemblesRecoveryPhrase('I will see you at the cafe and we can split the bill for lunch'),
    ).toBe(false);
  });
});

test.each(['My wallet backup:', 'Your recovery phrase'])('ignores the heading %j', (heading) => {
  const phrase = convertEntropyToPhrase(new Uint8Array(16).fill(7));

  expect(parseRecoveryPhrase(`${heading}\n${phrase}`).value).toBe(phrase);
});
