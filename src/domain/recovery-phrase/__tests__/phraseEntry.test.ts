import { BAD_CHECKSUM_PHRASE, PHRASE } from '../../../../test-support/phrases';
import { applyPhraseText, EMPTY_PHRASE_ENTRY, findEntryError } from '../phraseEntry';

function buildEntry(...words: string[]) {
  return [...words, ...EMPTY_PHRASE_ENTRY.slice(words.length)];
}

describe('applyPhraseText', () => {
  test.each([
    ['stays in the field during a word', 'Win', buildEntry('legal', 'win'), 1],
    ['moves on after a space', 'winner ', buildEntry('legal', 'winner'), 2],
    ['stays in an emptied field', ' ', buildEntry('legal'), 1],
    ['spreads several words', 'winner thank', buildEntry('legal', 'winner', 'thank'), 3],
    ['fills every field from a whole phrase', PHRASE.toUpperCase(), PHRASE.split(' '), 12],
  ])('%s', (_name, text, words, nextIndex) => {
    expect(applyPhraseText(buildEntry('legal', 'w'), 1, text)).toEqual({
      ok: true,
      value: { words, nextIndex },
    });
  });

  test.each([
    [0, `${PHRASE} ${PHRASE}`, 24],
    [11, 'thank yellow', 13],
  ])('refuses words that overflow from field %i', (index, text, wordCount) => {
    expect(applyPhraseText(EMPTY_PHRASE_ENTRY, index, text)).toEqual({
      ok: false,
      error: { code: 'word_count', wordCount },
    });
  });
});

describe('findEntryError', () => {
  test('accepts a prefix while it is being typed', () => {
    expect(findEntryError(buildEntry('legal', 'winn'), 1)).toBeNull();
  });

  test.each([
    ['a prefix whose field was left', 'winn', 2],
    ['text that starts no word', 'winx', 1],
  ])('reports %s, numbered from 1', (_name, word, focusedIndex) => {
    expect(findEntryError(buildEntry('', word), focusedIndex)).toEqual({
      code: 'unknown_word',
      word,
      wordNumber: 2,
    });
  });

  test('reports the checksum once all 12 words are entered', () => {
    expect(findEntryError(BAD_CHECKSUM_PHRASE.split(' '), 11)).toEqual({ code: 'checksum' });
  });

  test('accepts a valid phrase', () => {
    expect(findEntryError(PHRASE.split(' '), null)).toBeNull();
  });
});
