import fc from 'fast-check';

import { convertMinorToUnits, roundUnitsDown, splitDebit } from '../networkUnits';

const PARAMETERS = { seed: 1, numRuns: 1_000 };
const kinds = fc.constantFrom('cash', 'bitcoin');
const units = fc.bigInt({ min: 0n, max: 10n ** 15n });

test('no rounding spends more than the amount and fee that are shown', () => {
  const property = fc.property(kinds, units, units, (kind, amountUnits, feeUnits) => {
    const { amountMinor, feeMinor } = splitDebit(kind, amountUnits + feeUnits, feeUnits);
    const surplusUnits = convertMinorToUnits(kind, amountMinor + feeMinor) - amountUnits - feeUnits;

    expect(feeMinor).toBeGreaterThanOrEqual(0n);
    expect(surplusUnits).toBeGreaterThanOrEqual(0n);
    expect(surplusUnits).toBeLessThan(convertMinorToUnits(kind, 1n));
  });

  fc.assert(property, PARAMETERS);
});

test('the balance that is shown can always be spent', () => {
  const property = fc.property(kinds, units, (kind, balanceUnits) => {
    expect(convertMinorToUnits(kind, roundUnitsDown(kind, balanceUnits))).toBeLessThanOrEqual(
      balanceUnits,
    );
  });

  fc.assert(property, PARAMETERS);
});

test('shows no fee for a free transfer that includes a fraction of a cent', () => {
  expect(splitDebit('cash', 1_000_001n, 0n)).toEqual({ amountMinor: 101n, feeMinor: 0n });
});
