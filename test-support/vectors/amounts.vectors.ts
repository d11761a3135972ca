import { getNumberSeparators } from '../../src/domain/money/locale';
import { parseAmount } from '../../src/domain/money/parseAmount';
import { readVectors } from './readVectors';

test.each(readVectors('amounts.json'))('$id', ({ input, locale, unit, expected }) => {
  const result = parseAmount(input, unit, getNumberSeparators(locale));

  expect(result.ok ? { amountMinor: String(result.value) } : { error: result.error }).toEqual(
    expected,
  );
});
