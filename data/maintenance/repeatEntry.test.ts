import { createEntryFields } from '@data/records/entry';

import { computeNextDue, createRepeatFields } from './repeatEntry';

const MONTHLY = { count: 1, unit: 'month' } as const;

const OIL_CHANGE = createEntryFields({
  thingId: 'mower',
  title: 'Oil change',
  date: '2026-05-01',
  notes: 'The filter was dirty',
  cost: '12.00',
  currency: 'EUR',
  nextDue: '2026-06-01',
  repeatInterval: MONTHLY,
});

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2028-01-31', '2028-02-29'],
])('a month after %s is %s', (date, expected) => {
  expect(computeNextDue(date, MONTHLY)).toBe(expected);
});

test.each([
  ['', 1],
  ['2026-05-01', NaN],
  ['2026-05-01', 1000],
])('the date "%s" with the count %d has no due date', (date, count) => {
  expect(computeNextDue(date, { count, unit: 'day' })).toBeNull();
});

test('a monthly job due 1 June and done 30 May is next due 30 June', () => {
  expect(createRepeatFields(OIL_CHANGE, '2026-05-30')).toMatchObject({
    title: 'Oil change',
    date: '2026-05-30',
    nextDue: '2026-06-30',
    repeatInterval: MONTHLY,
  });
});

test('the cost and the notes are not repeated', () => {
  expect(createRepeatFields(OIL_CHANGE, '2026-05-30')).toMatchObject({
    cost: null,
    notes: null,
  });
});

test('a repeat is not dated before the entry that it follows', () => {
  expect(createRepeatFields(OIL_CHANGE, '2026-04-20').date).toBe('2026-05-01');
});
