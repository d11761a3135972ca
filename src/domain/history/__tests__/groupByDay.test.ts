import { buildTransaction } from '../../../../test-support/buildTransaction';
import { groupByDay } from '../groupByDay';

const convertToUtc = (localTime: string) => new Date(localTime).toISOString();

test('starts a new group at each local midnight, and skips empty days', () => {
  const rows = [
    '2027-01-09T23:59',
    '2027-01-09T00:00',
    '2027-01-08T23:59:59.999',
    '2026-01-08T12:00',
  ].map((localTime) => buildTransaction({ createdAt: convertToUtc(localTime) }));

  expect(groupByDay(rows)).toEqual([
    convertToUtc('2027-01-09T00:00'),
    rows[0],
    rows[1],
    convertToUtc('2027-01-08T00:00'),
    rows[2],
    convertToUtc('2026-01-08T00:00'),
    rows[3],
  ]);
});
