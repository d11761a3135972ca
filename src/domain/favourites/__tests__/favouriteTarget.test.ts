import { DEMO_SPARK_ADDRESS } from '../../../../dev/demoWallet';
import { encodeLnurl } from '../../payment-input/lnurlCode';
import { formatTargetLabel, suggestFavouriteName } from '../favouriteTarget';

test.each([
  ['a Lightning address', 'mum@example.com', /^mum@example\.com$/],
  ['an LNURL', encodeLnurl('https://pay.example.com/tips?id=1'), /^pay\.example\.com$/],
  ['a Spark address', DEMO_SPARK_ADDRESS, /^sparkrt1\w{4}…\w{4}$/],
  ['text that no longer parses', 'unknown', /^unknown$/],
])('labels %s', (_name, target, expectedLabel) => {
  expect(formatTargetLabel(target)).toMatch(expectedLabel);
});

test('suggests the address as the name', () => {
  expect(suggestFavouriteName('mum@example.com')).toBe('mum@example.com');
});

test('keeps the domain of an address that is too long for a name', () => {
  expect(suggestFavouriteName(`${'a'.repeat(40)}@example.com`)).toBe(
    `…${'a'.repeat(27)}@example.com`,
  );
});
