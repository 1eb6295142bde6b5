import type { ThingFields } from '@data/records/thing';
import { createGarage } from '@test/support/garage';
import { addThing } from '@test/support/testInventory';

import {
  describeChild,
  describeContents,
  formatThingSubtitle,
} from './describeThing';

test.each([
  ['house', 'Space · 4 Things'],
  ['box', 'House › Garage · 1 Thing'],
  ['drill', 'House › Garage › Box A'],
] as const)('formats the subtitle of %s', async (name, expected) => {
  const fixture = await createGarage();
  const { catalog } = fixture.inventory;

  expect(
    formatThingSubtitle(catalog, catalog.getThing(fixture[name].id)!),
  ).toBe(expected);
});

test('totals the contents at any depth, per currency', async () => {
  const { inventory, garage, box } = await createGarage();
  await addThing(inventory, 'Chairs', {
    parentId: box.id,
    value: '40',
    quantity: 6,
  });
  await addThing(inventory, 'Vase', {
    parentId: garage.id,
    value: '19.99',
    currency: 'EUR',
  });

  expect(describeContents(inventory.catalog, garage.id, 'en-US')).toBe(
    '5 Things worth €19.99 + $240',
  );
});

test.each<[Partial<ThingFields>, string]>([
  [{}, ''],
  [{ value: '6', quantity: 6 }, '$36'],
  [
    { value: '129', warrantyEndDate: '2027-02-20' },
    '$129 · Warranty ends Feb 20',
  ],
  [{ warrantyEndDate: '2027-01-09' }, ''],
  [{ warrantyEndDate: '2028-01-01' }, ''],
  [{ kind: 'container' }, 'Empty'],
])('describes a child with %j', async (fields, expected) => {
  const { inventory } = await createGarage();
  const { id } = await addThing(inventory, 'Child', fields);
  const { catalog } = inventory;

  expect(
    describeChild(catalog, catalog.getThing(id)!, '2027-01-10', 'en-US'),
  ).toBe(expected);
});
