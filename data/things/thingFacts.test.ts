import { addThing, createTestInventory } from '@test/support/testInventory';

import { listFacts } from './thingFacts';

test('lists the unit value and the total of several units', async () => {
  const thing = await addThing(await createTestInventory(), 'Chairs', {
    value: '40',
    quantity: 6,
  });

  expect(listFacts(thing, '2027-01-10', 'en-US')).toEqual([
    { label: 'Quantity', value: '6' },
    { label: 'Value each', value: '$40' },
    { label: 'Total value', value: '$240' },
  ]);
});

test.each([
  ['2027-01-10', 'Warranty ends'],
  ['2027-01-11', 'Warranty ended'],
])('on %s a warranty until 10 January reads "%s"', async (today, label) => {
  const thing = await addThing(await createTestInventory(), 'Drill', {
    warrantyEndDate: '2027-01-10',
  });

  expect(listFacts(thing, today, 'en-US')).toEqual([
    { label, value: 'Jan 10, 2027' },
  ]);
});
