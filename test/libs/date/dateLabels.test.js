import { formatShortDate, getRelativeDay, groupByDate } from '../../../src/libs/date/dateLabels';

// A Friday in British Summer Time, one hour ahead of UTC.
const NOW = new Date('2027-07-09T12:00:00+01:00');

test.each([
  ['2027-07-08T23:30:00.000Z', 'today'],
  ['2027-07-08T22:30:00.000Z', 'yesterday'],
  ['2027-07-07T12:00:00.000Z', 'earlier'],
  ['2027-07-11T12:00:00.000Z', 'today']
])('getRelativeDay places %s in local time as %s', (timestamp, expected) => {
  expect(getRelativeDay(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-07T12:00:00.000Z', '7 Jan'],
  ['2026-12-28T12:00:00.000Z', '28 Dec 2026']
])('formatShortDate formats %s as %s', (timestamp, expected) => {
  expect(formatShortDate(timestamp, NOW)).toBe(expected);
});

test('groupByDate groups by day, then by this week, then by month', () => {
  const days = ['07-09', '07-09', '07-08', '07-06', '07-05', '07-04', '07-01', '05-20'];
  const records = days.map((day) => ({ createdAt: `2027-${day}T09:00:00.000Z` }));

  expect(
    groupByDate(records, NOW).map((group) => [group.month ?? group.period, group.records.length])
  ).toEqual([
    ['today', 2],
    ['yesterday', 1],
    ['thisWeek', 2],
    ['July 2027', 2],
    ['May 2027', 1]
  ]);
});
