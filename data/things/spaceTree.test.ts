import { createGarage } from '@test/support/garage';
import { addThing } from '@test/support/testInventory';

import { flattenTree, listSpacePaths } from './spaceTree';

test('flattens spaces and containers depth first, in natural order', async () => {
  const { inventory, house, garage } = await createGarage();
  await addThing(inventory, 'Box 10', {
    kind: 'container',
    parentId: garage.id,
  });
  await addThing(inventory, 'Box 2', {
    kind: 'container',
    parentId: garage.id,
  });
  await addThing(inventory, 'Loft', { kind: 'space', parentId: house.id });
  const { catalog } = inventory;

  const rows = flattenTree(catalog, catalog.getThing(house.id)!);

  expect(rows.map(row => [row.thing.name, row.lastSiblingFlags])).toEqual([
    ['House', []],
    ['Garage', [false]],
    ['Box 2', [false, false]],
    ['Box 10', [false, false]],
    ['Box A', [false, true]],
    ['Loft', [true]],
  ]);
});

test('lists nested spaces by their paths', async () => {
  const { inventory } = await createGarage();

  const paths = listSpacePaths(inventory.catalog).map(({ path }) => path);

  expect(paths).toEqual(['House', 'House › Garage']);
});
