import { saveTagLink, unlinkTag } from '@data/tags/tagLinks';
import { addThing, createTestInventory } from '@test/support/testInventory';

import { listThings } from './listThings';

async function createTaggedDrill() {
  const inventory = await createTestInventory();
  await addThing(inventory, 'Saw');
  const drill = await addThing(inventory, 'Drill');
  await saveTagLink(inventory, { tagUid: '04A1B2C3', thingId: drill.id });
  return { inventory, drill };
}

test('the tag filter lists only the Things with a linked tag', async () => {
  const { inventory } = await createTaggedDrill();

  const things = listThings(inventory.catalog, 'name', { isTagLinked: true });

  expect(things).toMatchObject([{ name: 'Drill' }]);
});

test('the tag filter omits a Thing whose tag was unlinked', async () => {
  const { inventory, drill } = await createTaggedDrill();

  await unlinkTag(inventory, drill.id);

  expect(listThings(inventory.catalog, 'name', { isTagLinked: true })).toEqual(
    [],
  );
});
