import { getNumberSeparators } from '../locale';

test.each([
  ['en-US', '.', ','],
  ['de-DE', ',', '.'],
  ['es-ES', ',', '.'],
  ['fr-FR', ',', '\u202f'],
  ['bn-BD', '.', ','],
])('reads the separators of %s', (languageTag, decimal, grouping) => {
  expect(getNumberSeparators(languageTag)).toEqual({ decimal, grouping });
});

test('does not pair Arabic separators with Latin digits', () => {
  expect(getNumberSeparators('ar-EG')).toEqual({ decimal: '.', grouping: ',' });
});

test('returns the English separators for an invalid language tag', () => {
  expect(getNumberSeparators('en-US@posix')).toEqual({ decimal: '.', grouping: ',' });
});
