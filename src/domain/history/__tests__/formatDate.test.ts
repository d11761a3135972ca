import { formatDateAndTime, formatDay, formatDayAndTime } from '../formatDate';

const NOW_MS = new Date('2027-01-09T00:00').getTime();

test.each([
  ['2027-01-09T08:12', 'Today', 'Today, 8:12'],
  ['2027-01-08T23:59', 'Yesterday', 'Yesterday, 23:59'],
  ['2027-01-06T18:22', '6 January', '6 Jan, 18:22'],
  ['2026-12-30T00:05', '30 December 2026', '30 Dec 2026, 0:05'],
  ['2027-01-10T09:00', '10 January', '10 Jan, 9:00'],
])(
  'formats local time %s relative to 9 January 2027',
  (timestamp, expectedDay, expectedDayAndTime) => {
    expect(formatDay(timestamp, NOW_MS)).toBe(expectedDay);
    expect(formatDayAndTime(timestamp, NOW_MS)).toBe(expectedDayAndTime);
  },
);

test('a full date always has its year', () => {
  expect(formatDateAndTime('2027-01-09T08:12')).toBe('9 Jan 2027, 8:12');
});
