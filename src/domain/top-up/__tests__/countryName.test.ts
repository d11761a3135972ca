import { findCountryName } from '../countryName';

test('names a country in English', () => {
  expect(findCountryName('KR')).toBe('South Korea');
});

test('has no name for a region that is not a country', () => {
  expect(findCountryName('419')).toBeUndefined();
});
