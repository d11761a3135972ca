import { suggestWords } from '../wordlist';

test.each([
  ['ab', ['abandon', 'ability', 'able', 'about']],
  [' ZO', ['zone', 'zoo']],
  ['act', ['act', 'action', 'actor', 'actress']],
  ['xyz', []],
  ['', []],
])('suggests the words for prefix=%j', (prefix, expected) => {
  expect(suggestWords(prefix)).toEqual(expected);
});
