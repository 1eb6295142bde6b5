import { addThing, createTestInventory } from '@test/support/testInventory';

import { sortThings } from './sortThings';

async function createCatalog() {
  const inventory = await createTestInventory();
  const box10 = await addThing(inventory, 'Box 10', {
    kind: 'container',
  });
  const box2 = await addThing(inventory, 'Box 2', { kind: 'container' });
  await addThing(inventory, 'Awl', { value: '9.00', parentId: box10.id });
  await addThing(inventory, 'Saw', { value: '80.00', parentId: box2.id });
  return inventory.catalog;
}

test.each([
  ['name', 'descending', ['Saw', 'Box 10', 'Box 2', 'Awl']],
  ['value', 'ascending', ['Awl', 'Saw', 'Box 2', 'Box 10']],
  ['value', 'descending', ['Saw', 'Awl', 'Box 2', 'Box 10']],
  ['path', 'ascending', ['Saw', 'Awl', 'Box 2', 'Box 10']],
] as const)(
  'sorts by %s, %s, with blanks last',
  async (column, order, expected) => {
    const things = sortThings(await createCatalog(), column, order, 'en-US');

    expect(things.map(({ name }) => name)).toEqual(expected);
  },
);
