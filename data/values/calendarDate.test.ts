import { addToDate, countDaysBetween, formatShortDate } from './calendarDate';

test.each([
  ['2027-01-31', 1, 'month', '2027-02-28'],
  ['2028-01-31', 1, 'month', '2028-02-29'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
  ['2027-12-25', 2, 'week', '2028-01-08'],
] as const)('%s plus %i %s is %s', (date, count, unit, expected) => {
  expect(addToDate(date, count, unit)).toBe(expected);
});

test('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-01')).toBe(31);
});

test.each([
  ['2027-02-20', 'Feb 20'],
  ['2026-02-20', 'Feb 20, 2026'],
])('shortens %s to %s in 2027', (date, expected) => {
  expect(formatShortDate(date, '2027-01-10', 'en-US')).toBe(expected);
});
