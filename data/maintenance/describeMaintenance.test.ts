import { describeDueDate, describeRepeat } from './describeMaintenance';

test.each([
  ['2026-11-10', '2 months late'],
  ['2026-12-28', '13 days late'],
  ['2027-01-09', '1 day late'],
  ['2027-01-10', 'today'],
  ['2027-01-11', 'tomorrow'],
  ['2027-01-13', 'in 3 days'],
  ['2027-02-06', 'in 4 weeks'],
  ['2028-01-10', 'in 12 months'],
  ['2029-01-10', 'in 2 years'],
])('on 10 January 2027, %s is "%s"', (date, expected) => {
  expect(describeDueDate(date, '2027-01-10')).toBe(expected);
});

test.each([
  [1, 'Every month'],
  [3, 'Every 3 months'],
])('a repeat of %d months is "%s"', (count, expected) => {
  expect(describeRepeat({ count, unit: 'month' })).toBe(expected);
});
